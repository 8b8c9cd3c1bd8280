import { A4, ANDROID_A4, describeSweep, LETTER } from './support/describeSweep';
import { startChromium } from './support/setUpPipeline';

describeSweep('Chromium', { startEngine: startChromium, papers: [A4, LETTER], firstSeed: 1000 });

describeSweep('Chromium at device scale 2.625', {
  startEngine: () => startChromium(2.625),
  papers: [ANDROID_A4],
  firstSeed: 5000,
});

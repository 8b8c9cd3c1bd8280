import { A4, ANDROID_A4, describeSweep, LETTER } from '../pdf/support/describeSweep';
import { startWebKit } from './startWebKit';

describeSweep('WebKitGTK', { startEngine: startWebKit, papers: [A4, ANDROID_A4, LETTER], firstSeed: 1000 });

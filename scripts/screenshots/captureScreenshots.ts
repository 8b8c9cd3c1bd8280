// Captures every screen and state. Run it with `npm run screenshots -- [--filter name] [--viewport 360x640] [--audit]`.
import { limitAsync } from 'es-toolkit';
import { runWithPreview } from '../preview/runWithPreview';
import { captureScenario, OUTPUT_DIRECTORY } from './captureScenario';
import { parseScreenshotOptions, type Viewport } from './parseScreenshotOptions';
import type { Scenario } from './scenario';
import { EDITOR_SCENARIOS } from './scenarios/editor';
import { FORM_SCENARIOS } from './scenarios/forms';
import { IMAGE_SCENARIOS } from './scenarios/images';
import { LETTER_SCENARIOS } from './scenarios/letters';
import { LIMIT_SCENARIOS } from './scenarios/limits';
import { LIST_SCENARIOS } from './scenarios/lists';
import { PREVIEW_SCENARIOS } from './scenarios/preview';
import { RESUME_SCENARIOS } from './scenarios/resumes';
import { REVIEW_SCENARIOS } from './scenarios/review';
import { SETTINGS_SCENARIOS } from './scenarios/settings';
import { STORAGE_SCENARIOS } from './scenarios/storage';

const CONCURRENT_PAGE_COUNT = 3;

const SCENARIOS = [
  ...RESUME_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...FORM_SCENARIOS,
  ...LIST_SCENARIOS,
  ...LIMIT_SCENARIOS,
  ...IMAGE_SCENARIOS,
  ...PREVIEW_SCENARIOS,
  ...LETTER_SCENARIOS,
  ...REVIEW_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...STORAGE_SCENARIOS,
];

const { scenarios, viewports, shouldAudit } = parseScreenshotOptions(process.argv.slice(2), SCENARIOS);

void runWithPreview(async (browser, previewUrl) => {
  const captureAndReport = limitAsync(async (scenario: Scenario, viewport: Viewport) => {
    const problems = await captureScenario(browser, scenario, { previewUrl, viewport, shouldAudit });
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${viewport.name} ${scenario.name}`);
    for (const problem of problems) console.log(`     ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  }, CONCURRENT_PAGE_COUNT);

  await Promise.all(viewports.flatMap((viewport) => scenarios.map((scenario) => captureAndReport(scenario, viewport))));
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
});

import { setStandInModes } from '../../preview/openPreview';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../scenario';
import { JOB_AD } from '../seedData';

const STORE_TRUNCATED_RESUME_SCRIPT = `if (window === top) localStorage.setItem('keyValue/resume:truncated', '{"id":');`;

const FAIL_READS_SCRIPT = `{
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.startsWith('keyValue/')) throw new Error('Cannot read key ' + key);
    return getItem.call(this, key);
  };
}`;

async function restartWithDraft(app: AppDriver): Promise<void> {
  await app.page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('keyValue/draft:')));
  await app.page.reload();
  await app.waitForText('Draft restored');
}

export const STORAGE_SCENARIOS: Scenario[] = [
  {
    name: 'storage-draft',
    preview: { route: '/resume/showcase/headline' },
    async run(app, capture) {
      await app.fillField('Headline', 'Director of Prod');
      await restartWithDraft(app);
      await capture('restored');
    },
  },
  {
    name: 'storage-job-ad-draft',
    preview: { route: '/resume/showcase/review' },
    async run(app, capture) {
      await app.press('Job match', 'radio');
      await app.fillField('Job ad', JOB_AD);
      await restartWithDraft(app);
      await capture('restored');
    },
  },
  {
    name: 'storage-write',
    preview: { route: '/resume/showcase' },
    async run(app, capture) {
      await setStandInModes(app.page, { keyValueStore: 'full' });
      await app.press('Show Headline', 'switch');
      await app.waitForText('Storage is full');
      await capture('failed');
    },
  },
  {
    name: 'storage-unreadable-document',
    preview: { preparePage: (page) => page.addInitScript(STORE_TRUNCATED_RESUME_SCRIPT) },
    async run(app, capture) {
      await capture('notice');
      await app.press('Delete unreadable data');
      await capture('delete');
      await app.press('Cancel');
      await app.press('Export unreadable data');
      await capture('export');
    },
  },
  {
    name: 'storage-launch',
    preview: { preparePage: (page) => page.addInitScript(FAIL_READS_SCRIPT) },
    run: (_app, capture) => capture('failed'),
  },
];

import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/services.fake';
import { buildExperience, buildResume, buildSettings, type ResumeOverrides } from '../../../tests/support/builders';
import { renderResumeThumbnail } from './renderResumeThumbnail';

function renderThumbnail(overrides: ResumeOverrides, settings = buildSettings()) {
  return renderResumeThumbnail(createFakeServices(), buildResume(overrides), settings);
}

it('has the size of one page', async () => {
  expect(await renderThumbnail({}, buildSettings({ paperSize: 'Letter' }))).toMatchObject({
    widthPx: 816,
    heightPx: 1054,
  });
});

it('does not grow with content beyond the first page', async () => {
  const renderJobs = (jobCount: number) =>
    renderThumbnail({ experience: range(jobCount).map(() => buildExperience()) });

  expect((await renderJobs(2000)).html).toBe((await renderJobs(100)).html);
});

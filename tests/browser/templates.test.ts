import { dragByTouch } from '../../scripts/preview/dragByTouch';
import { setUpPreview } from '../support/browser/setUpPreview';
import { buildResume, buildSkill } from '../support/builders';

const openPreview = setUpPreview();

it('selects the next template when the carousel is swiped', async () => {
  const page = await openPreview({ route: '/new-resume', hasTouch: true });

  await dragByTouch(page.getByTestId('template-carousel'), { x: -160 });
  await page.getByText('2 of 7').waitFor();

  expect(await page.getByRole('radio', { checked: true }).getAttribute('aria-label')).toBe('Modern');
});

it('keeps live thumbnails only for the templates in view', async () => {
  const resume = buildResume({ skills: [buildSkill({ name: 'Forecasting' })] });
  const page = await openPreview({ resumes: [resume], route: `/resume/${resume.id}/template` });
  const getThumbnail = (name: string) => page.getByRole('radio', { name }).getByTestId('html-view');
  await getThumbnail('Classic').contentFrame().getByText('Forecasting').waitFor();
  expect(await getThumbnail('Two-column').count()).toBe(0);

  await page.getByRole('radio', { name: 'Two-column' }).scrollIntoViewIfNeeded();
  await getThumbnail('Two-column').contentFrame().getByText('Forecasting').waitFor();

  expect(await getThumbnail('Classic').count()).toBe(0);
});

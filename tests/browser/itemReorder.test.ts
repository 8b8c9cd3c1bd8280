import { dragByTouch } from '../../scripts/preview/dragByTouch';
import { setUpPreview } from '../support/browser/setUpPreview';
import { buildExperience, buildResume } from '../support/builders';

// The height of a job card and the gap below it.
const CARD_OFFSET = 108;

const openPreview = setUpPreview();

it('prints jobs in the order that a touch drag gives them', async () => {
  const resume = buildResume({ experience: ['Buyer', 'Analyst', 'Clerk'].map((role) => buildExperience({ role })) });
  const page = await openPreview({ route: `/resume/${resume.id}/list/experience`, resumes: [resume], hasTouch: true });
  const excerpt = page.getByTestId('html-view').contentFrame().locator('body');
  await excerpt.getByText('Clerk').waitFor();

  await dragByTouch(page.getByLabel('Reorder Buyer'), { y: 2 * CARD_OFFSET });

  await excerpt.filter({ hasText: /Clerk.*Buyer/s }).waitFor();
  expect((await excerpt.innerText()).match(/Buyer|Analyst|Clerk/g)).toEqual(['Analyst', 'Clerk', 'Buyer']);
});

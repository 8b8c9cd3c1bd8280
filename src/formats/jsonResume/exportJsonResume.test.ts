import {
  buildCustomEntry,
  buildCustomSection,
  buildExperience,
  buildHobby,
  buildResume,
  buildSkill,
  type ResumeOverrides,
} from '../../../tests/support/builders';
import { exportJsonResume } from './exportJsonResume';

it('writes a current job without an end date', () => {
  const job = buildExperience({ role: 'Nurse', company: 'Acme', endMonth: null, current: true, summary: 'Night ward' });

  expect(exportJsonResume(buildResume({ experience: [job] })).work).toEqual([
    { name: 'Acme', position: 'Nurse', startDate: '2020-01', summary: 'Night ward' },
  ]);
});

it('labels a profile with its network and username', () => {
  const resume = buildResume({ personal: { links: ['https://www.linkedin.com/in/ira/'] } });

  expect(exportJsonResume(resume).basics).toMatchObject({ profiles: [{ network: 'LinkedIn', username: 'ira' }] });
});

it('writes a skill group as keywords', () => {
  const skills = ['Git', 'Docker'].map((name) => buildSkill({ name, group: 'Tools', level: 4 }));

  expect(exportJsonResume(buildResume({ skills })).skills).toEqual([
    { name: 'Tools', level: 'Advanced', keywords: ['Git', 'Docker'] },
  ]);
});

it.each([
  ['certifications', 'certificates', { name: 'Title', issuer: 'Subtitle', date: '2024' }],
  ['volunteering', 'volunteer', { position: 'Title', organization: 'Subtitle', startDate: '2024' }],
  ['publications', 'publications', { name: 'Title', publisher: 'Subtitle', releaseDate: '2024' }],
  ['references', 'references', { name: 'Title', relationship: 'Subtitle', date: '2024' }],
] as const)('writes the %s preset to the standard %s array', (preset, key, expectedEntry) => {
  const entries = [buildCustomEntry({ title: 'Title', subtitle: 'Subtitle', startMonth: '2024' })];
  const resume = buildResume({ customSections: [buildCustomSection({ preset, entries })] });

  expect(exportJsonResume(resume)[key]).toMatchObject([expectedEntry]);
});

it('moves a date that the schema rejects to the custom object', () => {
  const json = exportJsonResume(buildResume({ experience: [buildExperience({ startMonth: 'Summer 2019' })] }));

  expect(json).not.toHaveProperty('work.0.startDate');
  expect(json).toHaveProperty('work.0.custom.startDate', 'Summer 2019');
});

const privateSection = buildCustomSection({ entries: [buildCustomEntry({ title: 'PRIVATE' })] });

it.each<[string, ResumeOverrides]>([
  ['a hidden item', { experience: [buildExperience({ company: 'PRIVATE', isHidden: true })] }],
  ['a hidden section', { hobbies: [buildHobby({ text: 'PRIVATE' })], hiddenSections: ['hobbies'] }],
  ['a hidden headline', { personal: { headline: 'PRIVATE' }, hiddenSections: ['headline'] }],
  ['the place of a hidden declaration', { personal: { declarationPlace: 'PRIVATE' }, hiddenSections: ['declaration'] }],
  [
    'a hidden custom section and its heading',
    {
      customSections: [privateSection],
      hiddenSections: [privateSection.id],
      headingBySectionId: { [privateSection.id]: 'PRIVATE' },
    },
  ],
  ['the job ad', { jobDescription: 'PRIVATE' }],
  ['image paths', { personal: { photoUri: 'PRIVATE.jpg', signatureUri: 'PRIVATE.png' } }],
])('omits %s', (_description, overrides) => {
  expect(JSON.stringify(exportJsonResume(buildResume(overrides)))).not.toContain('PRIVATE');
});

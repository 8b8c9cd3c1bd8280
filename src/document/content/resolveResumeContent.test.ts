import {
  buildEducation,
  buildExperience,
  buildHobby,
  buildResume,
  buildSettings,
  buildSkill,
  NOW,
  type ResumeOverrides,
} from '../../../tests/support/builders';
import { resolveResumeContent } from './resolveResumeContent';

function resolveContent(overrides: ResumeOverrides, settings = buildSettings()) {
  return resolveResumeContent(buildResume(overrides), settings, NOW);
}

describe('sections', () => {
  it('follow sectionOrder', () => {
    const { sections } = resolveContent({
      sectionOrder: ['hobbies', 'skills'],
      skills: [buildSkill()],
      hobbies: [buildHobby()],
    });

    expect(sections.map(({ id }) => id)).toEqual(['hobbies', 'skills']);
  });

  it.each<[string, ResumeOverrides]>([
    ['is blank', { personal: { objective: ' \n ' } }],
    ['is hidden', { hobbies: [buildHobby()], hiddenSections: ['hobbies'] }],
    ['is a hidden declaration', { personal: { declarationPlace: 'Bristol' }, hiddenSections: ['declaration'] }],
    ['is a hidden signature', { personal: { signatureUri: 'images/a.png' }, hiddenSections: ['signature'] }],
    ['has only hidden items', { hobbies: [buildHobby({ isHidden: true })] }],
  ])('omit one that %s', (_description, overrides) => {
    expect(resolveContent(overrides).sections).toEqual([]);
  });

  it('use a renamed heading in any language', () => {
    const { sections } = resolveContent({
      documentLanguage: 'de',
      hobbies: [buildHobby()],
      headingBySectionId: { hobbies: 'Freizeit' },
    });

    expect(sections[0].heading).toBe('Freizeit');
  });

  it('group skills in any letter case, after those without a group', () => {
    const skills = [
      buildSkill({ name: 'Git', group: 'Tools' }),
      buildSkill({ name: 'SQL' }),
      buildSkill({ name: 'Vim', group: 'tools' }),
    ];

    expect(resolveContent({ skills }).sections).toMatchObject([
      {
        groups: [
          { name: '', skills: [{ text: 'SQL' }] },
          { name: 'Tools', skills: [{ text: 'Git' }, { text: 'Vim' }] },
        ],
      },
    ]);
  });
});

describe('declaration and signature', () => {
  const content = { hobbies: [buildHobby()], personal: { declaration: 'All true.', signatureUri: 'images/a.png' } };

  it('form one block when adjacent', () => {
    expect(resolveContent({ ...content, sectionOrder: ['signature', 'declaration'] }).sections).toMatchObject([
      { heading: 'Declaration', text: 'All true.', signature: { imageUri: 'images/a.png' } },
    ]);
  });

  it('stay apart when a section prints between them', () => {
    const { sections } = resolveContent({ ...content, sectionOrder: ['declaration', 'hobbies', 'signature'] });

    expect(sections.map(({ heading }) => heading)).toEqual(['Declaration', 'Hobbies', '']);
  });
});

describe('periods', () => {
  it.each([
    ['en', 'Mar 2020 – Present'],
    ['de', 'März 2020 – heute'],
    ['fr', 'mars 2020 – aujourd’hui'],
    ['es', 'mar 2020 – actualidad'],
    ['pt', 'mar 2020 – presente'],
  ] as const)('read in %s as "%s"', (documentLanguage, period) => {
    const experience = [buildExperience({ startMonth: '2020-03', current: true })];

    expect(resolveContent({ documentLanguage, experience }).sections).toMatchObject([{ entries: [{ period }] }]);
  });

  it.each([
    [null, '2028-05', 'Expected May 2028'],
    ['2024-09', '2028', 'Sep 2024 – Expected 2028'],
    [null, '2027-01', 'Jan 2027'],
    ['2015', '2019', '2015 – 2019'],
    ['2019', '2019', '2019'],
  ])('of a degree from %s to %s read "%s"', (startMonth, endMonth, period) => {
    expect(resolveContent({ education: [buildEducation({ startMonth, endMonth })] }).sections).toMatchObject([
      { entries: [{ period }] },
    ]);
  });

  it('follow the date format setting', () => {
    const { sections } = resolveContent({ experience: [buildExperience()] }, buildSettings({ dateFormat: 'MM/YYYY' }));

    expect(sections).toMatchObject([{ entries: [{ period: '01/2020 – 02/2022' }] }]);
  });
});

describe('the header', () => {
  it('omits a hidden headline and photo', () => {
    const personal = { headline: 'Analyst', photoUri: 'images/a.jpg' };

    expect(resolveContent({ personal, hiddenSections: ['headline', 'photo'] })).toMatchObject({
      headline: '',
      photoUri: null,
    });
  });

  it('has no control characters', () => {
    expect(resolveContent({ personal: { fullName: ' Ma\u0000ya\r\n' } }).fullName).toBe('Maya');
  });

  it.each([
    [{ phone: '+44 (0) 20 7946 0321' }, 'tel:+442079460321'],
    [{ phone: '(+44) 20 7946 0321' }, 'tel:+442079460321'],
    [{ phone: '303-555-0142 / 303-555-0143' }, null],
    [{ phone: 'on request' }, null],
    [{ email: 'maya@example.com?bcc=other' }, null],
    [{ website: 'ftp://example.com' }, null],
  ])('links %j to %s', (personal, url) => {
    expect(resolveContent({ personal }).contacts).toMatchObject([{ url }]);
  });
});

import { importJson } from '../../../tests/support/importJson';

const objective = 'A role in nursing';

it.each([
  ['an unknown section', { patents: [{ title: 'Valve' }] }, 'Left out of the resume: “patents”.'],
  [
    'a standard key without a field',
    { education: [{ area: 'Law', courses: ['Torts'] }] },
    'Left out of Education: courses.',
  ],
  ['a value of the wrong type', { basics: { name: { first: 'Ira' } } }, 'Left out of Personal details: “name”.'],
  [
    'a list element of the wrong type',
    { work: [{ highlights: ['Led', { text: 'Built' }] }] },
    'Left out of Experience: “highlights”.',
  ],
  ['an item of the wrong type', { work: [true] }, 'Left out of Experience: entries that could not be read.'],
  ['an unknown custom field', { basics: { custom: { visa: 'H-1B' } } }, 'Left out of Personal details: “visa”.'],
  [
    'an older key that contradicts the newer',
    { work: [{ name: 'Acme', company: 'Apex' }] },
    'Left out of Experience: “company”.',
  ],
  [
    'a profile without an address',
    { basics: { profiles: [{ network: 'Skype', username: 'ira' }] } },
    'Left out of Personal details: profile name “Skype ira”.',
  ],
  ['an unknown skill level', { skills: [{ name: 'SQL', level: '7 years' }] }, 'Left out of Skills: level “7 years”.'],
  [
    'a remote photo',
    { basics: { image: 'https://example.com/me.jpg' } },
    'The photo is not imported. You can add one from your phone.',
  ],
])('reports %s as omitted', (_description, json, message) => {
  expect(importJson({ objective, ...json }).notes).toEqual([{ kind: 'omitted', message }]);
});

it.each([
  ['a full date', { work: [{ startDate: '2020-01-15' }] }, 'Full dates are shortened to month and year.'],
  ['the month of an award', { awards: [{ title: 'MVP', date: '2020-06' }] }, 'Award dates are shortened to the year.'],
  [
    'a synonym of a skill level',
    { skills: [{ name: 'SQL', level: 'Master' }] },
    'Skill levels become ratings: “Master” is 5 of 5.',
  ],
  [
    'a synonym of a proficiency',
    { languages: [{ language: 'Thai', fluency: 'Beginner' }] },
    'Language levels are reworded: “Beginner” is basic.',
  ],
])('reports %s as changed', (_description, json, message) => {
  expect(importJson(json).notes).toEqual([{ kind: 'changed', message }]);
});

it.each([
  ['a free-text date', { work: [{ endDate: 'Summer 2019' }] }, '“Summer 2019”'],
  ['an end before its start', { work: [{ startDate: '2023-05', endDate: '2022-01' }] }, '2023-05 to 2022-01'],
  ['an invalid email', { basics: { email: 'ira at example' } }, '“ira at example”'],
  ['an invalid phone', { basics: { phone: 'on request' } }, '“on request”'],
  ['an invalid web address', { basics: { url: 'javascript:alert(1)' } }, '“javascript:alert(1)”'],
])('reports %s for review', (_description, json, expectedText) => {
  expect(importJson(json).notes).toEqual([{ kind: 'review', message: expect.stringContaining(expectedText) }]);
});

it('keeps over-long text whole and names its limit', () => {
  const { resume, notes } = importJson({ objective: 'x'.repeat(801) });

  expect(resume.personal.objective).toHaveLength(801);
  expect(notes).toEqual([{ kind: 'review', message: expect.stringContaining('Objective: over 800 characters') }]);
});

it('keeps an over-long list whole and names its limit', () => {
  const { resume, notes } = importJson({ skills: Array.from({ length: 31 }, (_, index) => `Skill ${index}`) });

  expect(resume.skills).toHaveLength(31);
  expect(notes).toEqual([{ kind: 'review', message: expect.stringContaining('Skills: more than 30') }]);
});

it('merges the same omission in several items into one note', () => {
  const job = { name: 'Acme', url: 'https://acme.example' };

  expect(importJson({ work: [job, job] }).notes).toEqual([
    { kind: 'omitted', message: 'Left out of Experience: web address.' },
  ]);
});

it('counts the remainder of a long list of omissions', () => {
  const unknownFields = Object.fromEntries(Array.from({ length: 20 }, (_, index) => [`key${index}`, 'value']));

  expect(importJson({ objective, ...unknownFields }).notes[0]?.message).toMatch(/“key7” and 12 more\.$/);
});

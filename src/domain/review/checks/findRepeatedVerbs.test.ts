import { buildExperience, buildResume, buildResumeWithBullets } from '../../../../tests/support/builders';
import { findRepeatedVerbs } from './findRepeatedVerbs';

const findInBullets = (...details: string[]) => findRepeatedVerbs(buildResumeWithBullets(details));

it('passes a verb that starts two bullets', () => {
  expect(findInBullets('Led sales.', 'Led hiring.', 'Built reports.')).toEqual([]);
});

it('reports a repeated verb once, at its third use', () => {
  expect(findInBullets('Led sales.', 'led hiring.', 'Led audits.', 'Led events.')).toMatchObject([
    { message: '“Led” starts 4 bullets. Reword Analyst, bullet 3.', target: { fieldName: 'details.2.text' } },
  ]);
});

it('counts across jobs', () => {
  const experience = ['Led sales.', 'Led hiring.', 'Led audits.'].map((text) => buildExperience({ details: [text] }));

  expect(findRepeatedVerbs(buildResume({ experience }))).toHaveLength(1);
});

it('ignores bullets that start with a number', () => {
  expect(findInBullets('10 hires.', '10 audits.', '10 events.')).toEqual([]);
});

it('does not take the first Latin word of a bullet in another script for its verb', () => {
  expect(findInBullets('Создал сайт на React.', 'Ускорил сборку React.', 'Обучил команду React.')).toEqual([]);
});

it('does not call an article a verb', () => {
  expect(findInBullets('The team grew.', 'The app won.', 'The audit passed.')).toEqual([]);
});

it('passes a verb that starts a fifth of many bullets', () => {
  const otherBullets = Array.from({ length: 12 }, (_value, index) => `${index} hires.`);

  expect(findInBullets('Led sales.', 'Led hiring.', 'Led audits.', ...otherBullets)).toEqual([]);
});

it('reports a fifth use however many bullets there are', () => {
  const bullets = Array.from({ length: 40 }, (_value, index) => (index < 5 ? 'Led sales.' : `${index} hires.`));

  expect(findInBullets(...bullets)).toHaveLength(1);
});

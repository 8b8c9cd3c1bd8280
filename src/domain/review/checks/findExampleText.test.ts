import { buildExperience, buildResume, buildSkill } from '../../../../tests/support/builders';
import { findExampleText, listExampleTexts } from './findExampleText';

const example = buildResume({
  experience: [
    buildExperience({ role: 'Analyst', company: 'Example Ltd', details: ['Built reports.', 'Led audits.'] }),
  ],
  skills: [buildSkill({ name: 'SQL' }), buildSkill({ name: 'Redis' })],
});
const exampleTexts = new Set(listExampleTexts(example));

it('reports a job once, at its first unchanged field', () => {
  const job = buildExperience({ role: 'Analyst', details: ['My own.', 'Built reports.', 'Led audits.'] });

  expect(findExampleText(buildResume({ experience: [job] }), exampleTexts)).toMatchObject([
    { message: 'Analyst still has example text.', target: { fieldName: 'details.1.text' } },
  ]);
});

it('passes a role and a skill that the user shares with the example', () => {
  const resume = buildResume({
    experience: [buildExperience({ role: 'Analyst' })],
    skills: [buildSkill({ name: 'SQL' })],
  });

  expect(findExampleText(resume, exampleTexts)).toEqual([]);
});

it('passes an employer that the example lists as a skill', () => {
  const resume = buildResume({ experience: [buildExperience({ company: 'Redis' })] });

  expect(findExampleText(resume, exampleTexts)).toEqual([]);
});

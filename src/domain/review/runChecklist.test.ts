import {
  buildEducation,
  buildExperience,
  buildProject,
  buildResume,
  buildSettings,
  buildSkill,
  creationContext,
  type ResumeOverrides,
} from '../../../tests/support/builders';
import { createExampleResume } from '../../document/createExampleResume';
import { EXAMPLE_TEXTS } from '../../document/exampleTexts';
import { TEMPLATES } from '../../document/templates/registry';
import { DECLARATION_STARTERS } from '../resume/starterTexts';
import { runChecklist } from './runChecklist';

const context = {
  exampleTexts: EXAMPLE_TEXTS,
  hasShortSecondPage: null,
  missingImages: { photo: false, signature: false },
};
const contacts = { fullName: 'Maya Okonedo', email: 'maya@example.com', phone: '555 0142' };
const weakJob = buildExperience({ company: 'Acme', details: ['Responsible for my team.'] });

function checkStudentResume(overrides: ResumeOverrides = {}) {
  const content = {
    education: [buildEducation({ institution: 'Acme College' })],
    projects: [buildProject()],
    skills: [buildSkill()],
  };
  return runChecklist(buildResume({ personal: contacts, ...content, ...overrides }), context);
}

it('passes a student resume without jobs', () => {
  expect(checkStudentResume().findings).toEqual([]);
});

it('does not count job checks for a resume without jobs', () => {
  expect(checkStudentResume().checkCount).toBe(4);
});

it('reports every problem of a weak job', () => {
  const { findings } = checkStudentResume({ experience: [weakJob] });

  expect(findings.map(({ title }) => title)).toEqual(['Add a number', 'Use an action verb', 'Drop the pronoun']);
});

it.each<[string, ResumeOverrides]>([
  ['the wording of a German resume', { experience: [weakJob], documentLanguage: 'de' }],
  ['a hidden job', { experience: [{ ...weakJob, isHidden: true }] }],
  ['a hidden Experience section', { experience: [weakJob], hiddenSections: ['experience'] }],
  ['a hidden, empty Skills section', { skills: [], hiddenSections: ['skills'] }],
  ['a declaration starter', { personal: { ...contacts, declaration: DECLARATION_STARTERS[0]?.text } }],
])('does not check %s', (_description, overrides) => {
  expect(checkStudentResume(overrides).findings).toEqual([]);
});

it.each(TEMPLATES)('finds nothing wrong with the $name example except that it is an example', (template) => {
  const resume = createExampleResume('Example', template, buildSettings(), creationContext);

  const { findings } = runChecklist({ ...resume, personal: { ...resume.personal, ...contacts } }, context);

  expect(new Set(findings.map(({ title }) => title))).toEqual(new Set(['Make it your own']));
});

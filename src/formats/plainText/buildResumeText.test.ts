import {
  buildExperience,
  buildHobby,
  buildLanguage,
  buildResume,
  buildSettings,
  buildSkill,
  NOW,
  type ResumeOverrides,
} from '../../../tests/support/builders';
import { resolveResumeContent } from '../../document/content/resolveResumeContent';
import { buildResumeText } from './buildResumeText';

function buildText(overrides: ResumeOverrides): string {
  return buildResumeText(resolveResumeContent(buildResume(overrides), buildSettings(), NOW));
}

it('starts with the name, the headline and one contact a line', () => {
  const personal = { headline: 'Nurse', email: 'maya@example.com', website: 'https://maya.example' };

  expect(buildText({ personal })).toBe('Maya Okonedo\nNurse\nmaya@example.com\nhttps://maya.example\n');
});

it('writes a job as its title, company, dates and bullets', () => {
  const job = buildExperience({ role: 'Nurse', company: 'Acme', location: 'Denver', details: ['Led <b>R&D</b>'] });

  expect(buildText({ experience: [job] })).toContain(
    'EXPERIENCE\nNurse\nAcme | Denver\nJan 2020 – Feb 2022\n- Led <b>R&D</b>\n',
  );
});

it('writes one line for each skill group', () => {
  const skills = [buildSkill({ name: 'SQL' }), buildSkill({ name: 'Git', group: 'Tools', level: 5 })];

  expect(buildText({ skills })).toContain('SKILLS\nSQL\nTools: Git (expert)\n');
});

it('writes headings in the document language', () => {
  expect(buildText({ documentLanguage: 'de', languages: [buildLanguage()] })).toContain('SPRACH');
});

it('omits a hidden section', () => {
  expect(buildText({ hobbies: [buildHobby()], hiddenSections: ['hobbies'] })).toBe('Maya Okonedo\n');
});

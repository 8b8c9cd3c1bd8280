import { buildResume, buildSkill } from '../../../../tests/support/builders';
import { findMissingSkills } from './findMissingSkills';

it('points at an empty Skills section', () => {
  expect(findMissingSkills(buildResume())).toMatchObject([{ target: { sectionId: 'skills' } }]);
});

it('passes with one skill', () => {
  expect(findMissingSkills(buildResume({ skills: [buildSkill()] }))).toEqual([]);
});

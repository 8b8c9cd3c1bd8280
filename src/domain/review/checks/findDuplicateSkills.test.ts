import { buildResume, buildSkill } from '../../../../tests/support/builders';
import { findDuplicateSkills } from './findDuplicateSkills';

const findInSkills = (...names: string[]) =>
  findDuplicateSkills(buildResume({ skills: names.map((name) => buildSkill({ name })) }));

it('reports a skill once, whatever its case and spacing', () => {
  expect(findInSkills('Power BI', 'PowerBI', 'power bi')).toMatchObject([
    { message: '“PowerBI” is in Skills more than once.' },
  ]);
});

it('keeps C, C++ and C# apart', () => {
  expect(findInSkills('C', 'C++', 'C#')).toEqual([]);
});

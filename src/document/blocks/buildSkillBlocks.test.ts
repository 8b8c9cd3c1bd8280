import { html } from '../markup/html';
import { buildSkillGridBlocks } from './buildSkillBlocks';

function getClassNames(groupName: string, level: number) {
  const groups = [{ name: groupName, skills: [{ text: 'Triage', note: '', level }] }];
  return buildSkillGridBlocks(groups, 3, ({ text }) => html`${text}`).map(({ className }) => className);
}

it('prints a group without levels as one labeled list', () => {
  expect(getClassNames('Clinical', 0)).toEqual(['comma-list']);
});

it('prints a group with levels as a grid below its name', () => {
  expect(getClassNames('Clinical', 4)).toEqual(['skill-group', 'skill-row']);
});

it('prints ungrouped skills as a grid', () => {
  expect(getClassNames('', 0)).toEqual(['skill-row']);
});

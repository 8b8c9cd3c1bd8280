import { buildResume } from '../../../../tests/support/builders';
import { OBJECTIVE_STARTERS } from '../../resume/starterTexts';
import { findStarterPlaceholders } from './findStarterPlaceholders';

const findInObjective = (objective: string) => findStarterPlaceholders(buildResume({ personal: { objective } }));

it.each(OBJECTIVE_STARTERS)('reports the unchanged $label starter', ({ text }) => {
  expect(findInObjective(text)).toHaveLength(1);
});

it('names the blank that is left', () => {
  expect(findInObjective('Nurse with six years in [field].')).toMatchObject([
    { message: 'Objective still says “[field]”.' },
  ]);
});

it('passes brackets that the user wrote', () => {
  expect(findInObjective('Author of Open Fees [2nd edition].')).toEqual([]);
});

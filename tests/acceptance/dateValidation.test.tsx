import { screen } from 'expo-router/testing-library';
import { fillField, pressButton } from '../support/renderApp';
import { openSection, pickMonth } from '../support/sectionScreens';

it('check 4: an end before the start blocks Save with "End must be after start"', async () => {
  const { readResume } = await openSection('Experience');
  await pressButton('Add job');
  await fillField('Role', 'Product Manager');
  await fillField('Company', 'Fernhill Market');
  await pickMonth('Start', 2023, 'May');
  await pickMonth('End', 2022, 'January');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('End must be after start');
  expect((await readResume()).experience).toEqual([]);
});

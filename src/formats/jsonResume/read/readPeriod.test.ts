import { importJson } from '../../../../tests/support/importJson';

function importJob(dates: object) {
  return importJson({ work: [{ name: 'Acme', ...dates }] }).resume.experience[0];
}

it.each([
  ['2019', '2019'],
  [2019, '2019'],
  ['2019-03', '2019-03'],
  ['2019-3', '2019-03'],
  ['2019-03-31', '2019-03'],
  ['2019/03/31', '2019-03'],
  ['2019-03-01T00:00:00.000Z', '2019-03'],
  ['31.03.2019', '2019-03'],
  ['03/2019', '2019-03'],
  ['Sept. 2019', '2019-09'],
  ['March 5, 2019', '2019-03'],
  ['5 March 2019', '2019-03'],
])('reads the end date %j as %j', (endDate, expectedMonth) => {
  expect(importJob({ endDate })).toMatchObject({ endMonth: expectedMonth, current: false });
});

it.each(['Summer 2019', '01/02/2019', '2019-13', '2018-19'])('keeps the date %j as written', (startDate) => {
  expect(importJob({ startDate })?.startMonth).toBe(startDate);
});

it.each([undefined, null, '', 'Present', 'now'])('marks a started job with the end date %j as current', (endDate) => {
  expect(importJob({ startDate: '2020-01', endDate })).toMatchObject({ endMonth: null, current: true });
});

it('does not mark a job without dates as current', () => {
  expect(importJob({})).toMatchObject({ startMonth: null, endMonth: null, current: false });
});

it('does not mark a certificate without an expiry date as current', () => {
  const { resume } = importJson({ certificates: [{ name: 'BLS', date: '2024-05' }] });

  expect(resume.customSections[0]?.entries).toMatchObject([{ startMonth: '2024-05', current: false }]);
});

it.each([
  ['2019', false, 0],
  ['Present', true, 0],
  ['2019', true, 1],
])('gives the end date %j with current %j %i notes', (endDate, current, noteCount) => {
  expect(
    importJson({ work: [{ name: 'Acme', endDate, current }] }).notes.filter(({ kind }) => kind === 'omitted'),
  ).toHaveLength(noteCount);
});

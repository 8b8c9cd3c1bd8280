import { buildFileName } from './buildFileName';

it.each([
  ['José Ñandú', 'José_Ñandú_Resume.pdf'],
  ['林晓雨', '林晓雨_Resume.pdf'],
  ['अनन्या', 'अनन्या_Resume.pdf'],
  ['Anne-Marie', 'Anne-Marie_Resume.pdf'],
  ['A/B [x]', 'A_B_x_Resume.pdf'],
  ['../..', 'Resume.pdf'],
  ['', 'Resume.pdf'],
])('names the resume of "%s" %s', (fullName, fileName) => {
  expect(buildFileName(fullName, 'Resume', 'pdf')).toBe(fileName);
});

it('shortens a long name at a character boundary to fit the file system', () => {
  expect(buildFileName('𠮷'.repeat(80), 'Resume', 'pdf')).toBe(`${'𠮷'.repeat(40)}_Resume.pdf`);
});

import { findUnusedFileName } from './findUnusedFileName';

it('keeps a name that is unused', () => {
  expect(findUnusedFileName('Resume.pdf', ['Letter.pdf'])).toBe('Resume.pdf');
});

it('inserts the first unused number before the extension', () => {
  expect(findUnusedFileName('Resume.pdf', ['Resume.pdf', 'Resume_2.pdf'])).toBe('Resume_3.pdf');
});

it('treats names that differ only in case or Unicode normalization as equal', () => {
  expect(findUnusedFileName('José.pdf', ['JOSÉ.pdf'.normalize('NFD')])).toBe('José_2.pdf');
});

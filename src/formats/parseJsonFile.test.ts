import { ImportError } from './ImportError';
import { parseJsonFile } from './parseJsonFile';

const FIVE_MEGABYTES = 5 * 1024 * 1024;

it('parses UTF-8 that starts with a byte order mark', () => {
  expect(parseJsonFile(Buffer.from('\uFEFF{"name":"Jürgen"}'))).toEqual({ name: 'Jürgen' });
});

it('accepts a file of exactly 5 MB', () => {
  expect(parseJsonFile(Buffer.from('{}'.padEnd(FIVE_MEGABYTES)))).toEqual({});
});

it.each([
  ['a file over 5 MB', Buffer.from('{}'.padEnd(FIVE_MEGABYTES + 1)), 'over 5 MB'],
  ['an empty file', Buffer.from(' \n'), 'empty'],
  ['truncated JSON', Buffer.from('{"basics":{"name":'), 'not valid JSON'],
  ['UTF-16', Buffer.from('\uFEFF{}', 'utf16le'), 'not UTF-8'],
  ['Latin-1', Buffer.from('{"name":"Jürgen"}', 'latin1'), 'not UTF-8'],
])('rejects %s with a message that names the cause', (_description, bytes, expectedCause) => {
  expect(() => parseJsonFile(bytes)).toThrow(ImportError);
  expect(() => parseJsonFile(bytes)).toThrow(expectedCause);
});

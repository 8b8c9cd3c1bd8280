import { parseRenderOptions } from './parseRenderOptions';

it('defaults to the samples, every template, A4 and PDF', () => {
  expect(parseRenderOptions(['--output-dir', 'out'])).toEqual({
    outputDirectory: 'out',
    paperSize: 'A4',
    format: 'pdf',
  });
});

it('requires --output-dir', () => {
  expect(() => parseRenderOptions([])).toThrow('--output-dir is required');
});

it.each([
  [['--template', 'fancy'], 'Unknown --template "fancy"; expected one of classic, modern'],
  [['--paper', 'A3'], 'Unknown --paper "A3"; expected one of A4, Letter'],
  [['--format', 'rtf'], 'Unknown --format "rtf"; expected one of pdf, docx, txt'],
  [['a.json', 'b.json'], 'Expected at most one input file'],
])('rejects %j', (args, message) => {
  expect(() => parseRenderOptions(['--output-dir', 'out', ...args])).toThrow(message);
});

import { normalizeMultiline, normalizeSingleLine } from './normalizeText';

describe('normalizeSingleLine', () => {
  it('collapses line breaks, tabs and non-breaking spaces', () => {
    expect(normalizeSingleLine(' Product\r\n\tManager\u00A0II ')).toBe('Product Manager II');
  });

  it('removes control characters', () => {
    expect(normalizeSingleLine('Ma\u0000ya\u001B')).toBe('Maya');
  });

  it('composes a letter with its accent', () => {
    expect(normalizeSingleLine('Jose\u0301')).toBe('Jos\u00E9');
  });

  it.each([
    ['Certi\uFB01ed O\uFB03ce', 'Certified Office'],
    ['𝗦𝗤𝗟', 'SQL'],
  ])('spells %j in plain letters as %j', (text, expected) => {
    expect(normalizeSingleLine(text)).toBe(expected);
  });

  it('keeps superscripts and symbols', () => {
    expect(normalizeSingleLine('40 m² of Corian™')).toBe('40 m² of Corian™');
  });

  it('keeps the non-joiner that Persian spelling needs', () => {
    expect(normalizeSingleLine('برنامه\u200Cنویس')).toBe('برنامه\u200Cنویس');
  });
});

describe('normalizeMultiline', () => {
  it('converts every kind of line break to a line feed', () => {
    expect(normalizeMultiline('one\r\ntwo\rthree\u2028four')).toBe('one\ntwo\nthree\nfour');
  });

  it('keeps one empty line between paragraphs', () => {
    expect(normalizeMultiline('\nFirst \n \n\n\n Second\n')).toBe('First\n\nSecond');
  });
});

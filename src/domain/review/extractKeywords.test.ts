import * as fc from 'fast-check';
import { readJobAds } from '../../../dev/jobAds/readJobAds';
import { extractKeywords } from './extractKeywords';

const extractSorted = (adText: string) => extractKeywords(adText).sort();

describe('what is a keyword', () => {
  it('keeps the symbols in a name', () => {
    expect(extractSorted('You know C++, C#, .NET and Node.js.')).toEqual(['.NET', 'C#', 'C++', 'Node.js']);
  });

  it('keeps a phrase whole', () => {
    expect(extractKeywords('You will lead project management.')).toEqual(['Project management']);
  });

  it('does not find Java in JavaScript', () => {
    expect(extractKeywords('You write JavaScript.')).toEqual(['JavaScript']);
  });

  it('merges a term with its abbreviation', () => {
    expect(extractKeywords('You know search engine optimization (SEO).')).toHaveLength(1);
  });

  it('names a skill that the ad states as a verb', () => {
    expect(extractSorted('You will administer medications and mentor new staff.')).toEqual([
      'Medication administration',
      'Mentoring',
    ]);
  });

  it('names a skill whose verb and object are apart', () => {
    expect(extractKeywords('You will manage your own projects.')).toEqual(['Project management']);
  });

  it.each([
    ['You handle accounts payable and receivable.', ['Accounts payable', 'Accounts receivable']],
    ['You write unit and integration tests.', ['Integration tests', 'Unit tests']],
  ])('restores the word that two skills share in %j', (adText, expectedKeywords) => {
    expect(extractSorted(adText)).toEqual(expectedKeywords);
  });

  it('drops a field that another keyword narrows', () => {
    expect(extractKeywords('You love sales and know inside sales.')).toEqual(['Inside sales']);
  });

  it.each([
    ['a law', 'You follow the Fair Housing Act.', 'Fair Housing Act'],
    ['the tool that holds records', 'You log repairs in Fullbay.', 'Fullbay'],
    ['an acronym', 'You hold NIHSS.', 'NIHSS'],
    ['a standard with its number', 'You follow NFPA 70E.', 'NFPA 70E'],
    ['a product name', 'Experience with Cornerstone.', 'Cornerstone'],
    ['a phrase that ends in a skill noun', 'You provide ostomy care.', 'Ostomy care'],
    ['an item in a list of skills', 'You know triage, animal restraint and CPR.', 'Animal restraint'],
  ])('finds %s outside the vocabulary', (_kind, adText, expectedKeyword) => {
    expect(extractKeywords(adText)).toContain(expectedKeyword);
  });

  it('finds tools whose names are everyday words', () => {
    expect(extractSorted('You write services in Go and reports in Excel.')).toEqual(['Excel', 'Go']);
  });

  it('ignores the same words in their everyday sense', () => {
    expect(extractKeywords('Go the extra mile. You excel at your job and react fast. You hold a Class C.')).toEqual([]);
  });

  it('ranks a requirement above a duty', () => {
    expect(extractKeywords('Duties\n- Update Jira\nRequirements\n- Python')).toEqual(['Python', 'Jira']);
  });
});

describe('what is not a keyword', () => {
  it.each([
    ['a benefits section', 'Requirements\n- SQL\nBenefits\n- Coaching\n- BUPA'],
    ['a benefits heading inside a paragraph', 'You must know SQL Benefits Coaching BUPA'],
    ['benefits without a heading', 'You know SQL. We offer coaching and a MacBook.'],
    ['an equal-opportunity notice', 'You know SQL. We are an equal opportunity employer under the ADA and EEOC rules.'],
    ['places', 'You know SQL and live in San Diego, CA, or London, UK.'],
    ['a state code that is also a term', 'You know SQL and live in Hartford, CT.'],
    ['words that look like abbreviations', 'You know SQL and work 12 hr shifts, paid bi-weekly.'],
    ['the employer', 'Summit Payroll is hiring. At Summit Payroll you will write SQL.'],
    ['an employer that is also a tool', 'Shopify is looking for an analyst who knows SQL.'],
    ['a brand of the employer', 'Our brands are ZTV and NewsNow. You will write SQL for ZTV.'],
    ['a name that no sentence asks for', 'QRX opened last spring. You know SQL.'],
    ['a location inside a requirement', 'You must know SQL, and live near McLean.'],
    ['a department', 'You will work with Procurement and the payroll team on SQL.'],
    ['a task that the job is without', 'You write SQL, and there is no cold calling.'],
    ['everyday words that spell a product', 'You write SQL and follow group policies.'],
    ['addresses', 'You know SQL. See https://example.com/python or write to java@example.com.'],
  ])('leaves out %s', (_kind, adText) => {
    expect(extractKeywords(adText)).toEqual(['SQL']);
  });

  it('leaves out a word too long to be a skill', () => {
    expect(extractKeywords(`Experience with ${'x'.repeat(200)}`)).toEqual([]);
  });

  it('reads requirements that follow the benefits', () => {
    expect(extractKeywords('Benefits\n- Coaching\nRequirements\n- SQL')).toEqual(['SQL']);
  });

  it('does not take a job title for the benefits heading', () => {
    expect(extractKeywords('Senior Benefits Analyst\nYou will run payroll.')).toEqual(['Payroll']);
  });

  it.each(['', ' \n ', 'Hello, how are you?', '1234 !!! 😀'])('finds nothing in %j', (adText) => {
    expect(extractKeywords(adText)).toEqual([]);
  });
});

describe('ads as people paste them', () => {
  it('reads an ad in capitals', () => {
    expect(extractSorted('URGENT!!! MUST HAVE FORKLIFT AND WMS EXPERIENCE. RENO NV')).toEqual(['Forklift', 'WMS']);
  });

  it.each(['•', '➤', '✅', '🔹', '\uf0b7'])('separates items at the bullet %j', (bullet) => {
    expect(extractSorted(`Skills: ${bullet} Payroll ${bullet} Budgeting`)).toEqual(['Budgeting', 'Payroll']);
  });

  it('reads the ligatures of an ad copied from a PDF', () => {
    expect(extractSorted('You know Snow\uFB02ake and Microsoft O\uFB03ce.')).toEqual(['Microsoft Office', 'Snowflake']);
  });

  it('separates lines that were joined without a space', () => {
    expect(extractSorted('You know payrollBudgeting is essential')).toEqual(['Budgeting', 'Payroll']);
  });

  it.each([
    ['German', 'Sie haben Kenntnisse in DATEV und Umsatzsteuer. Wir bieten ein JobRad.', ['DATEV', 'Umsatzsteuer']],
    ['Spanish', 'Se requiere experiencia en gestión de proyectos y Excel.', ['Excel', 'Gestión de proyectos']],
    ['French', "Vous maîtrisez React et la connaissance d'AWS est un atout.", ['AWS', 'React']],
    ['Japanese', 'PythonとAWSの実務経験がある方を募集しています。', ['AWS', 'Python']],
  ])('finds the skills and no function words in a %s ad', (_language, adText, expectedKeywords) => {
    expect(extractSorted(adText)).toEqual(expectedKeywords);
  });

  it.each(readJobAds('tuning'))('returns 10 to 25 keywords for the $name ad', ({ text }) => {
    const keywordCount = extractKeywords(text).length;

    expect(keywordCount).toBeGreaterThanOrEqual(10);
    expect(keywordCount).toBeLessThanOrEqual(25);
  });

  it('returns distinct keywords for any text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (text, otherText) => {
      const keywords = extractKeywords(`Experience with ${text}, ${otherText} and ${otherText}`);

      expect(new Set(keywords).size).toBe(keywords.length);
    });

    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

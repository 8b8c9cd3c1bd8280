import * as fc from 'fast-check';
import largeJson from '../../../dev/fixtures/large.json';
import smallJson from '../../../dev/fixtures/small.json';
import typicalJson from '../../../dev/fixtures/typical.json';
import { importJson } from '../../../tests/support/importJson';
import { resumeSchema } from '../../domain/resume/resumeSchema';
import { ImportError } from '../ImportError';

const basics = { name: 'Ira Novak' };

describe('whole files', () => {
  it.each([
    ['small', smallJson],
    ['typical', typicalJson],
    ['large', largeJson],
  ])('imports every bullet of the %s fixture without notes', (_name, json) => {
    const { resume, notes } = importJson(json);

    expect(resume.experience.map((job) => job.details)).toEqual(json.work.map((job) => job.highlights));
    expect(notes).toEqual([]);
  });

  it.each([[null], ['text'], [[basics]], [{}], [{ name: 'a-package' }], [{ basics: { name: '' }, work: [{}] }]])(
    'rejects %j as not a resume',
    (json) => {
      expect(() => importJson(json)).toThrow(ImportError);
    },
  );

  it.each([
    ['Ira Novak', 'Ira Novak'],
    ['', 'Imported resume'],
    ['x'.repeat(61), 'Imported resume'],
  ])('gives the name %j the title %j', (name, expectedTitle) => {
    expect(importJson({ basics: { name, label: 'Nurse' } }).resume.title).toBe(expectedTitle);
  });

  it('rejects a list of more than 5000 entries', () => {
    expect(() => importJson({ skills: Array(5001).fill('SQL') })).toThrow('more than 5000 entries under “skills”');
  });

  it('rejects a resume that is too large to store', () => {
    expect(() => importJson({ objective: 'x'.repeat(2_000_000) })).toThrow('too much for one resume');
  });

  it('treats nulls, empty strings and blank items as absent', () => {
    const { resume, notes } = importJson({
      basics: { ...basics, email: null, url: '', location: null, profiles: [{ network: '', url: '' }] },
      work: [null, { name: '', highlights: [''] }],
      volunteer: [],
    });

    expect(resume).toMatchObject({ personal: { website: null, links: [] }, experience: [], customSections: [] });
    expect(notes).toEqual([]);
  });

  it('produces a storable resume from values of any type', () => {
    const itemKey = fc.constantFrom(
      'name',
      'url',
      'location',
      'startDate',
      'highlights',
      'keywords',
      'level',
      'custom',
    );
    const item = fc.dictionary(itemKey, fc.jsonValue());
    const sectionKey = fc.constantFrom('basics', 'work', 'skills', 'projects', 'certificates', 'custom', 'meta');
    const sections = fc.dictionary(sectionKey, fc.oneof(fc.jsonValue(), item, fc.array(item)));

    const property = fc.property(sections, (json) => {
      expect(resumeSchema.safeParse(importJson({ ...json, objective: 'A role' }).resume).error).toBeUndefined();
    });

    fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

describe('field mapping', () => {
  it('reads the older company, website and gpa keys', () => {
    const json = { basics: { website: 'ira.example' }, work: [{ company: 'Acme' }], education: [{ gpa: 3.8 }] };

    expect(importJson(json).resume).toMatchObject({
      personal: { website: 'https://ira.example' },
      experience: [{ company: 'Acme' }],
      education: [{ grade: '3.8' }],
    });
  });

  it('normalizes the phone and email as the form does', () => {
    const { resume } = importJson({ basics: { phone: '303.555.0142', email: 'ira@example.com ' } });

    expect(resume.personal).toMatchObject({ phone: '303 555 0142', email: 'ira@example.com' });
  });

  it('keeps every part of the location', () => {
    const location = { address: '4 Elm St\nApt 2', city: 'Denver', region: 'CO', postalCode: 80202, countryCode: 'US' };

    const { resume } = importJson({ basics: { location } });

    expect(resume.personal).toMatchObject({ address: '4 Elm St, Apt 2', city: 'Denver, CO 80202, US' });
  });

  it('turns the keywords of a skill into a group with its level', () => {
    const { resume } = importJson({ skills: [{ name: 'Web', level: 'Advanced', keywords: ['HTML', 'CSS'] }] });

    expect(resume.skills).toMatchObject([
      { name: 'HTML', group: 'Web', level: 4 },
      { name: 'CSS', group: 'Web', level: 4 },
    ]);
  });

  it('reads a string in a list as the name of an item', () => {
    expect(importJson({ skills: ['SQL'] }).resume.skills).toMatchObject([{ name: 'SQL', group: null, level: 0 }]);
  });

  it('splits highlights that are one string', () => {
    const { resume } = importJson({ work: [{ highlights: '- Led\n- Built' }] });

    expect(resume.experience[0]?.details).toEqual(['Led', 'Built']);
  });

  it('removes the list markers of highlights', () => {
    const highlights = ['• Led', '- Built'];

    expect(importJson({ work: [{ highlights }], projects: [{ highlights }] }).resume).toMatchObject({
      experience: [{ details: ['Led', 'Built'] }],
      projects: [{ description: '• Led\n• Built' }],
    });
  });

  it.each([
    ['Native speaker', { name: 'French', proficiency: 'native' }],
    ['FLUENT.', { name: 'French', proficiency: 'fluent' }],
    ['B2', { name: 'French (B2)', proficiency: null }],
    ['', { name: 'French', proficiency: null }],
  ])('reads the fluency %j as %j', (fluency, expectedLanguage) => {
    expect(importJson({ languages: [{ language: 'French', fluency }] }).resume.languages).toMatchObject([
      expectedLanguage,
    ]);
  });

  it('imports a certificate with an empty url without a link', () => {
    const { resume } = importJson({ certificates: [{ name: 'BLS', url: '' }] });

    expect(resume.customSections).toMatchObject([
      { preset: 'certifications', entries: [{ title: 'BLS', link: null }] },
    ]);
  });

  it('orders added sections before the declaration', () => {
    const { resume } = importJson({ volunteer: [{ organization: 'Food Bank' }] });

    expect(resume.sectionOrder.slice(-3)).toEqual([resume.customSections[0]?.id, 'declaration', 'signature']);
  });

  it('takes the document language from a regional language tag', () => {
    expect(importJson({ basics, meta: { language: 'pt-BR' } }).resume.documentLanguage).toBe('pt');
  });
});

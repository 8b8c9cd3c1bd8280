import * as fc from 'fast-check';
import { ACCENT_COLORS } from '../../src/domain/accentColors';
import { customSectionSchema, type Period } from '../../src/domain/resume/itemSchemas';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { normalizeSingleLine } from '../../src/domain/text/normalizeText';
import { hasBulletMarker } from '../../src/domain/text/splitBullets';
import * as builders from './builders';

const line = fc
  .oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.constantFrom('- a, b,, c , d', '1. Platz', '__proto__', '0'))
  .map(normalizeSingleLine)
  .filter((text) => text !== '');
const optionalLine = fc.option(line, { nil: '' });
const nullableLine = fc.option(line);
const multiline = fc.array(line, { maxLength: 3 }).map((lines) => lines.join('\n'));
const webAddress = fc.oneof(fc.webUrl({ withFragments: true }), fc.constant('https://müller.example/über'));
const calendarDate = fc.constantFrom('1999-03-01', null);
const monthValue = fc.constantFrom('2020-01', '2019', 'Summer 2021', null);
const period: fc.Arbitrary<Period> = fc
  .record({ startMonth: monthValue, endMonth: monthValue, current: fc.boolean() })
  .map((fields) => ({ ...fields, endMonth: fields.current ? null : fields.endMonth }));

function generateItems<Item>(
  buildItem: (fields: Partial<Item>) => Item,
  fields: fc.Arbitrary<Partial<Item>>,
  sharedFields: fc.Arbitrary<object> = fc.constant({}),
): fc.Arbitrary<Item[]> {
  const item = fc.tuple(fields, sharedFields).map(([own, shared]) => buildItem({ ...own, ...shared }));
  return fc.array(item, { maxLength: 4 });
}

const personal = fc.record({
  fullName: line,
  email: fc.oneof(fc.emailAddress(), fc.constantFrom('', 'jürgen@müller.example')),
  phone: fc.constantFrom('', '+1 (303) 555-0142', '555 0142 ext. 9'),
  address: optionalLine,
  city: optionalLine,
  dateOfBirth: calendarDate,
  nationality: nullableLine,
  website: fc.option(webAddress),
  links: fc.array(webAddress, { maxLength: 3 }),
  headline: optionalLine,
  objective: multiline,
  declaration: multiline,
  declarationPlace: nullableLine,
  declarationDate: calendarDate,
});

const link = fc.option(webAddress);
// The job form removes a bullet's marker on Save.
const bullet = line.filter((text) => !hasBulletMarker(text));
const details = fc.array(bullet, { maxLength: 3 });
const job = fc.record({ role: line, company: optionalLine, location: nullableLine, summary: nullableLine, details });
const degree = fc.record({ degree: line, institution: optionalLine, grade: nullableLine });
const project = fc.record({ name: line, role: nullableLine, description: multiline, tech: nullableLine, link });
const skill = fc.record({ name: line, level: fc.nat(5), group: fc.constantFrom(null, 'Tools', 'Clinical') });
const achievement = fc.record({ text: line, year: fc.constantFrom('2021', null) });
const proficiency = fc.constantFrom('basic', 'conversational', 'fluent', 'native', null);
const entry = fc.record({ title: line, subtitle: nullableLine, link, description: multiline });
const customSection = fc.record({
  preset: fc.constantFrom(...customSectionSchema.shape.preset.options),
  entries: generateItems(builders.buildCustomEntry, entry, period),
});

const resumeFields = fc.record({
  title: line,
  templateId: fc.constantFrom('classic', 'two-column'),
  accentColor: fc.constantFrom(...Object.values(ACCENT_COLORS)),
  hasCustomAccentColor: fc.boolean(),
  style: fc.record({
    textSize: fc.constantFrom('small', 'medium', 'large'),
    spacing: fc.constantFrom('tight', 'normal', 'airy'),
    fitToOnePage: fc.boolean(),
  }),
  documentLanguage: fc.constantFrom('en', 'de', 'fr', 'es', 'pt'),
  personal,
  experience: generateItems(builders.buildExperience, job, period),
  education: generateItems(builders.buildEducation, degree, period),
  projects: generateItems(builders.buildProject, project),
  skills: generateItems(builders.buildSkill, skill),
  achievements: generateItems(builders.buildAchievement, achievement),
  languages: generateItems(builders.buildLanguage, fc.record({ name: line, proficiency })),
  hobbies: generateItems(builders.buildHobby, fc.record({ text: line })),
  customSections: generateItems(builders.buildCustomSection, customSection),
});

/** Generates resumes with normalized text, shuffled sections and renamed headings, and nothing hidden. */
export const resumeArbitrary: fc.Arbitrary<Resume> = resumeFields.map(builders.buildResume).chain((resume) =>
  fc
    .record({
      sectionOrder: fc.shuffledSubarray(resume.sectionOrder, { minLength: resume.sectionOrder.length }),
      headingBySectionId: fc.dictionary(fc.constantFrom(...resume.sectionOrder), line, { maxKeys: 3 }),
    })
    .map((layout) => ({ ...resume, ...layout })),
);

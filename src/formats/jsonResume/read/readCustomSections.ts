import { customSectionSchema, type CustomEntry, type CustomSectionPreset } from '../../../domain/resume/itemSchemas';
import { joinText } from '../../joinText';
import { ENTRY_KEYS_BY_PRESET, STANDARD_SECTIONS, type KeyedSection } from '../vocabulary';
import { createItems, type ItemFields } from './createItems';
import type { FieldReader } from './FieldReader';
import { readDescription } from './readListSections';
import { readPeriod } from './readPeriod';
import { readWebAddress } from './readWebAddress';

const ADDITIONAL_SECTIONS_LABEL = 'the custom sections';

/** Reads the standard arrays that map to presets, then the sections that an export put in `custom.sections`. */
export function readCustomSections(root: FieldReader, createId: () => string): KeyedSection[] {
  function createSection(key: string, preset: CustomSectionPreset, entryReaders: FieldReader[]): KeyedSection {
    const entryFields = entryReaders.map((entry) => readEntry(entry, preset));
    return { key, section: { id: `custom-${createId()}`, preset, entries: createItems(entryFields, createId) } };
  }

  const standardSections = STANDARD_SECTIONS.map(({ key, preset, label }) =>
    createSection(key, preset, root.readObjects(key, label, ENTRY_KEYS_BY_PRESET[preset].title)),
  ).filter(({ section }) => section.entries.length > 0);

  const additionalSections = root.readObjects('sections', ADDITIONAL_SECTIONS_LABEL).flatMap((section) => {
    const preset = section.readValue('preset', (value) => customSectionSchema.shape.preset.safeParse(value).data);
    if (!preset) return [];
    return createSection(section.readLine('key'), preset, section.readObjects('entries', ADDITIONAL_SECTIONS_LABEL));
  });

  return [...standardSections, ...additionalSections];
}

function readEntry(entry: FieldReader, preset: CustomSectionPreset): ItemFields<CustomEntry> {
  const keys = ENTRY_KEYS_BY_PRESET[preset];
  const credentialId = entry.readLine('credentialId');
  const descriptionLines = [
    credentialId && `ID ${credentialId}`,
    entry.readLines('authors').join(', '),
    readDescription(entry, [keys.description]),
  ];
  return {
    title: entry.readLine(keys.title, 'title'),
    subtitle: joinText([entry.readLine(keys.subtitle), entry.readLine('organization')], ', ') || null,
    ...readPeriod(entry, keys),
    link: readWebAddress(entry),
    description: joinText(descriptionLines, '\n'),
  };
}

import { normalizeMultiline, normalizeSingleLine } from '../../../domain/text/normalizeText';
import { splitBullets } from '../../../domain/text/splitBullets';
import { ImportError } from '../../ImportError';
import { getScalarText, isEmptyValue, isJsonObject, type JsonObject } from '../jsonValues';
import type { NoteCollector } from './NoteCollector';

// A file within the size limit can hold a million items, which would block the JavaScript thread for a minute.
const MAX_ARRAY_LENGTH = 5000;

/**
 * Reads one JSON object of unknown shape. Each read removes the field that it used, so the fields that remain,
 * whether unknown or of the wrong type, are exactly the ones that the import omits.
 */
export class FieldReader {
  private readonly unreadFields: Map<string, unknown>;
  private readonly childReaders: FieldReader[] = [];
  /** Reads the `custom` object, where JSON Resume allows nonstandard fields. */
  private customReader: FieldReader | undefined;

  constructor(
    object: JsonObject,
    private readonly sectionLabel: string,
    readonly notes: NoteCollector,
  ) {
    this.unreadFields = new Map(Object.entries(object).filter(([, value]) => !isEmptyValue(value)));
  }

  /** Reads `key`, or else `custom.{key}`. The field stays unread when `parseValue` returns `undefined`. */
  readValue<Value>(key: string, parseValue: (value: unknown) => Value | undefined): Value | undefined {
    const { unreadFields } = this.unreadFields.has(key) || key === 'custom' ? this : this.getCustomReader();
    const value = unreadFields.has(key) ? parseValue(unreadFields.get(key)) : undefined;
    if (value !== undefined) unreadFields.delete(key);
    return value;
  }

  /** Reads `key`, or else `aliasKey`. An alias with a different value stays unread. */
  readLine(key: string, aliasKey?: string): string {
    const text = this.readValue(key, getScalarText);
    const parseAlias = (value: unknown): string | undefined =>
      text === undefined || value === text ? getScalarText(value) : undefined;
    const aliasText = aliasKey && this.readValue(aliasKey, parseAlias);
    return normalizeSingleLine(text ?? aliasText ?? '');
  }

  readMultiline(key: string): string {
    return normalizeMultiline(this.readValue(key, getScalarText) ?? this.readLines(key).join('\n'));
  }

  /** Reads an array of strings, or one string with an item on each line. */
  readLines(key: string): string[] {
    const text = this.readValue(key, getScalarText);
    if (text !== undefined) return splitBullets(text);
    const lines = this.readArray(key).map(getScalarText);
    if (lines.includes(undefined)) this.notes.addOmittedKey(this.sectionLabel, key);
    return lines.map((line) => normalizeSingleLine(line ?? '')).filter(Boolean);
  }

  /** Reads a nested object. A string in its position becomes the field `textKey`, when that is given. */
  readObject(key: string, sectionLabel = this.sectionLabel, textKey?: string): FieldReader {
    const object = this.readValue(key, (value) => convertToObject(value, textKey));
    return this.createChildReader(object ?? {}, sectionLabel);
  }

  /** Reads the non-empty objects of an array. A string element becomes the field `textKey`. */
  readObjects(key: string, sectionLabel: string, textKey?: string): FieldReader[] {
    const objects = this.readArray(key).map((element) => convertToObject(element, textKey));
    if (objects.includes(undefined)) this.notes.addOmission(sectionLabel, 'entries that could not be read');
    return objects
      .map((object) => this.createChildReader(object ?? {}, sectionLabel))
      .filter((reader) => reader.unreadFields.size > 0);
  }

  /** Adds a note for every field of this object and its descendants that no read used. */
  reportUnreadFields(): void {
    for (const key of this.unreadFields.keys()) this.notes.addOmittedKey(this.sectionLabel, key);
    for (const reader of this.childReaders) reader.reportUnreadFields();
  }

  /** Reads the non-empty elements of an array. Any other value counts as an array of one. */
  private readArray(key: string): unknown[] {
    const elements = this.readValue(key, (value) => [value].flat()) ?? [];
    if (elements.length > MAX_ARRAY_LENGTH) {
      throw new ImportError(
        `This file lists more than ${MAX_ARRAY_LENGTH} entries under “${key}”, too many for a resume.`,
      );
    }
    return elements.filter((element) => !isEmptyValue(element));
  }

  private getCustomReader(): FieldReader {
    this.customReader ??= this.readObject('custom');
    return this.customReader;
  }

  private createChildReader(object: JsonObject, sectionLabel: string): FieldReader {
    const reader = new FieldReader(object, sectionLabel, this.notes);
    this.childReaders.push(reader);
    return reader;
  }
}

function convertToObject(value: unknown, textKey: string | undefined): JsonObject | undefined {
  if (isJsonObject(value)) return value;
  return textKey && typeof value === 'string' ? { [textKey]: value } : undefined;
}

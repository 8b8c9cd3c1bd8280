import { omitBy, partition } from 'es-toolkit';
import { isEmptyValue, type JsonObject } from '../jsonValues';

const DATE_PATTERN = /^[12]\d{3}(?:-(?:0[1-9]|1[0-2]))?$/;
// The schema's `email` and `uri` formats allow only ASCII, which is stricter than the forms.
const EMAIL_PATTERN = /^[\w%'+-]+(?:\.[\w%'+-]+)*@(?:[a-z\d]+(?:-+[a-z\d]+)*\.)+[a-z]+$/i;
const URL_PATTERN = /^https?:\/\/[\w.-]+(?::\d+)?(?:[/?](?:[\w!$&'()*+,./:;=?@~-]|%[\da-f]{2})*)?(?:#[\w./=-]*)?$/i;

const PATTERN_BY_KEY: Record<string, RegExp> = {
  email: EMAIL_PATTERN,
  url: URL_PATTERN,
  date: DATE_PATTERN,
  startDate: DATE_PATTERN,
  endDate: DATE_PATTERN,
  expiryDate: DATE_PATTERN,
  releaseDate: DATE_PATTERN,
};

/**
 * Builds one JSON Resume object without its empty fields. A value that the official schema would reject, such as
 * the date "Summer 2019", joins `customFields` in the object's `custom`, where an import finds it again.
 */
export function buildJsonObject(fields: JsonObject, customFields: JsonObject = {}): JsonObject {
  const [validEntries, invalidEntries] = partition(Object.entries(fields), isValidField);
  const custom = omitBy({ ...Object.fromEntries(invalidEntries), ...customFields }, isEmptyValue);
  return omitBy({ ...Object.fromEntries(validEntries), custom }, isEmptyValue);
}

function isValidField([key, value]: [string, unknown]): boolean {
  return PATTERN_BY_KEY[key]?.test(String(value)) ?? true;
}

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the text of a string or a number, and `undefined` for any other type. */
export function getScalarText(value: unknown): string | undefined {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : undefined;
}

/** Whether `value` is null, a blank string, or an array or object that holds only those. */
export function isEmptyValue(value: unknown): boolean {
  const elements = typeof value === 'object' && value !== null ? Object.values(value) : [value];
  return elements.every((element) =>
    typeof element === 'string' ? element.trim() === '' : (element ?? null) === null,
  );
}

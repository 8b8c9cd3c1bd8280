import { escape, memoize } from 'es-toolkit';

/** Markup that is safe to emit. Text becomes `Html` only by being escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

// Documents keep the line breaks in user text, so those in our own source must not reach them.
const collapseSourceWhitespace = memoize((strings: TemplateStringsArray) =>
  strings.map((source) => source.replace(/\s+/g, ' ')),
);

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** Escapes every interpolated string. `Html` and arrays nest; `false`, `null` and `undefined` print nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = collapseSourceWhitespace(strings).map((source, index) => source + serializeValue(values[index]));
  return { markup: parts.join('') };
}

export function joinHtml(items: Html[], separator: Html | string): Html {
  return html`${items.map((item, index) => [index > 0 && separator, item])}`;
}

/** Removes the attribute from every element. Quotes in text are escaped, so only a real attribute can match. */
export function removeAttribute({ markup }: Html, attributeName: 'href' | 'src'): Html {
  return { markup: markup.replace(new RegExp(` ${attributeName}="[^"]*"`, 'g'), '') };
}

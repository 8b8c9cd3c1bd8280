import { getTextDirection } from '../content/getTextDirection';
import type { Link, NotedText } from '../content/resumeContent';
import { html, type Html } from './html';

// Each pattern has one capture group, so `split` returns its matches at the odd indexes.
// A longer hyphenated word may be wider than its column, and so has to stay breakable.
const HYPHENATED_WORD_PATTERN = /((?<!\S)(?=\S{3,28}(?!\S))[^\s-]+-\S+)/;
const URL_OR_PHONE_PATTERN =
  /((?:https?:\/\/|www\.)[!-~]*[\w/]|(?:\+|\(|\b0)\d[\d ()-]{5,18}\d|\b\d{3}[ -]\d{3}[ -]\d{4}\b)/;

function wrapMatches(text: string, pattern: RegExp, wrapMatch: (match: string) => Html): Html {
  return html`${text.split(pattern).map((part, index) => (index % 2 === 1 ? wrapMatch(part) : part))}`;
}

/** Keeps hyphenated words whole, and keeps phone numbers and URLs left to right inside right-to-left text. */
export function renderText(text: string): Html {
  if (getTextDirection(text) === 'rtl') {
    return wrapMatches(text, URL_OR_PHONE_PATTERN, (match) => html`<span dir="ltr">${match}</span>`);
  }
  if (!text.includes('-')) return html`${text}`;
  return wrapMatches(text, HYPHENATED_WORD_PATTERN, (match) => html`<span class="hyphenated">${match}</span>`);
}

/** Renders user text as an inline element with its own direction, or `null` when `text` is empty. */
export function renderField(className: string, text: string): Html | null {
  return text ? html`<span class="${className}" dir="${getTextDirection(text)}">${renderText(text)}</span>` : null;
}

/** A splittable paragraph can continue on the next page. It must be the last text of its block. */
export function renderParagraph(text: string, { isSplittable } = { isSplittable: true }): Html | null {
  const className = isSplittable ? 'paragraph splittable' : 'paragraph';
  return text ? html`<p class="${className}" dir="${getTextDirection(text)}">${renderText(text)}</p>` : null;
}

export function renderLink({ text, url }: Link): Html | null {
  return url ? html`<a class="link" dir="ltr" href="${url}">${text}</a>` : renderField('link', text);
}

/** Renders "French (fluent)". */
export function renderNotedText({ text, note }: NotedText): Html {
  return html`${renderField('item-text', text)}${note && [' ', renderField('item-note', `(${note})`)]}`;
}

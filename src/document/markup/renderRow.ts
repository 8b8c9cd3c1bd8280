import { compact } from 'es-toolkit';
import { getTextDirection } from '../content/getTextDirection';
import { html, joinHtml, type Html } from './html';
import { renderField } from './renderText';

// A drawn dot, because a parser reads a typed one as part of the neighboring fields.
const SEPARATOR = html`${' '}<span class="separator"></span>${' '}`;

/** Joins the fields that exist into one line. */
export function joinFields(fields: (Html | null)[]): Html {
  return joinHtml(compact(fields), SEPARATOR);
}

export interface Row {
  fields: (Html | null)[];
  /** Muted text beside the fields, such as a period. */
  aside: string;
  /** The text whose direction the row takes. */
  directionText: string;
}

/** Renders fields at the start of a line and `aside` at its end. */
export function renderRow({ fields, aside, directionText }: Row): Html {
  return html`<div class="row" dir="${getTextDirection(directionText)}">
    <div class="row-main">${joinFields(fields)}</div>
    ${renderField('row-aside', aside)}
  </div>`;
}

import type { Entry } from '../content/resumeContent';
import { html, type Html } from './html';
import { renderRow } from './renderRow';
import { renderField } from './renderText';

export function renderEntryFields(entry: Entry): Record<'title' | 'subtitle' | 'note', Html | null> {
  return {
    title: renderField('title', entry.title),
    subtitle: renderField('subtitle', entry.subtitle),
    note: renderField('note', entry.note),
  };
}

/** Two lines: title and period, then subtitle and note. */
export function renderStackedHeader(entry: Entry): Html {
  const { title, subtitle } = renderEntryFields(entry);
  return html`${[
    renderRow({ fields: [title], aside: entry.period, directionText: entry.title }),
    renderRow({ fields: [subtitle], aside: entry.note, directionText: entry.title }),
  ]}`;
}

/** One line: title, subtitle and note, then the period. */
export function renderOneLineHeader(entry: Entry): Html {
  const { title, subtitle, note } = renderEntryFields(entry);
  return renderRow({ fields: [title, subtitle, note], aside: entry.period, directionText: entry.title });
}

/** One line: name and role, then the technology. */
export function renderProjectHeader(entry: Entry): Html {
  const { title, subtitle } = renderEntryFields(entry);
  return renderRow({ fields: [title, subtitle], aside: entry.note, directionText: entry.title });
}

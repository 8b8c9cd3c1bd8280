import type { LabeledValue, NotedText } from '../document/content/resumeContent';

/** Returns "French (Fluent)", or "French" without a note. */
export function formatNotedText({ text, note }: NotedText): string {
  return note ? `${text} (${note})` : text;
}

export function formatInlineList(items: NotedText[]): string {
  return items.map(formatNotedText).join(', ');
}

export function formatLabeledValue({ label, value }: LabeledValue): string {
  return `${label}: ${value}`;
}

import type { ContentSection, Entry, ResumeContent } from './resumeContent';

// No page holds more lines or characters than this, even with small text and tight spacing.
const MAX_LINE_COUNT = 80;
const MAX_TEXT_LENGTH = 16_000;
const MAX_INLINE_ITEM_COUNT = 400;

function truncateText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH);
}

function truncateEntries(entries: Entry[]): Entry[] {
  const keptEntries: Entry[] = [];
  let lineCount = 0;
  for (const entry of entries) {
    if (lineCount >= MAX_LINE_COUNT) break;
    const bullets = entry.bullets.slice(0, MAX_LINE_COUNT).map(truncateText);
    keptEntries.push({ ...entry, description: truncateText(entry.description), bullets });
    lineCount += 1 + bullets.length;
  }
  return keptEntries;
}

function truncateSection(section: ContentSection): ContentSection {
  switch (section.kind) {
    case 'entries':
      return { ...section, entries: truncateEntries(section.entries) };
    case 'skills':
      return {
        ...section,
        groups: section.groups
          .slice(0, MAX_LINE_COUNT)
          .map(({ name, skills }) => ({ name, skills: skills.slice(0, MAX_INLINE_ITEM_COUNT) })),
      };
    case 'achievements':
    case 'list':
      return { ...section, items: section.items.slice(0, MAX_INLINE_ITEM_COUNT) };
    case 'paragraph':
    case 'declaration':
      return { ...section, text: truncateText(section.text) };
  }
}

/** Drops the part of each section that lies beyond one page, which keeps thumbnails of a huge resume cheap. */
export function truncateContent(content: ResumeContent): ResumeContent {
  return { ...content, sections: content.sections.map(truncateSection) };
}

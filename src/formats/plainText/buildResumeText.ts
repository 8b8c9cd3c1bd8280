import type { ContentSection, Entry, Link, ResumeContent } from '../../document/content/resumeContent';
import { formatInlineList, formatLabeledValue, formatNotedText } from '../formatContent';
import { joinText } from '../joinText';

/** Returns `content` as plain text. Lines are not wrapped, so the text can be pasted into an application form. */
export function buildResumeText(content: ResumeContent): string {
  const header = joinText([content.fullName, content.headline, ...content.contacts.map(formatLink)], '\n');
  const sections = content.sections.map((section) =>
    joinText([section.heading.toUpperCase(), formatSectionBody(section)], '\n'),
  );
  return `${joinText([header, ...sections], '\n\n')}\n`;
}

function formatSectionBody(section: ContentSection): string {
  switch (section.kind) {
    case 'paragraph':
      return section.text;
    case 'entries':
      return section.entries.map(formatEntry).join('\n\n');
    case 'skills':
      return section.groups.map(({ name, skills }) => joinText([name, formatInlineList(skills)], ': ')).join('\n');
    case 'achievements':
      return section.items.map((item) => formatBullet(formatNotedText(item))).join('\n');
    case 'list':
      return formatInlineList(section.items);
    case 'declaration':
      return joinText([section.text, ...section.facts.map(formatLabeledValue), section.signature?.name], '\n');
  }
}

function formatEntry({ title, subtitle, period, note, link, description, bullets }: Entry): string {
  const byline = joinText([subtitle, note], ' | ');
  return joinText([title, byline, period, link && formatLink(link), description, ...bullets.map(formatBullet)], '\n');
}

/** A web address keeps its scheme, without which mail apps and forms do not recognize it as a link. */
function formatLink({ text, url }: Link): string {
  return url?.startsWith('http') ? url : text;
}

function formatBullet(text: string): string {
  return `- ${text}`;
}

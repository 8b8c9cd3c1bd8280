import type { Block } from '../../blocks/block';
import { buildDefaultSectionBody } from '../../blocks/buildDefaultSectionBody';
import { buildEntryBlocks } from '../../blocks/buildEntryBlocks';
import type { Contact, ContentSection } from '../../content/resumeContent';
import type { Html } from '../../markup/html';
import { pairContacts, renderContactLine } from '../../markup/renderContacts';
import { renderOneLineHeader } from '../../markup/renderEntryHeader';

export function renderContacts(contacts: Contact[]): Html[] {
  return pairContacts(contacts).map(renderContactLine);
}

export function buildSectionBody(section: ContentSection): Block[] {
  const isExperience = section.kind === 'entries' && section.topic === 'experience';
  return isExperience ? buildEntryBlocks(section.entries, renderOneLineHeader) : buildDefaultSectionBody(section);
}

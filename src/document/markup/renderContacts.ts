import { chunk, partition } from 'es-toolkit';
import type { Contact } from '../content/resumeContent';
import { html, type Html } from './html';
import { getCirclePath, renderIcon } from './renderIcon';
import { joinFields } from './renderRow';
import { renderLink } from './renderText';

const ICON_PATH_BY_KIND: Record<Contact['kind'], string> = {
  email: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3.5 8l8.5 6 8.5-6',
  phone: 'M9 2h6a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zM11 18h2',
  address: `M12 22c-4-4-7-8-7-12a7 7 0 0 1 14 0c0 4-3 8-7 12z${getCirclePath(12, 10, 2.5)}`,
  website: `${getCirclePath(12, 12, 9)}M3 12h18M12 3c-5 5-5 13 0 18c5-5 5-13 0-18`,
  link: 'M9 15l6-6M11 6l1.5-1.5a4.9 4.9 0 0 1 7 7L18 13M13 18l-1.5 1.5a4.9 4.9 0 0 1-7-7L6 11',
  dateOfBirth: 'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  nationality: 'M5 22V3h14l-3 5 3 5H5',
};

/** Separates the ways to reach the person from the birth date and nationality. */
export function partitionContacts(contacts: Contact[]): { channels: Contact[]; personalDetails: Contact[] } {
  const [personalDetails, channels] = partition(
    contacts,
    ({ kind }) => kind === 'dateOfBirth' || kind === 'nationality',
  );
  return { channels, personalDetails };
}

export function pairContacts(contacts: Contact[]): Contact[][] {
  const { channels, personalDetails } = partitionContacts(contacts);
  return [...chunk(channels, 2), ...chunk(personalDetails, 2)];
}

export function renderTextContact(contact: Contact): Html {
  return html`<span class="contact contact-${contact.kind}">${renderLink(contact)}</span>`;
}

function renderIconContact({ kind, text, value, url }: Contact): Html {
  // The flag says "nationality" by itself, but a calendar does not say "born".
  const link = renderLink({ text: kind === 'nationality' ? value : text, url });
  return html`<span class="contact icon-contact">${renderIcon(ICON_PATH_BY_KIND[kind])}${link}</span>`;
}

/** Renders stacks for a wrapping row: pairs, or taller stacks when there would be more than `maxStackCount`. */
export function renderContactStacks(
  contacts: Contact[],
  { maxStackCount = 3, renderContact = renderIconContact } = {},
): Html[] {
  const pairs = pairContacts(contacts);
  const stacks = pairs.length <= maxStackCount ? pairs : chunk(contacts, Math.ceil(contacts.length / maxStackCount));
  return stacks.map((stack) => html`<div class="contact-stack">${stack.map(renderContact)}</div>`);
}

export function renderContactLine(contacts: Contact[]): Html {
  return html`<div class="contact-line">${joinFields(contacts.map(renderTextContact))}</div>`;
}

import type { Personal } from '../../domain/resume/resumeSchema';
import { cleanText } from './cleanText';
import { formatDocumentDate } from './formatDates';
import { resolveEmailLink, resolvePhoneLink, resolveWebLink } from './resolveLinks';
import type { Contact, Link } from './resumeContent';
import type { Translation } from './translations/translation';

function createContact(kind: Contact['kind'], link: Link): Contact {
  return { kind, ...link, value: link.text };
}

function createLabeledContact(kind: Contact['kind'], prefix: string, value: string): Contact {
  return { kind, text: `${prefix} ${value}`, url: null, value };
}

export function resolveContacts(personal: Personal, translation: Translation): Contact[] {
  const { dateOfBirthPrefix, nationalityPrefix } = translation.labels;
  const address = [personal.address, personal.city].map(cleanText).filter(Boolean).join(', ');
  return [
    createContact('email', resolveEmailLink(cleanText(personal.email))),
    createContact('phone', resolvePhoneLink(cleanText(personal.phone))),
    createContact('address', { text: address, url: null }),
    createContact('website', resolveWebLink(cleanText(personal.website))),
    ...personal.links.map((link) => createContact('link', resolveWebLink(cleanText(link)))),
    createLabeledContact('dateOfBirth', dateOfBirthPrefix, formatDocumentDate(personal.dateOfBirth, translation)),
    createLabeledContact('nationality', nationalityPrefix, cleanText(personal.nationality)),
  ].filter(({ value }) => value);
}

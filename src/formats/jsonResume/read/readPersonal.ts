import { z } from 'zod';
import { EMPTY_PERSONAL } from '../../../domain/resume/createResume';
import type { Personal } from '../../../domain/resume/resumeSchema';
import { isValidEmail, normalizeEmail } from '../../../domain/text/email';
import { isValidPhone, normalizePhone } from '../../../domain/text/phone';
import { joinText } from '../../joinText';
import { quoteText } from '../importNotes';
import type { FieldReader } from './FieldReader';
import { readWebAddress } from './readWebAddress';

const SECTION_LABEL = 'Personal details';
const calendarDateSchema = z.iso.date();

export function readPersonal(root: FieldReader): Personal {
  const basics = root.readObject('basics', SECTION_LABEL);
  const location = basics.readObject('location', SECTION_LABEL, 'city');
  if (basics.readLine('image', 'picture')) {
    root.notes.addNote('omitted', 'The photo is not imported. You can add one from your phone');
  }
  return {
    ...EMPTY_PERSONAL,
    fullName: basics.readLine('name'),
    email: readEmail(basics),
    phone: readPhone(basics),
    address: location.readMultiline('address').replace(/,?\n+/g, ', '),
    city: readCity(location),
    dateOfBirth: readCalendarDate(basics, 'dateOfBirth'),
    nationality: basics.readLine('nationality') || null,
    website: readWebAddress(basics),
    links: basics.readObjects('profiles', SECTION_LABEL, 'url').flatMap((profile) => readProfileLink(profile) ?? []),
    headline: basics.readLine('label', 'headline'),
    objective: joinText([basics.readMultiline('summary'), root.readMultiline('objective')], '\n\n'),
    declaration: root.readMultiline('declaration'),
    declarationPlace: root.readLine('declarationPlace') || null,
    declarationDate: readCalendarDate(root, 'declarationDate'),
  };
}

/** Reads the parts of `location` after its street address as one line, such as "Denver, CO 80202, US". */
export function readCity(location: FieldReader): string {
  const region = joinText([location.readLine('region'), location.readLine('postalCode')], ' ');
  return joinText([location.readLine('city'), region, location.readLine('countryCode', 'country')], ', ');
}

function readEmail(basics: FieldReader): string {
  const email = normalizeEmail(basics.readLine('email'));
  if (email && !isValidEmail(email)) basics.notes.addNote('review', 'Email address to correct', quoteText(email));
  return email;
}

function readPhone(basics: FieldReader): string {
  const text = basics.readLine('phone');
  const phone = normalizePhone(text);
  if (text === '' || isValidPhone(phone)) return phone;
  basics.notes.addNote('review', 'Phone number to correct', quoteText(text));
  return text;
}

function readCalendarDate(reader: FieldReader, key: string): string | null {
  return reader.readValue(key, (value) => calendarDateSchema.safeParse(value).data) ?? null;
}

/** A link stores only its address, so a username that the address does not contain is reported. */
function readProfileLink(profile: FieldReader): string | null {
  const link = readWebAddress(profile);
  const username = profile.readLine('username');
  const profileName = joinText([profile.readLine('network'), username], ' ');
  if (profileName && !link?.toLowerCase().includes(username.toLowerCase().replace(/^@/, ''))) {
    profile.notes.addOmission(SECTION_LABEL, `profile name ${quoteText(profileName)}`);
  }
  return link;
}

import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';

const CONTACT_FIELDS = [
  { fieldName: 'fullName', title: 'Add your name', message: 'Personal details has no full name.' },
  { fieldName: 'email', title: 'Add your email', message: 'Employers have no address to reply to.' },
  { fieldName: 'phone', title: 'Add your phone', message: 'Recruiters often call before they write.' },
] as const;

export function findMissingContactDetails({ personal }: Resume): Finding[] {
  return CONTACT_FIELDS.filter(({ fieldName }) => personal[fieldName].trim() === '').map(
    ({ fieldName, title, message }) => ({
      title,
      message,
      target: { kind: 'section', sectionId: 'personal', fieldName },
    }),
  );
}

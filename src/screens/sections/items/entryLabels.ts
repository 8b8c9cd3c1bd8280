import type { CustomSectionPreset } from '../../../domain/resume/itemSchemas';

interface FieldLabels {
  label: string;
  placeholder: string;
}

interface EntryLabels extends Record<'title' | 'subtitle' | 'description' | 'link', FieldLabels> {
  /** The dates that a new entry asks for. */
  dateFields: 'none' | 'start' | 'period';
  startLabel: string;
  endLabel?: string;
  currentLabel?: string;
}

export const ENTRY_LABELS_BY_PRESET: Record<CustomSectionPreset, EntryLabels> = {
  certifications: {
    title: { label: 'Certification or license', placeholder: 'e.g. Basic Life Support' },
    subtitle: { label: 'Issued by', placeholder: 'e.g. State Board of Nursing' },
    description: { label: 'Details', placeholder: 'e.g. License number RN-204518' },
    link: { label: 'Credential link', placeholder: 'e.g. example.com/verify' },
    dateFields: 'period',
    startLabel: 'Issued',
    endLabel: 'Expires',
    currentLabel: 'Does not expire',
  },
  volunteering: {
    title: { label: 'Role', placeholder: 'e.g. Reading Tutor' },
    subtitle: { label: 'Organization', placeholder: 'e.g. Eastside Library' },
    description: { label: 'What you did', placeholder: 'e.g. Coached 12 children a week in reading.' },
    link: { label: 'Link', placeholder: 'e.g. example.org' },
    dateFields: 'period',
    startLabel: 'Start',
    currentLabel: 'I currently volunteer here',
  },
  publications: {
    title: { label: 'Title', placeholder: 'e.g. Safer Night Shift Handovers' },
    subtitle: { label: 'Publisher or event', placeholder: 'e.g. Journal of Acute Care' },
    description: { label: 'Authors or summary', placeholder: 'e.g. With R. Chen. A study of 40 hospital wards.' },
    link: { label: 'Link', placeholder: 'e.g. doi.org/10.1000/182' },
    dateFields: 'start',
    startLabel: 'Published',
  },
  references: {
    title: { label: 'Name', placeholder: 'e.g. Dana Whitfield' },
    subtitle: { label: 'Role and company', placeholder: 'e.g. Director, Northside Outfitters' },
    description: { label: 'Contact details or quote', placeholder: 'e.g. dana@example.com, +1 303 555 0177' },
    link: { label: 'Profile link', placeholder: 'e.g. linkedin.com/in/dana' },
    dateFields: 'none',
    startLabel: 'Date',
  },
  custom: {
    title: { label: 'Title', placeholder: 'e.g. Leadership Program' },
    subtitle: { label: 'Subtitle', placeholder: 'e.g. Lakeside Business School' },
    description: { label: 'Description', placeholder: 'e.g. A 12-week course in coaching and feedback.' },
    link: { label: 'Link', placeholder: 'e.g. example.com' },
    dateFields: 'period',
    startLabel: 'Start',
  },
};

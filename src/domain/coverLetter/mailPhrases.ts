import type { DocumentLanguage } from '../resume/resumeSchema';

interface MailPhrases {
  /** Precedes the full name in the prefilled subject. */
  subjectPrefix: string;
  /** Precedes the addressee. It must not depend on the addressee's gender. */
  salutation: string;
  /** Greets nobody by name. English has a generic addressee instead. */
  genericGreeting?: string;
  /** The mail body when the letter is attached. */
  attachmentNote: string;
}

export const MAIL_PHRASES_BY_LANGUAGE: Record<DocumentLanguage, MailPhrases> = {
  en: {
    subjectPrefix: 'Application',
    salutation: 'Dear',
    attachmentNote: 'Please find my cover letter and resume attached.\n\nKind regards,',
  },
  de: {
    subjectPrefix: 'Bewerbung',
    salutation: 'Guten Tag',
    genericGreeting: 'Sehr geehrte Damen und Herren,',
    attachmentNote: 'Im Anhang finden Sie mein Anschreiben und meinen Lebenslauf.\n\nMit freundlichen Grüßen',
  },
  fr: {
    subjectPrefix: 'Candidature',
    salutation: 'Bonjour',
    genericGreeting: 'Madame, Monsieur,',
    attachmentNote: 'Veuillez trouver ci-joint ma lettre de motivation et mon CV.\n\nCordialement,',
  },
  es: {
    subjectPrefix: 'Candidatura',
    salutation: 'Buenos días,',
    genericGreeting: 'Buenos días:',
    attachmentNote: 'Adjunto mi carta de presentación y mi currículum.\n\nAtentamente,',
  },
  pt: {
    subjectPrefix: 'Candidatura',
    salutation: 'Bom dia,',
    genericGreeting: 'Bom dia,',
    attachmentNote: 'Envio em anexo a minha carta de apresentação e o meu currículo.\n\nAtenciosamente,',
  },
};

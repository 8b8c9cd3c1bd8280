import type { Resume } from '../../domain/resume/resumeSchema';
import { cleanText } from './cleanText';
import { getTranslation } from './getTranslation';

/** Returns the title for a file's metadata, such as "Maya Okonedo – Resume". */
export function getDocumentTitle(resume: Resume, documentType: 'resume' | 'coverLetter'): string {
  const label = getTranslation(resume.documentLanguage).labels[documentType];
  return [cleanText(resume.personal.fullName), label].filter(Boolean).join(' – ');
}

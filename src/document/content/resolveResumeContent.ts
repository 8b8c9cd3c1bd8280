import type { Resume } from '../../domain/resume/resumeSchema';
import type { MovableSectionId, SectionId } from '../../domain/resume/sectionIds';
import type { Settings } from '../../domain/settings';
import { cleanText } from './cleanText';
import type { FormatContext } from './formatDates';
import { getDocumentTitle } from './getDocumentTitle';
import { getSectionHeading, getSectionTopic } from './getSectionHeading';
import { getTranslation } from './getTranslation';
import { resolveContacts } from './resolveContacts';
import { resolveSectionBody } from './resolveSectionBody';
import type { ContentSection, ResumeContent } from './resumeContent';

function resolveSection(resume: Resume, id: MovableSectionId, context: FormatContext): ContentSection | null {
  const body = resolveSectionBody(resume, id, context);
  if (!body) return null;
  const hasHeading = body.kind !== 'declaration' || body.text !== '';
  return { ...body, id, topic: getSectionTopic(resume, id), heading: hasHeading ? getSectionHeading(resume, id) : '' };
}

/** Moves the signature into the declaration when the two print next to each other, in either order. */
function mergeAdjacentSignature(sections: ContentSection[]): ContentSection[] {
  const declaration = sections.find(({ id }) => id === 'declaration');
  const signatureSection = sections.find(({ id }) => id === 'signature');
  if (declaration?.kind !== 'declaration' || signatureSection?.kind !== 'declaration') return sections;
  if (Math.abs(sections.indexOf(declaration) - sections.indexOf(signatureSection)) > 1) return sections;
  return sections
    .filter((section) => section !== signatureSection)
    .map((section) => (section === declaration ? { ...declaration, signature: signatureSection.signature } : section));
}

/** Applies order, hiding, headings, date format and document language. `now` decides which degrees are expected. */
export function resolveResumeContent(resume: Resume, settings: Settings, now: Date): ResumeContent {
  const translation = getTranslation(resume.documentLanguage);
  const context = { translation, dateFormat: settings.dateFormat, now };
  const isVisible = (sectionId: SectionId): boolean => !resume.hiddenSections.includes(sectionId);
  const sections = resume.sectionOrder.filter(isVisible).flatMap((id) => resolveSection(resume, id, context) ?? []);
  return {
    language: resume.documentLanguage,
    title: getDocumentTitle(resume, 'resume'),
    fullName: cleanText(resume.personal.fullName),
    headline: isVisible('headline') ? cleanText(resume.personal.headline) : '',
    photoUri: isVisible('photo') ? resume.personal.photoUri : null,
    contacts: resolveContacts(resume.personal, translation),
    sections: mergeAdjacentSignature(sections),
  };
}

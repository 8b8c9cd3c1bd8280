import { omitHiddenContent } from '../../domain/resume/omitHiddenContent';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { MovableSectionId } from '../../domain/resume/sectionIds';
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
  const visibleResume = omitHiddenContent(resume);
  const { personal } = visibleResume;
  const sections = resume.sectionOrder.flatMap((id) => resolveSection(visibleResume, id, context) ?? []);
  return {
    language: resume.documentLanguage,
    title: getDocumentTitle(resume, 'resume'),
    fullName: cleanText(personal.fullName),
    headline: cleanText(personal.headline),
    photoUri: personal.photoUri,
    contacts: resolveContacts(personal, translation),
    sections: mergeAdjacentSignature(sections),
  };
}

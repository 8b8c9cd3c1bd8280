import { buildSectionColumns } from '../../document/blocks/buildResumeColumns';
import type { ContentSection } from '../../document/content/resumeContent';
import { truncateContent } from '../../document/content/truncateContent';
import { measureDocument } from '../../document/layout/measureDocument';
import type { PageHtml } from '../../document/render/pageHtml';
import { MAX_EXCERPT_HEIGHT_PX, renderExcerptHtml } from '../../document/render/renderExcerptHtml';
import type { Resume } from '../../domain/resume/resumeSchema';
import { PINNED_SECTION_KEYS, type SectionId } from '../../domain/resume/sectionIds';
import type { Settings } from '../../domain/settings';
import type { LayoutServices } from './layoutServices';
import { loadFlowDocument } from './loadFlowDocument';
import { renderResumeThumbnail } from './renderResumeThumbnail';

/** A signature next to the declaration prints as part of the declaration. */
function containsSection(section: ContentSection, sectionId: SectionId): boolean {
  return sectionId === 'signature'
    ? section.kind === 'declaration' && section.signature !== null
    : section.id === sectionId;
}

/** Renders one section as it prints, or the top of the page for a header section. `null` means that nothing prints. */
export async function renderSectionExcerpt(
  services: LayoutServices,
  resume: Resume,
  settings: Settings,
  sectionId: SectionId,
): Promise<PageHtml | null> {
  if (PINNED_SECTION_KEYS.some((key) => key === sectionId)) {
    return { ...(await renderResumeThumbnail(services, resume, settings)), heightPx: MAX_EXCERPT_HEIGHT_PX };
  }
  const document = await loadFlowDocument(services, resume, settings, (content, template) => {
    const sections = content.sections.filter((section) => containsSection(section, sectionId));
    return buildSectionColumns(truncateContent({ ...content, sections }), template);
  });
  if (document.columns.main.length === 0 && document.columns.sidebar.length === 0) return null;
  return renderExcerptHtml(document, await measureDocument(services.layoutEngine, document));
}

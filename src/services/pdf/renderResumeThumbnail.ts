import { buildResumeColumns } from '../../document/blocks/buildResumeColumns';
import { truncateContent } from '../../document/content/truncateContent';
import type { PageHtml } from '../../document/render/pageHtml';
import { renderThumbnailHtml } from '../../document/render/renderThumbnailHtml';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import type { LayoutServices } from './layoutServices';
import { loadFlowDocument } from './loadFlowDocument';

/** Renders the first page of `resume` without using the layout engine. */
export async function renderResumeThumbnail(
  services: LayoutServices,
  resume: Resume,
  settings: Settings,
): Promise<PageHtml> {
  const document = await loadFlowDocument(services, resume, settings, (content, template) =>
    buildResumeColumns(truncateContent(content), template),
  );
  return renderThumbnailHtml(document);
}

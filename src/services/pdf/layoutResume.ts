import { buildResumeColumns } from '../../document/blocks/buildResumeColumns';
import { fitToOnePage } from '../../document/layout/fitToOnePage';
import type { PagedDocument } from '../../document/layout/pagedDocument';
import { paginateDocument } from '../../document/layout/paginateDocument';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import type { LayoutServices } from './layoutServices';
import { loadFlowDocument } from './loadFlowDocument';

/** Lays `resume` out in pages, ready for `renderPreviewHtml` and `printDocument`. */
export async function layoutResume(
  services: LayoutServices,
  resume: Resume,
  settings: Settings,
): Promise<PagedDocument> {
  const document = await loadFlowDocument(services, resume, settings, buildResumeColumns);
  return resume.style.fitToOnePage
    ? fitToOnePage(services.layoutEngine, document)
    : paginateDocument(services.layoutEngine, document);
}

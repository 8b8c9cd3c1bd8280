import { buildLetterColumns } from '../../document/blocks/buildLetterColumns';
import { getDocumentTitle } from '../../document/content/getDocumentTitle';
import { resolveLetterContent, type LetterInput } from '../../document/content/resolveLetterContent';
import type { PagedDocument } from '../../document/layout/pagedDocument';
import { paginateDocument } from '../../document/layout/paginateDocument';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import type { LayoutServices } from './layoutServices';
import { loadFlowDocument } from './loadFlowDocument';

/** Lays `letter` out in pages, dated today, beneath the header of `resume` and in its template. */
export async function layoutCoverLetter(
  services: LayoutServices,
  resume: Resume,
  letter: LetterInput,
  settings: Settings,
): Promise<PagedDocument> {
  const document = await loadFlowDocument(services, resume, settings, (content, template) =>
    buildLetterColumns(resolveLetterContent(letter, content, new Date()), content, template),
  );
  return paginateDocument(services.layoutEngine, { ...document, title: getDocumentTitle(resume, 'coverLetter') });
}

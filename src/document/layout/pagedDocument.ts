import type { Columns } from '../blocks/block';
import type { FlowDocument } from './flowDocument';

/** `textScale` is relative to the chosen text size: 1 means that the text did not have to shrink. */
export type FitResult = { status: 'off' } | { status: 'fitted'; textScale: number } | { status: 'tooLong' };

/** The pages that both the preview and the printer receive. */
export interface PagedDocument extends FlowDocument {
  pages: Columns[];
  pageCount: number;
  fit: FitResult;
  /** Whether the document has two pages and the second holds only a few lines. */
  hasShortSecondPage: boolean;
}

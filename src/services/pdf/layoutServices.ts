import type { FileStore } from '../interfaces/storage';
import type { Services } from '../Services';

/** What laying out a document needs. Scripts and tests supply these without the rest of `Services`. */
export interface LayoutServices extends Pick<Services, 'fontLoader' | 'layoutEngine'> {
  documentFiles: Pick<FileStore, 'hasFile' | 'readBase64'>;
}

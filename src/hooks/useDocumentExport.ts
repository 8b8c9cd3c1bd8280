import { describeWriteFailure } from '../services/storage/describeWriteFailure';
import { recordExport } from '../store/recordExport';
import { useFileExport, type FileExport } from './useFileExport';
import { useServices } from './useServices';

/** Exports a resume or a letter. Unlike a backup, it counts toward the interstitial. */
export function useDocumentExport(): FileExport {
  const services = useServices();
  return useFileExport(
    (error) => describeWriteFailure(error, 'export the file'),
    () => recordExport(services),
  );
}

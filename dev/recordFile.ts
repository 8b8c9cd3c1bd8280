import { strFromU8 } from 'fflate';
import type { ExportFile } from '../src/services/interfaces/sharing';
import { type FakeDisk, readDiskFile } from './fakeDisk';

/** A file with the content that it had when the app handed it to the system. */
export interface RecordedFile extends ExportFile {
  bytes: Uint8Array;
  /** `bytes` decoded as UTF-8. For a PDF from the fake printer, this is the printed HTML. */
  text: string;
}

/** Throws when `file` does not exist. */
export function recordFile(disk: FakeDisk, file: ExportFile): RecordedFile {
  const bytes = readDiskFile(disk, file.uri);
  return { ...file, bytes, text: strFromU8(bytes) };
}

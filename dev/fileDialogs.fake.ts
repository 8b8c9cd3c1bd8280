import { strToU8 } from 'fflate';
import { findUnusedFileName } from '../src/platform/findUnusedFileName';
import type { FileDialogs } from '../src/services/interfaces/sharing';
import type { FakeDisk } from './fakeDisk';
import { type RecordedFile, recordFile } from './recordFile';
import { simulateMode, type StandInModes } from './standInModes';

export interface FakeFileDialogs extends FileDialogs {
  /** The contents of the directory that the user picks. */
  savedFiles: RecordedFile[];
  /** The file that the user picks. `null` cancels. */
  nextFile: { fileName: string; content: string | Uint8Array } | null;
}

export function createFakeFileDialogs(modes: StandInModes, disk: FakeDisk): FakeFileDialogs {
  const dialogs: FakeFileDialogs = {
    savedFiles: [],
    nextFile: null,
    async saveFile(file) {
      if (modes.saveDialog === 'cancelled') return null;
      await simulateMode(modes.saveDialog, 'saveFile');
      const existingNames = dialogs.savedFiles.map((savedFile) => savedFile.fileName);
      const fileName = findUnusedFileName(file.fileName, existingNames);
      dialogs.savedFiles.push(recordFile(disk, { ...file, fileName }));
      return fileName;
    },
    async pickFile() {
      if (dialogs.nextFile === null) return null;
      const { fileName, content } = dialogs.nextFile;
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
  };
  return dialogs;
}

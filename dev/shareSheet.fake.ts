import type { ShareSheet } from '../src/services/interfaces/sharing';
import type { FakeDisk } from './fakeDisk';
import { type RecordedFile, recordFile } from './recordFile';
import { simulateMode, type StandInModes } from './standInModes';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: RecordedFile[];
}

/** Rejects an overlapping call, as Android does. */
export function createFakeShareSheet(modes: StandInModes, disk: FakeDisk): FakeShareSheet {
  const sharedFiles: RecordedFile[] = [];
  let isOpen = false;
  return {
    sharedFiles,
    async shareFile(file) {
      if (isOpen) throw new Error(`Cannot share "${file.fileName}": another share request is in progress`);
      isOpen = true;
      try {
        await simulateMode(modes.shareSheet, 'shareFile');
        sharedFiles.push(recordFile(disk, file));
      } finally {
        isOpen = false;
      }
    },
  };
}

import type { ExportFile, FileDialogs, MailComposer, ShareSheet } from '../../src/services/interfaces/sharing';
import type { FakeDisk } from '../fakeDisk';
import { createFakeFileDialogs } from '../fileDialogs.fake';
import { createFakeMailComposer } from '../mailComposer.fake';
import { createFakeShareSheet } from '../shareSheet.fake';
import type { StandInModes } from '../standInModes';
import { readBlobBytes } from './createBrowserDisk';
import { openFileInput } from './openFileInput';
import { showSystemDialog } from './SystemDialog';

// Each stand-in first calls its in-memory fake, which applies the mode and rejects a missing file.

function downloadFile({ uri, fileName }: ExportFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export function createBrowserShareSheet(modes: StandInModes, disk: FakeDisk): ShareSheet {
  const fakeShareSheet = createFakeShareSheet(modes, disk);
  return {
    async shareFile(file) {
      await fakeShareSheet.shareFile(file);
      downloadFile(file);
    },
  };
}

export function createBrowserFileDialogs(modes: StandInModes, disk: FakeDisk): FileDialogs {
  const fakeFileDialogs = createFakeFileDialogs(modes, disk);
  return {
    async saveFile(file) {
      const fileName = await fakeFileDialogs.saveFile(file);
      if (fileName !== null) downloadFile({ ...file, fileName });
      return fileName;
    },
    async pickFile() {
      const file = await openFileInput();
      return file && { fileName: file.name, sizeBytes: file.size, readBytes: () => readBlobBytes(file) };
    },
  };
}

export function createBrowserMailComposer(modes: StandInModes, disk: FakeDisk): MailComposer {
  const fakeMailComposer = createFakeMailComposer(modes, disk);
  return {
    isAvailable: fakeMailComposer.isAvailable,
    async composeMail(message) {
      const outcome = await fakeMailComposer.composeMail(message);
      await showSystemDialog(
        'Mail composer',
        <dl>
          <dt>To</dt>
          <dd>{message.recipients.join(', ') || 'No recipient'}</dd>
          <dt>Subject</dt>
          <dd>{message.subject}</dd>
          <dt>Attachments</dt>
          {message.attachments.map(({ uri, fileName }) => (
            <dd key={uri}>
              <a href={uri} download={fileName}>
                {fileName}
              </a>
            </dd>
          ))}
          <dt>Body</dt>
          <dd>{message.body}</dd>
        </dl>,
      );
      return outcome;
    },
  };
}

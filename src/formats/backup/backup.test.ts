import { buf as computeCrc32 } from 'crc-32';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { buildCoverLetter, buildResume, buildSettings, NOW } from '../../../tests/support/builders';
import { ImportError } from '../ImportError';
import { CHECKSUMS_ENTRY_NAME, MANIFEST_ENTRY_NAME, MAX_BACKUP_BYTES, type Backup } from './backupSchema';
import { decodeBackup } from './decodeBackup';
import { BackupTooLargeError, encodeBackup } from './encodeBackup';

const DAMAGED_MESSAGE = 'This backup is damaged or incomplete.';
const CENTRAL_DIRECTORY_SIZE_OFFSET = 24;

const backup: Backup = {
  manifest: {
    schemaVersion: 1,
    createdAt: NOW.toISOString(),
    resumes: [buildResume({ personal: { fullName: '林晓雨 🌱', photoUri: 'images/photo.jpg' } })],
    coverLetters: [buildCoverLetter()],
    settings: buildSettings({ themeMode: 'dark' }),
  },
  imageByPath: new Map([['images/photo.jpg', Uint8Array.of(0x50, 0x4b, 3, 4, 255)]]),
};

function buildArchive(manifestJson: unknown): Uint8Array {
  const manifest = strToU8(JSON.stringify(manifestJson));
  const checksums = strToU8(JSON.stringify({ [MANIFEST_ENTRY_NAME]: computeCrc32(manifest) }));
  return zipSync({ [MANIFEST_ENTRY_NAME]: manifest, [CHECKSUMS_ENTRY_NAME]: checksums });
}

function buildBackupWithImage(sizeBytes: number): Backup {
  return { ...backup, imageByPath: new Map([['images/photo.jpg', new Uint8Array(sizeBytes)]]) };
}

it('round-trips a backup exactly', () => {
  expect(decodeBackup(encodeBackup(backup))).toEqual(backup);
});

it('reads a backup that was repacked with compression', () => {
  expect(decodeBackup(zipSync(unzipSync(encodeBackup(backup)), { level: 9 }))).toEqual(backup);
});

it('reads a backup just below the size limit', () => {
  const sizeBytes = MAX_BACKUP_BYTES - 4096;

  const { imageByPath } = decodeBackup(encodeBackup(buildBackupWithImage(sizeBytes)));

  expect(imageByPath.get('images/photo.jpg')?.length).toBe(sizeBytes);
});

it('does not write a backup above the size limit', () => {
  expect(() => encodeBackup(buildBackupWithImage(MAX_BACKUP_BYTES))).toThrow(BackupTooLargeError);
});

it('never returns altered content, whichever byte of the archive is flipped', () => {
  const archive = encodeBackup(backup);

  const decodedBackups = [...archive.keys()].flatMap((flippedIndex) => {
    try {
      return [decodeBackup(archive.map((byte, index) => (index === flippedIndex ? byte ^ 1 : byte)))];
    } catch (error) {
      if (error instanceof ImportError) return [];
      throw error;
    }
  });

  expect(decodedBackups).toEqual(decodedBackups.map(() => backup));
});

it('refuses a truncated archive', () => {
  expect(() => decodeBackup(encodeBackup(backup).slice(0, -30))).toThrow(DAMAGED_MESSAGE);
});

it('refuses an archive from which an image was removed', () => {
  const entries = unzipSync(encodeBackup(backup), { filter: ({ name }) => name !== 'images/photo.jpg' });

  expect(() => decodeBackup(zipSync(entries))).toThrow(DAMAGED_MESSAGE);
});

it('refuses the whole backup when one resume is invalid', () => {
  const archive = buildArchive({ ...backup.manifest, resumes: [buildResume(), { title: 'Incomplete' }] });

  expect(() => decodeBackup(archive)).toThrow(DAMAGED_MESSAGE);
});

it('refuses a newer schemaVersion', () => {
  expect(() => decodeBackup(buildArchive({ schemaVersion: 2 }))).toThrow('from a newer version of Hireleaf');
});

it('refuses a ZIP archive that is not a backup', () => {
  expect(() => decodeBackup(zipSync({ 'notes.txt': strToU8('notes') }))).toThrow('This file is not a Hireleaf backup.');
});

it('refuses a small archive that unpacks to over 50 MB', () => {
  const archive = zipSync({ [MANIFEST_ENTRY_NAME]: new Uint8Array(MAX_BACKUP_BYTES + 1) }, { level: 1 });

  expect(() => decodeBackup(archive)).toThrow('unpacks to over 50 MB');
});

it('stops unpacking an entry that is larger than it declares', () => {
  const archive = Buffer.from(zipSync({ [MANIFEST_ENTRY_NAME]: new Uint8Array(1_000_000) }));
  archive.writeUInt32LE(100, archive.indexOf('PK\x01\x02') + CENTRAL_DIRECTORY_SIZE_OFFSET);

  expect(() => decodeBackup(archive)).toThrow(
    expect.objectContaining({ cause: expect.objectContaining({ name: 'RangeError' }) }),
  );
});

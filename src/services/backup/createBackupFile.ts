import { getCalendarDate } from '../../domain/dates/calendarDate';
import { SCHEMA_VERSION } from '../../domain/schemaVersion';
import { encodeBackup } from '../../formats/backup/encodeBackup';
import { writeExportFile } from '../exports/writeExportFile';
import type { ExportFile } from '../interfaces/sharing';
import type { FileStore } from '../interfaces/storage';
import type { Services } from '../Services';
import { listImagePaths } from '../storage/imagePaths';
import type { Library } from '../storage/library';

async function readExistingFiles(fileStore: FileStore, paths: string[]): Promise<Map<string, Uint8Array>> {
  const contentByPath = new Map<string, Uint8Array>();
  for (const path of paths) {
    if (await fileStore.hasFile(path)) contentByPath.set(path, await fileStore.readBytes(path));
  }
  return contentByPath;
}

/** Writes the resumes, cover letters, settings and images of `library` to one file in the cache. */
export async function createBackupFile(
  services: Pick<Services, 'documentFiles' | 'cacheFiles'>,
  { resumeById, coverLetters, settings }: Library,
  now: Date,
): Promise<ExportFile> {
  const resumes = Object.values(resumeById);
  const manifest = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: now.toISOString(),
    resumes,
    coverLetters,
    settings,
  } as const;
  const imageByPath = await readExistingFiles(services.documentFiles, resumes.flatMap(listImagePaths));
  return writeExportFile(services, {
    fileName: `Hireleaf_Backup_${getCalendarDate(now)}.zip`,
    mimeType: 'application/zip',
    content: encodeBackup({ manifest, imageByPath }),
  });
}

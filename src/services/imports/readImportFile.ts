import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import type { CreationContext } from '../../domain/creationContext';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import { DEFAULT_TEMPLATE } from '../../document/templates/registry';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '../../formats/backup/backupSchema';
import { decodeBackup } from '../../formats/backup/decodeBackup';
import { isStoredDocument, parseResumeDocument } from '../../formats/backup/parseResumeDocument';
import { hasZipSignature } from '../../formats/backup/zipArchive';
import { ImportError } from '../../formats/ImportError';
import { importJsonResume } from '../../formats/jsonResume/importJsonResume';
import type { ImportNote } from '../../formats/jsonResume/importNotes';
import { assertJsonFileSize, parseJsonFile } from '../../formats/parseJsonFile';
import type { PickedFile } from '../interfaces/sharing';
import { mapImagePaths } from '../storage/imagePaths';

/** What a picked file holds. Nothing of it is stored yet. */
export interface ImportContent {
  /** Absent when the picker reports only an opaque ID, as Android often does. */
  fileName?: string;
  /** `null` for a file that holds a single resume. */
  backup: { createdAt: string; settings: Settings } | null;
  resumes: Resume[];
  coverLetters: CoverLetter[];
  imageByPath: Map<string, Uint8Array>;
  notes: ImportNote[];
}

const PDF_SIGNATURE = '%PDF';

function readStoredResume(json: unknown): { resume: Resume; notes: ImportNote[] } {
  const resume = parseResumeDocument(json);
  const notes: ImportNote[] = [];
  if (resume.personal.photoUri) notes.push({ kind: 'omitted', message: 'The photo is not part of this file.' });
  if (resume.personal.signatureUri) notes.push({ kind: 'omitted', message: 'The signature is not part of this file.' });
  return { resume: mapImagePaths(resume, () => null), notes };
}

function isPdfOrWordFile(fileName: string, bytes: Uint8Array): boolean {
  return (
    /\.docx?$/i.test(fileName) || String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE
  );
}

function assertFileSize({ fileName, sizeBytes }: PickedFile): void {
  if (/\.json$/i.test(fileName)) assertJsonFileSize(sizeBytes);
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new ImportError(`This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to import.`);
  }
}

/** Reads a backup, a stored resume document or a JSON Resume. Throws `ImportError` for any other file. */
export async function readImportFile(
  file: PickedFile,
  settings: Settings,
  creationContext: CreationContext,
): Promise<ImportContent> {
  assertFileSize(file);
  const fileName = file.fileName.includes('.') ? file.fileName : undefined;
  const bytes = await file.readBytes();
  if (isPdfOrWordFile(file.fileName, bytes)) {
    throw new ImportError('PDF and Word files cannot be imported. Choose a Hireleaf backup or a JSON Resume file.');
  }
  if (hasZipSignature(bytes)) {
    const { manifest, imageByPath } = decodeBackup(bytes);
    const { resumes, coverLetters, ...backup } = manifest;
    return { fileName, backup, resumes, coverLetters, imageByPath, notes: [] };
  }

  const json = parseJsonFile(bytes);
  const { resume, notes } = isStoredDocument(json)
    ? readStoredResume(json)
    : importJsonResume(json, DEFAULT_TEMPLATE, settings, creationContext);
  return { fileName, backup: null, resumes: [resume], coverLetters: [], imageByPath: new Map(), notes };
}

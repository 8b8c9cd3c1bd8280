import { ImportError } from './ImportError';

const MAX_JSON_FILE_MEGABYTES = 5;

/** Throws `ImportError` when `sizeBytes` exceeds the limit, so that a caller can reject a file without reading it. */
export function assertJsonFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_JSON_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportError(`This file is over ${MAX_JSON_FILE_MEGABYTES} MB, which is too large for a resume.`);
  }
}

/** Parses UTF-8 JSON, with or without a byte order mark. Throws `ImportError` for any other content. */
export function parseJsonFile(bytes: Uint8Array): unknown {
  assertJsonFileSize(bytes.length);
  const text = decodeUtf8(bytes);
  if (text.trim() === '') throw new ImportError('This file is empty.');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(
      'This file is not valid JSON. It may be cut off, or hold a stray comma, a comment or other text.',
      {
        cause: error,
      },
    );
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError('This file is not a resume, or its text is not UTF-8. Choose a JSON Resume file.', {
      cause: error,
    });
  }
}

import { Directory, File } from 'expo-file-system';
import { z } from 'zod';
import type { ExportFile, FileDialogs } from '../services/interfaces/sharing';
import { findUnusedFileName } from './findUnusedFileName';
import { mapStorageFullError } from './mapStorageFullError';

// The codes of Android and iOS, respectively.
const cancellationErrorSchema = z.object({ code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']) });

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (cancellationErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

// `File.create` rejects Android's content:// URIs, and `copy` rejects an existing destination.
async function writeToDirectory(directory: Directory, file: ExportFile): Promise<string> {
  const bytes = await new File(file.uri).bytes();
  const existingNames = directory.list().map((entry) => entry.name);
  const fileName = findUnusedFileName(file.fileName, existingNames);
  const destination = directory.createFile(fileName, file.mimeType);
  try {
    await destination.write(bytes);
  } catch (error) {
    destination.delete();
    throw error;
  }
  return fileName;
}

export const fileDialogs: FileDialogs = {
  async saveFile(file) {
    const directory = await pickDirectory();
    return directory && mapStorageFullError(() => writeToDirectory(directory, file));
  },
  async pickFile() {
    // Providers disagree on the MIME types of JSON and ZIP files, so callers validate the content instead.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file && { fileName: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};

import { Paths } from 'expo-file-system';
import { StorageFullError } from '../services/StorageFullError';

// No native module has an error code for a full disk. These are the messages of Linux, SQLite and Cocoa.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full|SQLITE_FULL|Code=640|out of space|enough space/i;

// Generous, because Android counts blocks that are reserved for the system as available.
const MIN_AVAILABLE_BYTES = 150 * 1024 * 1024;

function isStorageFull(error: unknown): boolean {
  // iOS reports null when it cannot read the volume's attributes.
  return STORAGE_FULL_PATTERN.test(String(error)) || (Paths.availableDiskSpace ?? Infinity) < MIN_AVAILABLE_BYTES;
}

/** Runs `write`, and replaces its error with `StorageFullError` when the device has no space left. */
export async function mapStorageFullError<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw isStorageFull(error) ? new StorageFullError(error) : error;
  }
}

import { StorageFullError } from '../StorageFullError';

/** Returns the user's message for a failed `action`, such as "save your changes". It names full storage. */
export function describeWriteFailure(error: unknown, action: string): string {
  return error instanceof StorageFullError ? `Storage is full. Free up space to ${action}.` : `Could not ${action}.`;
}

import { StorageFullError } from '../../services/StorageFullError';

export function describePdfFailure(error: unknown): string {
  return error instanceof StorageFullError ? 'Storage is full, free up space' : 'Could not create PDF, try again';
}

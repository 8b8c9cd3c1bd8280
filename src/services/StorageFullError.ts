/** A write failed because the device has no space left. Adapters map each native module's own error to this. */
export class StorageFullError extends Error {
  constructor(cause?: unknown) {
    super('Write failed: no space left on device', { cause });
    this.name = 'StorageFullError';
  }
}

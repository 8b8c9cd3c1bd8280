/** A file that cannot be imported. `message` names the cause and is shown to the user. */
export class ImportError extends Error {
  override name = 'ImportError';
}

import { File } from 'expo-file-system';

/** Android's encoders can report success without writing, and its mail intent accepts a missing attachment. */
export function assertFileHasContent(uri: string): void {
  const file = new File(uri);
  if (!file.exists || file.size === 0) throw new Error(`The file at uri "${uri}" is missing or empty`);
}

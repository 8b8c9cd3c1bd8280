import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../services/interfaces/sharing';
import { assertFileHasContent } from './assertFileHasContent';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mimeType }) {
    assertFileHasContent(uri);
    await shareAsync(uri, { mimeType, dialogTitle: fileName });
  },
};

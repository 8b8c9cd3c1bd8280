import { useTheme } from 'react-native-paper';
import type { ColorToken } from '../../theme/colors';

export function usePreviewBackdrop(): ColorToken {
  return useTheme().dark ? 'background' : 'previewBackground';
}

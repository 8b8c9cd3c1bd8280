import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE_THRESHOLD = 1.3;

/** Whether side-by-side content must stack to fit the user's font size. */
export function useIsLargeFontScale(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE_THRESHOLD;
}

import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { SPACING } from '../../theme/tokens';

/** The left edge of a row's text when the row starts with an avatar. */
export const AVATAR_ROW_INSET = 70;

export function RowDivider({ inset = AVATAR_ROW_INSET }: { inset?: number }): ReactNode {
  // At large font scales a row may omit its avatar.
  const marginLeft = useIsLargeFontScale() ? SPACING.lg : inset;
  return <Divider bold style={{ marginLeft }} />;
}

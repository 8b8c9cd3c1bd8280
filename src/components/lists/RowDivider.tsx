import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

/** The left edge of a row's text when the row starts with an avatar. */
export const AVATAR_ROW_INSET = 70;

export function RowDivider({ inset = AVATAR_ROW_INSET }: { inset?: number }): ReactNode {
  return <Divider bold style={{ marginLeft: inset }} />;
}

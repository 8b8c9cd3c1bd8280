import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusLine } from '../../../components/StatusLine';

export const HIDDEN_TEXT = 'Hidden from the PDF';

export function HiddenLabel(): ReactNode {
  return <StatusLine variant="labelMedium" icon="eye-off-outline" text={HIDDEN_TEXT} style={styles.label} />;
}

const styles = StyleSheet.create({
  label: { marginTop: 2 },
});

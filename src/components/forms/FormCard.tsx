import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { OutlinedCard } from '../OutlinedCard';
import { TitleRow } from '../TitleRow';

interface FormCardProps extends PropsWithChildren {
  title?: string;
  hint?: string;
}

export function FormCard({ title, hint, children }: FormCardProps): ReactNode {
  return (
    <OutlinedCard style={styles.card}>
      {title !== undefined && <TitleRow title={title} hint={hint} />}
      {children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
});

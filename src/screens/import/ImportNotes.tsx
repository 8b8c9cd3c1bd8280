import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { LabeledGroup } from '../../components/LabeledGroup';
import { OutlinedCard } from '../../components/OutlinedCard';
import type { ImportNote } from '../../formats/jsonResume/importNotes';
import { SPACING } from '../../theme/tokens';

const NOTE_GROUPS = [
  { kind: 'omitted', label: 'Not imported', icon: 'minus-circle-outline', color: 'warning' },
  { kind: 'review', label: 'Check after importing', icon: 'alert-circle-outline', color: 'warning' },
  { kind: 'changed', label: 'Adjusted to fit', icon: 'swap-horizontal', color: 'onSurfaceVariant' },
] as const;

export function ImportNotes({ notes }: { notes: ImportNote[] }): ReactNode {
  return NOTE_GROUPS.map(({ kind, label, icon, color }) => {
    const groupNotes = notes.filter((note) => note.kind === kind);
    if (groupNotes.length === 0) return null;
    return (
      <LabeledGroup key={kind} label={label}>
        <OutlinedCard style={styles.card}>
          {groupNotes.map(({ message }, index) => (
            <View key={index} style={styles.note}>
              <AppIcon name={icon} size={20} color={color} />
              <AppText style={styles.message}>{message}</AppText>
            </View>
          ))}
        </OutlinedCard>
      </LabeledGroup>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  note: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});

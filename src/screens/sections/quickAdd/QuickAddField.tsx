import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import { TextField } from '../../../components/forms/TextField';
import type { QuickAddPlan } from '../../../domain/forms/planQuickAdd';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { playHaptic } from '../../../services/playHaptic';
import { useDraftStore, type DraftId } from '../../../store/draftStore';
import { SPACING } from '../../../theme/tokens';
import { LimitNotice } from '../shared/LimitNotice';
import type { ItemList } from '../shared/useItemList';
import { getPendingText, setPendingText } from './pendingText';

interface QuickAddFieldProps<Item extends ListItem> {
  list: ItemList<Item>;
  draftId: DraftId;
  placeholder: string;
  onSubmit: (text: string) => QuickAddPlan;
}

/** New items go to the end of the list, where the keyboard can cover them, so the field confirms them. */
function describeAddedNames(names: string[], pluralNoun: string): string | undefined {
  if (names.length === 0) return undefined;
  return names.length === 1 ? `Added “${names[0]}”` : `Added ${names.length} ${pluralNoun}`;
}

export function QuickAddField<Item extends ListItem>({
  list,
  draftId,
  placeholder,
  onSubmit,
}: QuickAddFieldProps<Item>): ReactNode {
  const { items, noun, pluralNoun, maxCount, remainingCapacity } = list;
  const text = useDraftStore(() => getPendingText(draftId));
  const [lastPlan, setLastPlan] = useState<QuickAddPlan>();
  const inputRef = useRef<TextInput>(null);
  const confirmation = describeAddedNames(lastPlan?.acceptedNames ?? [], pluralNoun);
  useAnnouncement(confirmation);

  function handleChange(newText: string): void {
    setLastPlan(undefined);
    setPendingText(draftId, newText);
  }

  function handleSubmit(submittedText: string): void {
    const plan = onSubmit(submittedText);
    playHaptic(plan.rejectedNames.length > 0 ? 'error' : 'selection');
    setLastPlan(plan);
    inputRef.current?.focus();
  }

  function handleReturnKey(): void {
    // Return can accept an autocorrection, whose change event has not been rendered yet.
    const latestText = getPendingText(draftId);
    if (latestText === '') Keyboard.dismiss();
    else handleSubmit(latestText);
  }

  if (remainingCapacity === 0)
    return <LimitNotice itemCount={items.length} maxCount={maxCount} pluralNoun={pluralNoun} pendingText={text} />;
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          label={`Add a ${noun}`}
          value={text}
          placeholder={placeholder}
          helperText={confirmation ?? 'Separate with commas to add several'}
          errorMessage={lastPlan?.errorMessage}
          autoFocus={items.length === 0}
          autoComplete="off"
          // A single-line input would turn the line breaks of a pasted list into spaces.
          multiline
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={handleChange}
          onLineBreak={handleSubmit}
          onSubmitEditing={handleReturnKey}
          onBlur={() => setLastPlan(undefined)}
        />
      </View>
      <View style={styles.button}>
        <AppIconButton
          icon="plus"
          label={`Add ${noun}`}
          color="onPrimary"
          fillColor="primary"
          onPress={() => handleSubmit(text)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
  button: { marginTop: SPACING.sm },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { TextField } from '../../components/forms/TextField';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { SPACING } from '../../theme/tokens';
import { TYPE_SCALE } from '../../theme/typography';
import { useDocumentCounts } from './useDocumentCounts';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAllDialogProps {
  onExportBackup: () => void;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteAllDialog({ onExportBackup, onConfirm, onClose }: DeleteAllDialogProps): ReactNode {
  const { resumesLabel, coverLettersLabel } = useDocumentCounts();
  const [isWordTyped, setIsWordTyped] = useState(false);
  const message = (
    <>
      This removes <AppText style={styles.count}>{resumesLabel}</AppText>,{' '}
      <AppText style={styles.count}>{coverLettersLabel}</AppText>, photos, signatures and settings from this phone. It
      cannot be undone.
    </>
  );

  return (
    <ConfirmDialog
      title="Delete all data?"
      message={message}
      confirmLabel="Delete all"
      isConfirmDisabled={!isWordTyped}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <AppButton variant="text" label="Export a backup first" onPress={onExportBackup} style={styles.backupButton} />
      <ConfirmationField onMatchChange={setIsWordTyped} />
    </ConfirmDialog>
  );
}

/** Holds the text inside the dialog's portal, as `Overlay` requires. */
function ConfirmationField({ onMatchChange }: { onMatchChange: (isMatch: boolean) => void }): ReactNode {
  const [text, setText] = useState('');

  function handleChangeText(newText: string): void {
    setText(newText);
    onMatchChange(newText.trim().toUpperCase() === CONFIRMATION_WORD);
  }

  return (
    <TextField
      label={`Type ${CONFIRMATION_WORD} to confirm`}
      value={text}
      onChangeText={handleChangeText}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

const styles = StyleSheet.create({
  count: { fontFamily: TYPE_SCALE.labelLarge.fontFamily },
  backupButton: { marginTop: -SPACING.sm },
});

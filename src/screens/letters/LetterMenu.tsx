import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { buildCopyTitle } from '../../domain/buildCopyTitle';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { formatEditDate } from '../../domain/dates/formatEditDate';
import { getCreationContext } from '../../services/getCreationContext';
import { removeCoverLetter, saveCoverLetter, useCoverLetterStore } from '../../store/coverLetterStore';
import { showSnackbar } from '../../store/snackbarStore';

function duplicateLetter(letter: CoverLetter): void {
  const { createId, now } = getCreationContext();
  const existingTitles = useCoverLetterStore.getState().coverLetters.map(({ title }) => title);
  const title = buildCopyTitle(letter.title, existingTitles);
  saveCoverLetter({ ...letter, id: createId(), title, updatedAt: now.toISOString() });
  showSnackbar(`“${title}” added to your letters`);
}

interface LetterMenuProps {
  letter: CoverLetter;
  onClose: () => void;
}

export function LetterMenu({ letter, onClose }: LetterMenuProps): ReactNode {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        title={`Delete “${letter.title}”?`}
        message="The letter is removed from this phone. This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => removeCoverLetter(letter.id)}
        onClose={onClose}
      />
    );
  }

  return (
    <ActionSheet
      title={letter.title}
      subtitle={formatEditDate(letter.updatedAt, new Date())}
      actions={[
        { icon: 'pencil-outline', label: 'Edit', onPress: () => router.navigate(`/letter/${letter.id}`) },
        { icon: 'content-copy', label: 'Duplicate', onPress: () => duplicateLetter(letter) },
        {
          icon: 'trash-can-outline',
          label: 'Delete',
          isDestructive: true,
          keepsMenuOpen: true,
          onPress: () => setIsConfirmingDelete(true),
        },
      ]}
      onClose={onClose}
    />
  );
}

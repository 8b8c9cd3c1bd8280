import type { ReactNode } from 'react';
import { dismissSnackbar } from '../../store/snackbarStore';
import { AppButton } from '../controls/AppButton';
import { NoticeCard } from '../NoticeCard';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  function handleDiscard(): void {
    // Undoing a removal from the draft would repeat an item of the saved values.
    dismissSnackbar();
    onDiscard();
  }

  return (
    <NoticeCard
      tone="info"
      icon="history"
      title="Draft restored"
      text="You typed this earlier and have not saved it yet."
    >
      <AppButton variant="text" label="Discard draft" onPress={handleDiscard} />
    </NoticeCard>
  );
}

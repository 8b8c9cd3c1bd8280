import type { ReactNode } from 'react';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

export function DiscardDialog({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }): ReactNode {
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title="Discard changes?"
      message="Your changes have not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

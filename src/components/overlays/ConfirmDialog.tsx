import type { PropsWithChildren, ReactNode } from 'react';
import { playHaptic } from '../../services/playHaptic';
import type { IconName } from '../AppIcon';
import { AppButton } from '../controls/AppButton';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  /** States the consequence. */
  message: ReactNode;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a destructive action. */
export function ConfirmDialog({
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  function handleConfirm(): void {
    playHaptic('warning');
    dialogProps.onClose();
    onConfirm();
  }

  const actions = (
    <>
      <AppButton variant="text" label={cancelLabel} onPress={dialogProps.onClose} />
      <AppButton variant="destructive" label={confirmLabel} isDisabled={isConfirmDisabled} onPress={handleConfirm} />
    </>
  );
  return <AppDialog {...dialogProps} icon={icon} tone="error" actions={actions} />;
}

import type { ReactNode } from 'react';
import { DialogCard, type DialogCardProps } from './DialogCard';
import { Overlay } from './Overlay';

/** A dialog that is open while mounted. */
export function AppDialog({ onClose, ...cardProps }: DialogCardProps & { onClose: () => void }): ReactNode {
  return (
    <Overlay onClose={onClose}>
      <DialogCard {...cardProps} />
    </Overlay>
  );
}

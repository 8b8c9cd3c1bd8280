import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { SheetActions, type SheetAction } from './SheetActions';

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <SheetActions actions={actions} onClose={onClose} />
    </BottomSheet>
  );
}

import type { SheetAction } from '../overlays/SheetActions';

export type MoveHandler = (fromIndex: number, toIndex: number) => void;

/** Returns those of Move up and Move down that apply to the item at `index`: reordering without dragging. */
export function buildMoveActions(index: number, itemCount: number, onMove: MoveHandler): SheetAction[] {
  const moveUp: SheetAction = { icon: 'arrow-up', label: 'Move up', onPress: () => onMove(index, index - 1) };
  const moveDown: SheetAction = { icon: 'arrow-down', label: 'Move down', onPress: () => onMove(index, index + 1) };
  return [...(index > 0 ? [moveUp] : []), ...(index < itemCount - 1 ? [moveDown] : [])];
}

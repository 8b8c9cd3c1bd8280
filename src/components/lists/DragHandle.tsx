import { useState, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from '../AppIcon';
import { ActionSheet } from '../overlays/ActionSheet';
import { buildMoveActions, type MoveHandler } from './buildMoveActions';

interface DragHandleProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  onMove: MoveHandler;
}

/** Moves an item by a drag, by the menu that a tap opens, or by a screen reader action. */
export function DragHandle({ itemLabel, index, itemCount, onMove }: DragHandleProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const moveActions = buildMoveActions(index, itemCount, onMove);
  const positionText = `${index + 1} of ${itemCount}`;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
  }

  if (itemCount === 1) return null;
  return (
    <>
      <Sortable.Handle>
        <Sortable.Touchable
          accessible
          role="button"
          aria-label={`Reorder ${itemLabel}`}
          accessibilityValue={{ text: positionText }}
          accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          onTap={() => setIsMenuOpen(true)}
          style={styles.handle}
        >
          <AppIcon name="drag-horizontal-variant" size={20} color="outline" />
        </Sortable.Touchable>
      </Sortable.Handle>
      {isMenuOpen && (
        <ActionSheet
          title={itemLabel}
          subtitle={`Position ${positionText}`}
          actions={moveActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from '../AppIcon';
import { buildMoveActions, type MoveHandler } from './buildMoveActions';

interface DragHandleProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  onMove: MoveHandler;
}

export function DragHandle({ itemLabel, index, itemCount, onMove }: DragHandleProps): ReactNode {
  const moveActions = buildMoveActions(index, itemCount, onMove);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${itemLabel}`}
        accessibilityValue={{ text: `${index + 1} of ${itemCount}` }}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.handle}
      >
        <AppIcon name="drag-horizontal-variant" size={20} color="outline" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});

import { use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext, type SortableGridDragEndParams } from 'react-native-sortables';
import { playHaptic } from '../../services/playHaptic';
import { useThemeColors } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ScrollViewRefContext } from '../layout/ScreenScrollView';
import { OutlinedCard } from '../OutlinedCard';
import type { MoveHandler } from './buildMoveActions';
import { DragHandle } from './DragHandle';
import { RowDivider } from './RowDivider';

const ANIMATION_DURATION_MS = 200;
// A finger that is already moving when it lands on the handle must still start the drag.
const ACTIVATION_TOLERANCE = 48;

interface ReorderListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
  onMove: MoveHandler;
  /** When set, the items are rows of one card, divided at this inset. Otherwise they are spaced as separate cards. */
  dividerInset?: number;
}

/** A list reordered by drag handles. Put it in a `ScreenScrollView`, which it scrolls while dragging. */
export function ReorderList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onMove,
  dividerInset,
}: ReorderListProps<Item>): ReactNode {
  const scrollViewRef = use(ScrollViewRefContext);
  const isSingleCard = dividerInset !== undefined;

  function handleDragEnd({ fromIndex, toIndex }: SortableGridDragEndParams<Item>): void {
    playHaptic('impact');
    if (fromIndex !== toIndex) onMove(fromIndex, toIndex);
  }

  const list = (
    <Sortable.Grid
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <DraggableSurface dividerInset={index > 0 ? dividerInset : undefined}>
          {renderItem(
            item,
            <DragHandle itemLabel={getLabel(item)} index={index} itemCount={items.length} onMove={onMove} />,
          )}
        </DraggableSurface>
      )}
      rowGap={isSingleCard ? 0 : SPACING.md}
      scrollableRef={scrollViewRef}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      dragActivationFailOffset={ACTIVATION_TOLERANCE}
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={1}
      activationAnimationDuration={ANIMATION_DURATION_MS}
      dropAnimationDuration={ANIMATION_DURATION_MS}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => playHaptic('impact')}
      onDragEnd={handleDragEnd}
    />
  );
  return isSingleCard ? <OutlinedCard style={styles.card}>{list}</OutlinedCard> : list;
}

function DraggableSurface({ dividerInset, children }: PropsWithChildren<{ dividerInset?: number }>): ReactNode {
  const colors = useThemeColors();
  const { activationAnimationProgress } = useItemContext();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.value }));
  const colorStyle = { backgroundColor: colors.elevation.level1, boxShadow: `0 6px 16px ${colors.shadow}` };

  return (
    <View>
      {dividerInset !== undefined && (
        <View style={StyleSheet.absoluteFill}>
          <RowDivider inset={dividerInset} />
        </View>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.draggedBackground, colorStyle, opacityStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'visible' },
  draggedBackground: { borderRadius: RADIUS.card },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ExtendedFab } from '../controls/ExtendedFab';
import { Screen } from '../layout/Screen';
import { TitleRow } from '../TitleRow';

const INITIAL_CARD_COUNT = 4;
const FAB_COLLAPSE_OFFSET = 24;
const FAB_CLEARANCE = 88;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

interface DocumentListScreenProps<Item> {
  header: ReactNode;
  /** Shown above the list. */
  notice?: ReactNode;
  footer: ReactNode;
  emptyState: ReactNode;
  listTitle: string;
  items: Item[];
  renderCard: (item: Item, isVisible: boolean) => ReactElement;
  listFooter?: ReactElement;
  createLabel: string;
  onCreate: () => void;
}

/** The layout of the Resumes and Cover Letters tabs. */
export function DocumentListScreen<Item extends { id: string }>(props: DocumentListScreenProps<Item>): ReactNode {
  const { header, notice, footer, emptyState, listTitle, items, renderCard, listFooter, createLabel, onCreate } = props;
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewability, setViewability] = useState<{ viewableItems: ViewToken<Item>[] }>();
  const isEmpty = items.length === 0;
  // The empty state unmounts the list, whose replacement starts at the top without a scroll event.
  if (isEmpty && isScrolled) setIsScrolled(false);

  function isIndexVisible(index: number): boolean {
    return viewability?.viewableItems.some((token) => token.index === index) ?? index < INITIAL_CARD_COUNT;
  }

  return (
    <Screen
      isTab
      header={header}
      footer={footer}
      floatingButton={!isEmpty && <ExtendedFab label={createLabel} isExtended={!isScrolled} onPress={onCreate} />}
    >
      {isEmpty ? (
        emptyState
      ) : (
        <FlatList
          data={items}
          renderItem={({ item, index }) => renderCard(item, isIndexVisible(index))}
          ListHeaderComponent={
            <>
              {notice}
              <View style={styles.title}>
                <TitleRow title={listTitle} hint={`${items.length} on this phone`} />
              </View>
            </>
          }
          ListHeaderComponentStyle={styles.listHeader}
          ListFooterComponent={listFooter}
          initialNumToRender={INITIAL_CARD_COUNT}
          windowSize={5}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={setViewability}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > FAB_COLLAPSE_OFFSET)}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: FAB_CLEARANCE },
  listHeader: { gap: SPACING.md },
  title: { paddingHorizontal: SPACING.xs },
});

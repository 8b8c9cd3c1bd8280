import { compact, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppButton } from '../../../components/controls/AppButton';
import { FieldFooter } from '../../../components/forms/FieldFooter';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { formatCount } from '../../../domain/formatCount';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import { showSnackbar } from '../../../store/snackbarStore';
import { SPACING } from '../../../theme/tokens';
import type { ItemDescriber } from '../lists/describeItems';
import { useFormatContext } from '../lists/useFormatContext';
import type { ItemList } from '../shared/useItemList';

interface ItemPickerSheetProps<Item extends ListItem> {
  list: ItemList<Item>;
  sourceTitle: string;
  sourceItems: Item[];
  describeItem?: ItemDescriber<Item>;
  onClose: () => void;
}

/** Copies the selected `sourceItems` to the end of `list`. */
export function ItemPickerSheet<Item extends ListItem>({
  list,
  sourceTitle,
  sourceItems,
  describeItem,
  onClose,
}: ItemPickerSheetProps<Item>): ReactNode {
  const formatContext = useFormatContext();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedItems = sourceItems.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selectedItems.length === sourceItems.length;
  const excessCount = selectedItems.length - list.remainingCapacity;

  function handleCopy(): void {
    onClose();
    list.addItems(selectedItems.map((item) => ({ ...item, isHidden: false })));
    showSnackbar(`${formatCount(selectedItems.length, list.noun, list.pluralNoun)} copied`);
  }

  return (
    <BottomSheet
      title={`Copy from “${sourceTitle}”`}
      subtitle={`There is room for ${list.remainingCapacity} more`}
      onClose={onClose}
    >
      {sourceItems.map((item) => {
        const isSelected = selectedIds.includes(item.id);
        const details = describeItem?.(item, formatContext);
        return (
          <ListRow
            key={item.id}
            isInSheet
            role="checkbox"
            isChecked={isSelected}
            leading={
              isSelected ? (
                <AppIcon name="checkbox-marked" color="primary" />
              ) : (
                <AppIcon name="checkbox-blank-outline" />
              )
            }
            title={list.getLabel(item)}
            subtitle={compact([details?.subtitle, details?.period]).join(' · ')}
            onPress={() => setSelectedIds(xor(selectedIds, [item.id]))}
          />
        );
      })}
      <View style={styles.footer}>
        <FieldFooter
          errorMessage={
            excessCount > 0 ? `Deselect ${excessCount} to stay within ${list.maxCount} ${list.pluralNoun}` : undefined
          }
        />
        <EqualColumns>
          <AppButton
            variant="outlined"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setSelectedIds(isAllSelected ? [] : sourceItems.map(({ id }) => id))}
          />
          <AppButton
            label={selectedItems.length > 0 ? `Copy ${selectedItems.length}` : 'Copy'}
            isDisabled={selectedItems.length === 0 || excessCount > 0}
            onPress={handleCopy}
          />
        </EqualColumns>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.md },
});

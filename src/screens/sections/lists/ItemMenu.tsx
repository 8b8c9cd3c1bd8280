import type { ReactNode } from 'react';
import { buildMoveActions } from '../../../components/lists/buildMoveActions';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import type { SheetAction } from '../../../components/overlays/SheetActions';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import type { ItemList } from '../shared/useItemList';

interface ItemMenuProps<Item extends ListItem> {
  list: ItemList<Item>;
  item: Item;
  onEdit: (item: Item) => void;
  onClose: () => void;
}

export function ItemMenu<Item extends ListItem>({ list, item, onEdit, onClose }: ItemMenuProps<Item>): ReactNode {
  const index = list.items.findIndex(({ id }) => id === item.id);
  const actions: SheetAction[] = [
    { icon: 'pencil-outline', label: 'Edit', onPress: () => onEdit(item) },
    ...buildMoveActions(index, list.items.length, list.moveItem),
    {
      icon: item.isHidden ? 'eye-outline' : 'eye-off-outline',
      label: item.isHidden ? 'Show in PDF' : 'Hide from PDF',
      onPress: () => list.updateItem({ ...item, isHidden: !item.isHidden }),
    },
    { icon: 'trash-can-outline', label: 'Delete', isDestructive: true, onPress: () => list.deleteItem(item) },
  ];
  return <ActionSheet title={list.getLabel(item)} actions={actions} onClose={onClose} />;
}

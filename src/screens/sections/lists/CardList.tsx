import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AppButton } from '../../../components/controls/AppButton';
import { BottomActionBar } from '../../../components/layout/BottomActionBar';
import { Screen } from '../../../components/layout/Screen';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import type { ListSection } from '../../../domain/resume/listSections';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { dismissSnackbar } from '../../../store/snackbarStore';
import { getItemHref, NEW_ITEM_ID } from '../items/itemRoute';
import { LimitNotice } from '../shared/LimitNotice';
import { useItemList } from '../shared/useItemList';
import type { ItemDescriber } from './describeItems';
import { ItemCard } from './ItemCard';
import { ItemMenu } from './ItemMenu';
import { ListContent } from './ListContent';
import { ListEmptyState } from './ListEmptyState';
import { ListHeader } from './ListHeader';
import { useFormatContext } from './useFormatContext';

interface CardListProps<Item extends ListItem> {
  section: ListSection<Item>;
  describeItem: ItemDescriber<Item>;
}

/** The screen of a section whose items each have a form. */
export function CardList<Item extends ListItem>({ section, describeItem }: CardListProps<Item>): ReactNode {
  const resume = useCurrentResume();
  const list = useItemList(section);
  const formatContext = useFormatContext();
  const [menuItem, setMenuItem] = useState<Item | null>(null);

  function openForm(itemId: string): void {
    router.navigate(getItemHref(resume.id, section.id, itemId));
  }

  function handleAdd(): void {
    // Undoing a deletion while the form is open could fill the list, and Save would then exceed the limit.
    dismissSnackbar();
    openForm(NEW_ITEM_ID);
  }

  const header = <ListHeader list={list} describeItem={describeItem} />;
  const addButton = <AppButton icon="plus" label={`Add ${list.noun}`} onPress={handleAdd} />;
  if (list.items.length === 0) {
    return (
      <Screen header={header}>
        <ListEmptyState list={list} describeItem={describeItem} addButton={addButton} />
      </Screen>
    );
  }

  const limitNotice = (
    <LimitNotice itemCount={list.items.length} maxCount={list.maxCount} pluralNoun={list.pluralNoun} />
  );
  return (
    <Screen
      header={header}
      footer={<BottomActionBar>{list.remainingCapacity > 0 ? addButton : limitNotice}</BottomActionBar>}
    >
      <ListContent
        list={list}
        renderItem={(item, dragHandle) => (
          <ItemCard
            {...describeItem(item, formatContext)}
            title={list.getLabel(item)}
            isHidden={item.isHidden}
            dragHandle={dragHandle}
            onPress={() => openForm(item.id)}
            onOpenMenu={() => setMenuItem(item)}
          />
        )}
      />
      {menuItem && (
        <ItemMenu list={list} item={menuItem} onEdit={({ id }) => openForm(id)} onClose={() => setMenuItem(null)} />
      )}
    </Screen>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { navigateBack } from '../../../components/navigation/navigateBack';
import { planQuickAdd, type QuickAddPlan } from '../../../domain/forms/planQuickAdd';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { SPACING } from '../../../theme/tokens';
import { getItemDraftId, NEW_ITEM_ID } from '../items/itemRoute';
import { ListContent } from '../lists/ListContent';
import { ListHeader } from '../lists/ListHeader';
import type { ItemList } from '../shared/useItemList';
import { getPendingText, setPendingText } from './pendingText';
import { QuickAddField } from './QuickAddField';

interface QuickAddScreenProps<Item extends ListItem> extends PropsWithChildren {
  list: ItemList<Item>;
  placeholder: string;
  hint?: string;
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
}

/** The screen of a section whose items are added by name. `children` are its sheets and dialogs. */
export function QuickAddScreen<Item extends ListItem>({
  list,
  placeholder,
  hint,
  renderItem,
  children,
}: QuickAddScreenProps<Item>): ReactNode {
  const resume = useCurrentResume();
  const { section, items, remainingCapacity, addItems } = list;
  const draftId = getItemDraftId(resume.id, section.id, NEW_ITEM_ID);

  /** Adds the acceptable names in `text`. The others stay in the field. */
  function addNames(text: string): QuickAddPlan {
    const plan = planQuickAdd(text, items.map(section.getTitle), remainingCapacity);
    const newItems = plan.acceptedNames.map((name) => section.createItem(NEW_ITEM_ID, name));
    if (newItems.length > 0) addItems(newItems);
    setPendingText(draftId, plan.rejectedNames.join(', '));
    return plan;
  }

  function handleDone(): void {
    addNames(getPendingText(draftId));
    navigateBack();
  }

  return (
    <Screen header={<ListHeader list={list} onDone={handleDone} />}>
      <ListContent list={list} hint={hint} dividerInset={SPACING.lg} renderItem={renderItem}>
        <QuickAddField list={list} draftId={draftId} placeholder={placeholder} onSubmit={addNames} />
      </ListContent>
      {children}
    </Screen>
  );
}

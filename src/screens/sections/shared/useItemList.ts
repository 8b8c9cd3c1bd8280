import { upperFirst } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { MoveHandler } from '../../../components/lists/buildMoveActions';
import { SECTION_LABELS } from '../../../components/resume/sectionLabels';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import {
  getMaxItemCount,
  getRemainingCapacity,
  insertItems,
  removeItem,
  reorderItem,
  replaceItem,
} from '../../../domain/resume/listOperations';
import type { ListSection } from '../../../domain/resume/listSections';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { playHaptic } from '../../../services/playHaptic';
import { removeDraft } from '../../../store/draftStore';
import { updateResume } from '../../../store/resumeStore';
import { dismissSnackbar, showSnackbar } from '../../../store/snackbarStore';
import { getItemDraftId } from '../items/itemRoute';

export interface ItemList<Item extends ListItem> {
  section: ListSection<Item>;
  items: Item[];
  noun: string;
  pluralNoun: string;
  maxCount: number;
  remainingCapacity: number;
  /** The item's title. An imported item can lack one. */
  getLabel: (item: Item) => string;
  getOtherTitles: (item: Item) => string[];
  /** Appends copies of `newItems` with new IDs. */
  addItems: (newItems: Item[]) => void;
  updateItem: (item: Item) => void;
  moveItem: MoveHandler;
  /** Deletes at once and offers Undo. */
  deleteItem: (item: Item) => void;
}

/** The items of `section` in the current resume, and the actions that change them. */
export function useItemList<Item extends ListItem>(section: ListSection<Item>): ItemList<Item> {
  const resume = useCurrentResume();
  const items = section.getItems(resume);
  const [noun, pluralNoun = `${noun}s`] = SECTION_LABELS[section.topic].unit;

  function addItems(newItems: Item[]): void {
    const copies = newItems.map((item) => ({ ...item, id: randomUUID() }));
    // Undoing an earlier deletion could now exceed the limit or repeat a name.
    dismissSnackbar();
    updateResume(resume.id, (current) => insertItems(current, section, copies));
  }

  function deleteItem(item: Item): void {
    const index = items.findIndex(({ id }) => id === item.id);
    playHaptic('warning');
    updateResume(resume.id, (current) => removeItem(current, section, item.id));
    removeDraft(getItemDraftId(resume.id, section.id, item.id));
    showSnackbar(`${upperFirst(noun)} deleted`, {
      label: 'Undo',
      onPress: () => updateResume(resume.id, (current) => insertItems(current, section, [item], index)),
    });
  }

  return {
    section,
    items,
    noun,
    pluralNoun,
    maxCount: getMaxItemCount(section.id),
    remainingCapacity: getRemainingCapacity(resume, section),
    getLabel: (item) => section.getTitle(item) || `Untitled ${noun}`,
    getOtherTitles: (item) => items.filter(({ id }) => id !== item.id).map(section.getTitle),
    addItems,
    updateItem: (item) => updateResume(resume.id, (current) => replaceItem(current, section, item)),
    moveItem: (fromIndex, toIndex) =>
      updateResume(resume.id, (current) => reorderItem(current, section, fromIndex, toIndex)),
    deleteItem,
  };
}

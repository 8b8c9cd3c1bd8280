import { isEqual, omit } from 'es-toolkit';
import { MAX_COUNT } from '../limits';
import { moveItem } from '../moveItem';
import { isSameName } from '../text/isSameName';
import type { ListItem } from './itemSchemas';
import type { ListSection } from './listSections';
import type { Resume } from './resumeSchema';
import type { SectionId } from './sectionIds';

/** Sections in which a name appears at most once. */
const UNIQUE_NAME_SECTION_IDS: SectionId[] = ['skills', 'hobbies', 'languages'];

export function getMaxItemCount(sectionId: SectionId): number {
  return sectionId === 'skills' ? MAX_COUNT.skills : MAX_COUNT.listItems;
}

/** Returns how many items can still be added. An imported list can already be over its limit. */
export function getRemainingCapacity<Item extends ListItem>(resume: Resume, section: ListSection<Item>): number {
  return Math.max(0, getMaxItemCount(section.id) - section.getItems(resume).length);
}

/** Inserts `newItems` at `index`, which defaults to the end of the list. */
export function insertItems<Item extends ListItem>(
  resume: Resume,
  section: ListSection<Item>,
  newItems: Item[],
  index = Infinity,
): Resume {
  const items = section.getItems(resume);
  return section.setItems(resume, [...items.slice(0, index), ...newItems, ...items.slice(index)]);
}

/** Replaces the item that has the ID of `updatedItem`. */
export function replaceItem<Item extends ListItem>(
  resume: Resume,
  section: ListSection<Item>,
  updatedItem: Item,
): Resume {
  const items = section.getItems(resume).map((item) => (item.id === updatedItem.id ? updatedItem : item));
  return section.setItems(resume, items);
}

export function removeItem<Item extends ListItem>(resume: Resume, section: ListSection<Item>, itemId: string): Resume {
  const remainingItems = section.getItems(resume).filter(({ id }) => id !== itemId);
  return section.setItems(resume, remainingItems);
}

export function reorderItem<Item extends ListItem>(
  resume: Resume,
  section: ListSection<Item>,
  fromIndex: number,
  toIndex: number,
): Resume {
  return section.setItems(resume, moveItem(section.getItems(resume), fromIndex, toIndex));
}

function isDuplicateItem<Item extends ListItem>(section: ListSection<Item>, item: Item, otherItem: Item): boolean {
  if (!isSameName(section.getTitle(item), section.getTitle(otherItem))) return false;
  return (
    UNIQUE_NAME_SECTION_IDS.includes(section.id) ||
    isEqual(omit(item, ['id', 'isHidden']), omit(otherItem, ['id', 'isHidden']))
  );
}

/** Returns the items of `sourceResume` that fit `section` and that `resume` does not have yet. */
export function listCopyableItems<Item extends ListItem>(
  resume: Resume,
  section: ListSection<Item>,
  sourceResume: Resume,
): Item[] {
  const items = section.getItems(resume);
  return section
    .getTopicItems(sourceResume)
    .filter((sourceItem) => !items.some((item) => isDuplicateItem(section, item, sourceItem)));
}

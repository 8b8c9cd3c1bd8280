import type { ListItem } from '../../../domain/resume/itemSchemas';
import { isEmptyValue } from '../jsonValues';

export type ItemFields<Item extends ListItem> = Omit<Item, keyof ListItem>;

/** Creates a visible item from each element of `itemFields` that has any content. */
export function createItems<Fields extends object>(
  itemFields: Fields[],
  createId: () => string,
): (Fields & ListItem)[] {
  return itemFields
    .filter((fields) => Object.values(fields).some((value) => value !== false && !isEmptyValue(value)))
    .map((fields) => ({ id: createId(), isHidden: false, ...fields }));
}

import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { TextPromptDialog } from '../../../components/overlays/TextPromptDialog';
import { createUniqueNameSchema } from '../../../domain/forms/createUniqueNameSchema';
import { MAX_LENGTH } from '../../../domain/limits';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import type { ItemList } from '../shared/useItemList';

interface RenameItemDialogProps<Item extends ListItem> {
  list: ItemList<Item>;
  item: Item;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RenameItemDialog<Item extends ListItem>({
  list,
  item,
  ...dialogProps
}: RenameItemDialogProps<Item>): ReactNode {
  return (
    <TextPromptDialog
      {...dialogProps}
      title={`Rename ${list.noun}`}
      label={upperFirst(list.noun)}
      initialText={list.section.getTitle(item)}
      characterLimit={MAX_LENGTH.singleLine}
      schema={createUniqueNameSchema(list.getOtherTitles(item))}
    />
  );
}

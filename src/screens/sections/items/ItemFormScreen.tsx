import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import type { ListSection } from '../../../domain/resume/listSections';
import type { Resume } from '../../../domain/resume/resumeSchema';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { LiveExcerpt } from '../shared/LiveExcerpt';
import { SectionTip } from '../shared/SectionTip';
import { useItemList } from '../shared/useItemList';
import { getItemDraftId, NEW_ITEM_ID } from './itemRoute';

export interface ItemFormProps<Item extends ListItem> {
  section: ListSection<Item>;
  /** The saved item, or a blank one with the ID `NEW_ITEM_ID`. */
  item: Item;
}

interface ItemFormScreenProps<Item extends ListItem, Values extends FieldValues, Output>
  extends ItemFormProps<Item>, PropsWithChildren {
  form: SchemaForm<Values, Output>;
  /** Converts the values whose shape differs from the stored one, for the excerpt. */
  getExcerptFields?: (values: Values) => NoInfer<Partial<Item>>;
  /** Replaces the section's tip. */
  tip?: ReactNode;
}

/** The frame of every form that adds or edits one item of a list. */
export function ItemFormScreen<Item extends ListItem, Values extends FieldValues, Output extends Partial<Item>>({
  section,
  item,
  form,
  getExcerptFields,
  tip,
  children,
}: ItemFormScreenProps<Item, Values, Output>): ReactNode {
  const resume = useCurrentResume();
  const { noun, addItems, updateItem } = useItemList(section);
  const isNew = item.id === NEW_ITEM_ID;

  function handleSave(fields: Output): void {
    if (isNew) addItems([{ ...item, ...fields }]);
    else updateItem({ ...item, ...fields });
  }

  function buildExcerptResume(values: Values): Resume {
    return section.setItems(resume, [{ ...item, ...values, ...getExcerptFields?.(values) }]);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={`${isNew ? 'Add' : 'Edit'} ${noun}`}
        form={form}
        draftId={getItemDraftId(resume.id, section.id, item.id)}
        onSave={handleSave}
      >
        {children}
        <LiveExcerpt form={form} sectionId={section.id} buildResume={buildExcerptResume} />
        {tip ?? <SectionTip topic={section.topic} />}
      </FormScreen>
    </FormProvider>
  );
}

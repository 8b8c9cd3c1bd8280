import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { FormOf } from '../../../components/forms/useSchemaForm';
import { useUndoSnackbar } from '../../../components/forms/useUndoSnackbar';
import type { personalFormSchema } from '../../../domain/forms/personalForms';
import { MAX_COUNT } from '../../../domain/limits';
import { dismissSnackbar } from '../../../store/snackbarStore';
import { FieldActionRow } from '../fields/FieldActionRow';
import { FormCardButton } from '../fields/FormCardButton';
import { WebAddressField } from '../fields/WebAddressField';
import { LimitNotice } from '../shared/LimitNotice';

const LINK_EXAMPLES = ['linkedin.com/in/alex', 'github.com/alex'];

export function LinkFields({ form }: { form: FormOf<typeof personalFormSchema> }): ReactNode {
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name: 'links' });
  const offerUndo = useUndoSnackbar();
  // Save focuses errors in registration order. This keeps links that are added later ahead of the fields below.
  form.register('links');

  function addLink(): void {
    // Undoing an earlier removal could now exceed the limit.
    dismissSnackbar();
    append({ url: '' });
  }

  function removeLink(index: number): void {
    const url = form.getValues(`links.${index}.url`);
    remove(index);
    if (url) offerUndo('Link removed', () => insert(index, { url }, { shouldFocus: false }));
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <FieldActionRow key={id} icon="close" label={`Remove link ${index + 1}`} onPress={() => removeLink(index)}>
          <WebAddressField
            form={form}
            name={`links.${index}.url`}
            nextName={index + 1 < fields.length ? `links.${index + 1}.url` : 'address'}
            label={`Link ${index + 1}`}
            placeholder={`e.g. ${LINK_EXAMPLES[index] ?? 'example.com/portfolio'}`}
          />
        </FieldActionRow>
      ))}
      {fields.length < MAX_COUNT.links ? (
        <FormCardButton icon="plus" label="Add link" onPress={addLink} />
      ) : (
        <LimitNotice itemCount={fields.length} maxCount={MAX_COUNT.links} pluralNoun="links" />
      )}
    </>
  );
}

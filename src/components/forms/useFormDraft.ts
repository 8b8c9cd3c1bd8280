import { cloneDeep, isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getDraft, removeDraft, saveDraft, type DraftId } from '../../store/draftStore';
import type { SchemaForm } from './useSchemaForm';

export interface FormDraft {
  isRestored: boolean;
  /** Returns the form to its default values, which are the saved ones. */
  discardDraft: () => void;
  /** Removes the draft and stops recording, once the form is saved or abandoned. */
  closeDraft: () => void;
}

/** Records unsaved values of `form`, and restores them when the app was terminated with the form open. */
export function useFormDraft<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  { ownerId, formName }: DraftId,
): FormDraft {
  const { getValues, reset, subscribe } = form;
  const [isRestored, setIsRestored] = useState(() => getDraft({ ownerId, formName }) !== undefined);
  const isClosedRef = useRef(false);

  useEffect(() => {
    const draftId = { ownerId, formName };
    const draftValues = getDraft(draftId);
    if (draftValues) reset({ ...getValues(), ...draftValues }, { keepDefaultValues: true });

    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        if (isClosedRef.current) return;
        // The form mutates `values` in place, so the draft needs a copy.
        if (isEqual(values, defaultValues)) removeDraft(draftId);
        else saveDraft(draftId, cloneDeep(values));
      },
    });
  }, [ownerId, formName, getValues, reset, subscribe]);

  function discardDraft(): void {
    reset();
    removeDraft({ ownerId, formName });
    setIsRestored(false);
  }

  function closeDraft(): void {
    isClosedRef.current = true;
    removeDraft({ ownerId, formName });
  }

  return { isRestored, discardDraft, closeDraft };
}

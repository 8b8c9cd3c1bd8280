import { useLocalSearchParams } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import type { DraftId } from '../../store/draftStore';
import { AppHeader } from '../layout/AppHeader';
import { HeaderButton } from '../layout/HeaderButton';
import { Screen } from '../layout/Screen';
import { navigateBack } from '../navigation/navigateBack';
import { DiscardGuard } from './DiscardGuard';
import { FormScrollView } from './FormScrollView';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { useFormDraft } from './useFormDraft';
import type { SchemaForm } from './useSchemaForm';
import { useSingleSubmit } from './useSingleSubmit';

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: SchemaForm<Values, Output>;
  draftId: DraftId;
  /** Called once with valid values. The screen then closes. */
  onSave: (output: Output) => void;
  /** Shown in the header, before Save. */
  headerAction?: ReactNode;
  footer?: ReactNode;
  keyboardToolbarHeight?: number;
}

/** A form with Save in its header, a stored draft and a discard question. `?focus=` names its initial field. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  draftId,
  onSave,
  headerAction,
  footer,
  keyboardToolbarHeight,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { focus: initialFieldName } = useLocalSearchParams<{ focus?: FieldPath<Values> }>();
  const { isDirty } = useFormState({ control: form.control });
  const { isRestored, discardDraft, closeDraft } = useFormDraft(form, draftId);
  const { setFocus } = form;

  const { isSubmitted, handleSubmit } = useSingleSubmit(form, (output) => {
    onSave(output);
    closeDraft();
    navigateBack();
  });

  useEffect(() => {
    if (!initialFieldName) return;
    // Restoring a draft unregisters the fields until their next render.
    const timeoutId = setTimeout(() => setFocus(initialFieldName));
    return () => clearTimeout(timeoutId);
  }, [initialFieldName, setFocus]);

  const header = (
    <AppHeader leading="close" title={title}>
      {headerAction}
      <HeaderButton label="Save" onPress={handleSubmit} />
    </AppHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormScrollView keyboardToolbarHeight={keyboardToolbarHeight}>
        {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
        {children}
      </FormScrollView>
      <DiscardGuard hasChanges={isDirty && !isSubmitted} onDiscard={closeDraft} />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormCard } from '../../components/forms/FormCard';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { setFieldValue } from '../../components/forms/setFieldValue';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { letterFormSchema, type LetterFormValues } from '../../domain/coverLetter/letterFormSchema';
import type { LetterStarter } from '../../domain/coverLetter/letterStarters';
import { MAX_LENGTH } from '../../domain/limits';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { getCreationContext } from '../../services/getCreationContext';
import { playHaptic } from '../../services/playHaptic';
import { saveCoverLetter, useCoverLetterStore } from '../../store/coverLetterStore';
import { LetterBodyField } from './LetterBodyField';
import { ADDRESSEE_FIELD_PROPS, COMPANY_FIELD_PROPS } from './letterFieldProps';
import { PlaceholderToolbar } from './PlaceholderToolbar';
import { useCursorInsertion } from './useCursorInsertion';

const NEW_LETTER_ID = 'new';
const EMPTY_VALUES: LetterFormValues = { title: '', addressee: '', company: '', body: '' };

export function LetterEditorScreen(): ReactNode {
  const { letterId } = useLocalSearchParams<{ letterId: string }>();
  const letter = useCoverLetterStore(({ coverLetters }) => coverLetters.find(({ id }) => id === letterId));
  if (!letter && letterId !== NEW_LETTER_ID) {
    return <NotFoundScreen title="Cover letter not found" text="It may have been deleted from this phone." />;
  }
  return <LetterForm key={letterId} letter={letter} />;
}

function LetterForm({ letter }: { letter: CoverLetter | undefined }): ReactNode {
  const { title, addressee, company, body } = letter ?? EMPTY_VALUES;
  const form = useSchemaForm(letterFormSchema, { title, addressee, company, body });
  const { selectionProps, insertAtCursor, resetSelection } = useCursorInsertion();
  const [toolbarSize, handleToolbarLayout] = useLayoutSize();

  function handleInsert(placeholder: string): void {
    playHaptic('selection');
    setFieldValue(form, 'body', insertAtCursor(form.getValues('body'), placeholder));
  }

  function handleSelectStarter(starter: LetterStarter): void {
    playHaptic('selection');
    resetSelection();
    setFieldValue(form, 'body', starter.body);
    if (form.getValues('title').trim() === '') setFieldValue(form, 'title', `${starter.title} letter`);
  }

  function handleSave(values: LetterFormValues): void {
    const { createId, now } = getCreationContext();
    saveCoverLetter({ ...values, id: letter?.id ?? createId(), updatedAt: now.toISOString() });
    if (!letter) playHaptic('success');
  }

  return (
    <FormScreen
      title="Cover letter"
      form={form}
      draftId={{ ownerId: letter?.id ?? NEW_LETTER_ID, formName: 'letter' }}
      onSave={handleSave}
      footer={<PlaceholderToolbar onInsert={handleInsert} onLayout={handleToolbarLayout} />}
      keyboardToolbarHeight={toolbarSize.height}
    >
      <FormCard>
        <FormTextField
          isRequired
          form={form}
          name="title"
          nextName="addressee"
          label="Title"
          placeholder="e.g. Sales roles"
          characterLimit={MAX_LENGTH.title}
        />
        <EqualColumns>
          <FormTextField {...ADDRESSEE_FIELD_PROPS} form={form} nextName="company" />
          <FormTextField {...COMPANY_FIELD_PROPS} form={form} nextName="body" />
        </EqualColumns>
      </FormCard>
      <LetterBodyField form={form} selectionProps={selectionProps} onSelectStarter={handleSelectStarter} />
    </FormScreen>
  );
}

import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { setFieldValue } from '../../components/forms/setFieldValue';
import { type FormDraft, useFormDraft } from '../../components/forms/useFormDraft';
import { type FormOf, useSchemaForm } from '../../components/forms/useSchemaForm';
import { useUndoSnackbar } from '../../components/forms/useUndoSnackbar';
import type { Resume } from '../../domain/resume/resumeSchema';
import { jobAdFormSchema } from '../../domain/review/jobAdFormSchema';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { playHaptic } from '../../services/playHaptic';
import { updateResume } from '../../store/resumeStore';
import { dismissSnackbar, showSnackbar } from '../../store/snackbarStore';

export interface JobAdEditor {
  form: FormOf<typeof jobAdFormSchema>;
  draft: FormDraft;
  isEditing: boolean;
  hasChanges: boolean;
  startEditing: () => void;
  pasteAd: () => void;
  clearAd: () => void;
  submitAd: () => void;
}

/** The state and actions of the form that edits the job ad stored with `resume`. */
export function useJobAdEditor({ id: resumeId, jobDescription: storedText }: Resume): JobAdEditor {
  const form = useSchemaForm(jobAdFormSchema, { jobDescription: storedText });
  const { isDirty } = useFormState({ control: form.control });
  const draft = useFormDraft(form, { ownerId: resumeId, formName: 'jobAd' });
  const [isEditing, setIsEditing] = useState(storedText === '' || draft.isRestored);
  const showUndoSnackbar = useUndoSnackbar();
  const { runTask } = useExclusiveTask(() => 'Could not read the clipboard. Paste into the field instead.');

  function setFieldText(text: string): void {
    setFieldValue(form, 'jobDescription', text);
  }

  function storeText(text: string): void {
    updateResume(resumeId, (resume) => {
      resume.jobDescription = text;
    });
    form.reset({ jobDescription: text });
    draft.discardDraft();
  }

  function offerUndo(message: string): void {
    const fieldText = form.getValues('jobDescription');
    if (!fieldText) return;
    showUndoSnackbar(message, () => {
      storeText(storedText);
      setFieldText(fieldText);
    });
  }

  async function pasteClipboardText(): Promise<void> {
    const text = await getStringAsync();
    if (!text.trim()) return showSnackbar('Nothing to paste. Copy the job ad first.');
    offerUndo('Job ad replaced');
    setFieldText(text);
  }

  function clearAd(): void {
    offerUndo('Job ad cleared');
    storeText('');
  }

  function showResult({ jobDescription }: { jobDescription: string }): void {
    Keyboard.dismiss();
    dismissSnackbar();
    storeText(jobDescription);
    setIsEditing(false);
  }

  return {
    form,
    draft,
    isEditing,
    hasChanges: isDirty,
    startEditing: () => setIsEditing(true),
    pasteAd: () => runTask(pasteClipboardText),
    clearAd,
    submitAd: form.handleSubmit(showResult, () => playHaptic('error')),
  };
}

import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { FormOf } from '../../../../components/forms/useSchemaForm';
import type { ExperienceFormSchema } from '../../../../domain/forms/experienceForm';
import { MAX_LENGTH } from '../../../../domain/limits';
import { FormCardButton } from '../../fields/FormCardButton';
import { ParagraphField } from '../../fields/ParagraphField';

/** A button until the job has a summary or the user asks for one. */
export function ExperienceSummaryField({ form }: { form: FormOf<ExperienceFormSchema> }): ReactNode {
  const hasSummary = useWatch({ control: form.control, name: 'summary', compute: (summary) => summary !== '' });
  const [isEditing, setIsEditing] = useState(false);
  // Save focuses errors in registration order, so the field registers before it is shown.
  form.register('summary');

  if (!hasSummary && !isEditing)
    return <FormCardButton icon="plus" label="Add summary" onPress={() => setIsEditing(true)} />;
  return (
    <ParagraphField
      form={form}
      name="summary"
      label="Summary"
      placeholder="e.g. Ran the flagship store with a team of 14."
      helperText="Printed above the bullets"
      characterLimit={MAX_LENGTH.detail}
      minLineCount={2}
      autoFocus={isEditing}
      onFocus={() => setIsEditing(true)}
    />
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormCard } from '../../../components/forms/FormCard';
import { setFieldValue } from '../../../components/forms/setFieldValue';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { objectiveFormSchema } from '../../../domain/forms/personalForms';
import { MAX_LENGTH } from '../../../domain/limits';
import { OBJECTIVE_STARTERS } from '../../../domain/resume/starterTexts';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { ParagraphField } from '../fields/ParagraphField';
import { PersonalFormScreen } from './PersonalFormScreen';
import { StarterTextChips } from './StarterTextChips';

export function ObjectiveScreen(): ReactNode {
  const { objective } = useCurrentResume().personal;
  const form = useSchemaForm(objectiveFormSchema, { objective });
  const hasBrackets = useWatch({ control: form.control, name: 'objective', compute: (text) => text.includes('[') });

  return (
    <PersonalFormScreen sectionId="objective" form={form}>
      <FormCard>
        <ParagraphField
          form={form}
          name="objective"
          label="Objective"
          placeholder="e.g. Store manager with six years in fashion retail, looking to lead a regional team."
          helperText={hasBrackets ? 'Replace the parts in [brackets]' : undefined}
          characterLimit={MAX_LENGTH.objective}
          minLineCount={5}
        />
        <StarterTextChips
          starters={OBJECTIVE_STARTERS}
          getText={() => form.getValues('objective')}
          setText={(text) => setFieldValue(form, 'objective', text)}
        />
      </FormCard>
    </PersonalFormScreen>
  );
}

import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { headlineFormSchema } from '../../../domain/forms/personalForms';
import { MAX_LENGTH } from '../../../domain/limits';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { LineField } from '../fields/LineField';
import { PersonalFormScreen } from './PersonalFormScreen';

export function HeadlineScreen(): ReactNode {
  const { headline } = useCurrentResume().personal;
  const form = useSchemaForm(headlineFormSchema, { headline });

  return (
    <PersonalFormScreen sectionId="headline" form={form}>
      <FormCard>
        <LineField
          form={form}
          name="headline"
          label="Headline"
          placeholder="e.g. Registered Nurse, Critical Care"
          helperText="Printed under your name"
          characterLimit={MAX_LENGTH.headline}
          autoFocus={headline === ''}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </FormCard>
    </PersonalFormScreen>
  );
}

import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { setFieldValue } from '../../../components/forms/setFieldValue';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { declarationFormSchema } from '../../../domain/forms/personalForms';
import { DECLARATION_STARTERS } from '../../../domain/resume/starterTexts';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { DateField } from '../fields/DateField';
import { LineField } from '../fields/LineField';
import { ParagraphField } from '../fields/ParagraphField';
import { PersonalFormScreen } from './PersonalFormScreen';
import { StarterTextChips } from './StarterTextChips';

export function DeclarationScreen(): ReactNode {
  const { declaration, declarationPlace, declarationDate } = useCurrentResume().personal;
  const form = useSchemaForm(declarationFormSchema, {
    declaration,
    declarationPlace: declarationPlace ?? '',
    declarationDate,
  });

  return (
    <PersonalFormScreen sectionId="declaration" form={form}>
      <FormCard>
        <ParagraphField
          form={form}
          name="declaration"
          label="Declaration"
          placeholder="e.g. The details in this resume are true and complete."
        />
        <StarterTextChips
          starters={DECLARATION_STARTERS}
          getText={() => form.getValues('declaration')}
          setText={(text) => setFieldValue(form, 'declaration', text)}
        />
        <LineField
          form={form}
          name="declarationPlace"
          label="Place"
          placeholder="e.g. Pune"
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          returnKeyType="done"
        />
        <DateField form={form} name="declarationDate" label="Date signed" defaultDate={new Date()} />
      </FormCard>
    </PersonalFormScreen>
  );
}

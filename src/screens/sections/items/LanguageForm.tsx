import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm, type FormOf } from '../../../components/forms/useSchemaForm';
import { LabeledGroup } from '../../../components/LabeledGroup';
import { RadioRows, type RadioOption } from '../../../components/lists/RadioRows';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { createLanguageFormSchema, type LanguageFormSchema } from '../../../domain/forms/itemForms';
import type { Language, Proficiency } from '../../../domain/resume/itemSchemas';
import { LineField } from '../fields/LineField';
import { useItemList } from '../shared/useItemList';
import { ItemFormScreen, type ItemFormProps } from './ItemFormScreen';

const PROFICIENCY_OPTIONS: RadioOption<Proficiency>[] = [
  { value: 'basic', label: 'Basic', description: 'Simple phrases and everyday words' },
  { value: 'conversational', label: 'Conversational', description: 'Comfortable in most conversations' },
  { value: 'fluent', label: 'Fluent', description: 'Can work and write in it' },
  { value: 'native', label: 'Native', description: 'Your first language' },
];

export function LanguageForm({ section, item }: ItemFormProps<Language>): ReactNode {
  const { name, proficiency } = item;
  const { getOtherTitles } = useItemList(section);
  // Read once: after Save, the new language would be a duplicate of itself while the screen closes.
  const [otherNames] = useState(() => getOtherTitles(item));
  const form = useSchemaForm(createLanguageFormSchema(otherNames), { name, proficiency });

  return (
    <ItemFormScreen section={section} item={item} form={form}>
      <FormCard>
        <LineField
          form={form}
          name="name"
          label="Language"
          placeholder="e.g. Spanish"
          isRequired
          autoFocus={name === ''}
          returnKeyType="done"
        />
      </FormCard>
      <ProficiencyField form={form} />
    </ItemFormScreen>
  );
}

function ProficiencyField({ form }: { form: FormOf<LanguageFormSchema> }): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: 'proficiency' }).field;

  return (
    <LabeledGroup label="Your level">
      <OutlinedCard role="radiogroup" aria-label="Your level">
        <RadioRows options={PROFICIENCY_OPTIONS} value={value} onChange={onChange} />
      </OutlinedCard>
    </LabeledGroup>
  );
}

import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { createAchievementFormSchema } from '../../../domain/forms/itemForms';
import { MAX_LENGTH } from '../../../domain/limits';
import type { Achievement } from '../../../domain/resume/itemSchemas';
import { LineField } from '../fields/LineField';
import { ItemFormScreen, type ItemFormProps } from './ItemFormScreen';

export function AchievementForm({ section, item }: ItemFormProps<Achievement>): ReactNode {
  const form = useSchemaForm(createAchievementFormSchema(item.year), { text: item.text, year: item.year ?? '' });

  return (
    <ItemFormScreen section={section} item={item} form={form}>
      <FormCard>
        <LineField
          form={form}
          name="text"
          nextName="year"
          label="Achievement"
          placeholder="e.g. Employee of the Year, out of 120 staff"
          isRequired
          autoFocus={item.text === ''}
          autoCapitalize="sentences"
          multiline
          minLineCount={2}
          characterLimit={MAX_LENGTH.detail}
        />
        <LineField
          form={form}
          name="year"
          label="Year"
          placeholder="e.g. 2024"
          keyboardType="number-pad"
          returnKeyType="done"
        />
      </FormCard>
    </ItemFormScreen>
  );
}

import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { educationFormSchema } from '../../../domain/forms/itemForms';
import type { Education } from '../../../domain/resume/itemSchemas';
import { LineField } from '../fields/LineField';
import { PeriodFields } from '../period/PeriodFields';
import { ItemFormScreen, type ItemFormProps } from './ItemFormScreen';

export function EducationForm({ section, item }: ItemFormProps<Education>): ReactNode {
  const { id, isHidden, ...fields } = item;
  const form = useSchemaForm(educationFormSchema, { ...fields, grade: item.grade ?? '' });

  return (
    <ItemFormScreen section={section} item={item} form={form}>
      <FormCard>
        <LineField
          form={form}
          name="degree"
          nextName="institution"
          label="Degree or course"
          placeholder="e.g. BSc Nursing"
          isRequired
          autoFocus={item.degree === ''}
        />
        <LineField
          form={form}
          name="institution"
          nextName="grade"
          label="School"
          placeholder="e.g. Lakeside University"
          isRequired
          textContentType="organizationName"
        />
        <LineField
          form={form}
          name="grade"
          label="Grade"
          placeholder="e.g. GPA 3.8 or First class"
          autoCapitalize="sentences"
          returnKeyType="done"
        />
        <PeriodFields currentLabel="I currently study here" />
      </FormCard>
    </ItemFormScreen>
  );
}

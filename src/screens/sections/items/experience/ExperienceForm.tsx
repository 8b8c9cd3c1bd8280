import type { ReactNode } from 'react';
import { FormCard } from '../../../../components/forms/FormCard';
import { useSchemaForm } from '../../../../components/forms/useSchemaForm';
import { NoticeCard } from '../../../../components/NoticeCard';
import { createExperienceFormSchema, getExperienceFormValues } from '../../../../domain/forms/experienceForm';
import type { Experience } from '../../../../domain/resume/itemSchemas';
import { LineField } from '../../fields/LineField';
import { PeriodFields } from '../../period/PeriodFields';
import { ItemFormScreen, type ItemFormProps } from '../ItemFormScreen';
import { BulletsCard } from './BulletsCard';
import { ExperienceSummaryField } from './ExperienceSummaryField';

export function ExperienceForm({ section, item }: ItemFormProps<Experience>): ReactNode {
  const form = useSchemaForm(createExperienceFormSchema(item.details.length), getExperienceFormValues(item));

  return (
    <ItemFormScreen
      section={section}
      item={item}
      form={form}
      getExcerptFields={({ details }) => ({ details: details.map(({ text }) => text) })}
      tip={
        <NoticeCard
          tone="tip"
          title="Show results, not duties"
          text="Start with a verb and add a number. Paste a list, and each line becomes a bullet."
        />
      }
    >
      <FormCard>
        <LineField
          form={form}
          name="role"
          nextName="company"
          label="Role"
          placeholder="e.g. Store Manager"
          isRequired
          autoFocus={item.role === ''}
          textContentType="jobTitle"
        />
        <LineField
          form={form}
          name="company"
          nextName="location"
          label="Company"
          placeholder="e.g. Northside Outfitters"
          isRequired
          textContentType="organizationName"
        />
        <LineField
          form={form}
          name="location"
          label="Location"
          placeholder="e.g. Denver or Remote"
          textContentType="addressCity"
          returnKeyType="done"
        />
        <PeriodFields currentLabel="I currently work here" isStartRequired />
        <ExperienceSummaryField form={form} />
      </FormCard>
      <BulletsCard form={form} />
    </ItemFormScreen>
  );
}

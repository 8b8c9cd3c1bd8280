import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { customEntryFormSchema } from '../../../domain/forms/itemForms';
import type { CustomEntry, CustomSectionPreset } from '../../../domain/resume/itemSchemas';
import { LineField } from '../fields/LineField';
import { ParagraphField } from '../fields/ParagraphField';
import { WebAddressField } from '../fields/WebAddressField';
import { MonthField } from '../period/MonthField';
import { PeriodFields } from '../period/PeriodFields';
import { ENTRY_LABELS_BY_PRESET } from './entryLabels';
import { ItemFormScreen, type ItemFormProps } from './ItemFormScreen';

interface CustomEntryFormProps extends ItemFormProps<CustomEntry> {
  preset: CustomSectionPreset;
}

export function CustomEntryForm({ section, item, preset }: CustomEntryFormProps): ReactNode {
  const { id, isHidden, ...fields } = item;
  const form = useSchemaForm(customEntryFormSchema, {
    ...fields,
    subtitle: item.subtitle ?? '',
    link: item.link ?? '',
  });
  const { dateFields, startLabel, endLabel, currentLabel = 'Ongoing', ...labels } = ENTRY_LABELS_BY_PRESET[preset];
  // An imported entry can have dates that its preset does not ask for, and they must stay editable.
  const hasPeriod = dateFields === 'period' || item.endMonth !== null || item.current;
  const hasSingleDate = !hasPeriod && (dateFields === 'start' || item.startMonth !== null);

  return (
    <ItemFormScreen section={section} item={item} form={form}>
      <FormCard>
        <LineField
          form={form}
          name="title"
          nextName="subtitle"
          {...labels.title}
          isRequired
          autoFocus={item.title === ''}
        />
        <LineField form={form} name="subtitle" {...labels.subtitle} returnKeyType="done" />
        {hasPeriod && <PeriodFields startLabel={startLabel} endLabel={endLabel} currentLabel={currentLabel} />}
        {hasSingleDate && <MonthField name="startMonth" label={startLabel} />}
      </FormCard>
      <FormCard title="More details" hint="Optional">
        <ParagraphField form={form} name="description" {...labels.description} minLineCount={2} />
        <WebAddressField form={form} name="link" {...labels.link} returnKeyType="done" />
      </FormCard>
    </ItemFormScreen>
  );
}

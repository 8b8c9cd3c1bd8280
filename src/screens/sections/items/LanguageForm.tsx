import { upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AppIcon } from '../../../components/AppIcon';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm, type FormOf } from '../../../components/forms/useSchemaForm';
import { LabeledGroup } from '../../../components/LabeledGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { createLanguageFormSchema, type LanguageFormSchema } from '../../../domain/forms/itemForms';
import type { Language, Proficiency } from '../../../domain/resume/itemSchemas';
import { playHaptic } from '../../../services/playHaptic';
import { LineField } from '../fields/LineField';
import { useItemList } from '../shared/useItemList';
import { ItemFormScreen, type ItemFormProps } from './ItemFormScreen';

const PROFICIENCY_OPTIONS: { proficiency: Proficiency; description: string }[] = [
  { proficiency: 'basic', description: 'Simple phrases and everyday words' },
  { proficiency: 'conversational', description: 'Comfortable in most conversations' },
  { proficiency: 'fluent', description: 'Can work and write in it' },
  { proficiency: 'native', description: 'Your first language' },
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

  function handleSelect(proficiency: Proficiency): void {
    playHaptic('selection');
    onChange(proficiency);
  }

  return (
    <LabeledGroup label="Your level">
      <OutlinedCard role="radiogroup" aria-label="Your level">
        {PROFICIENCY_OPTIONS.map(({ proficiency, description }) => (
          <ListRow
            key={proficiency}
            role="radio"
            isChecked={proficiency === value}
            leading={
              proficiency === value ? (
                <AppIcon name="radiobox-marked" color="primary" />
              ) : (
                <AppIcon name="radiobox-blank" />
              )
            }
            title={upperFirst(proficiency)}
            subtitle={description}
            onPress={() => handleSelect(proficiency)}
          />
        ))}
      </OutlinedCard>
    </LabeledGroup>
  );
}

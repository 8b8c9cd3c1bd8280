import { useState, type ReactNode } from 'react';
import { FormCard } from '../../../../components/forms/FormCard';
import type { FormOf } from '../../../../components/forms/useSchemaForm';
import { buildMoveActions } from '../../../../components/lists/buildMoveActions';
import { ActionSheet } from '../../../../components/overlays/ActionSheet';
import { normalizeBullet, type ExperienceFormSchema } from '../../../../domain/forms/experienceForm';
import { MAX_COUNT, MAX_LENGTH } from '../../../../domain/limits';
import { FieldActionRow } from '../../fields/FieldActionRow';
import { FormCardButton } from '../../fields/FormCardButton';
import { ParagraphField } from '../../fields/ParagraphField';
import { LimitNotice } from '../../shared/LimitNotice';
import { useBulletList } from './useBulletList';

const BULLET_EXAMPLES = [
  'Raised repeat sales by 18% in one year',
  'Trained and led a team of six',
  'Cut delivery times from five days to two',
];

export function BulletsCard({ form }: { form: FormOf<ExperienceFormSchema> }): ReactNode {
  const { bulletKeys, isFull, addBullet, startNextBullet, splitBullet, moveBullet, deleteBullet } = useBulletList(form);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);

  return (
    <FormCard title="What you achieved" hint={`${bulletKeys.length} of ${MAX_COUNT.details}`}>
      {bulletKeys.map((key, index) => (
        <FieldActionRow
          key={key}
          icon="dots-vertical"
          label={`Actions for bullet ${index + 1}`}
          onPress={() => setMenuIndex(index)}
        >
          <ParagraphField
            form={form}
            name={`details.${index}.text`}
            listName="details"
            label={`Bullet ${index + 1}`}
            placeholder={`e.g. ${BULLET_EXAMPLES[index % BULLET_EXAMPLES.length]}`}
            characterLimit={MAX_LENGTH.detail}
            minLineCount={2}
            normalizeText={normalizeBullet}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => startNextBullet(index)}
            onLineBreak={(text) => splitBullet(index, text)}
          />
        </FieldActionRow>
      ))}
      {isFull ? (
        <LimitNotice itemCount={bulletKeys.length} maxCount={MAX_COUNT.details} pluralNoun="bullets" />
      ) : (
        <FormCardButton icon="plus" label="Add bullet point" onPress={addBullet} />
      )}
      {menuIndex !== null && (
        <ActionSheet
          title={`Bullet ${menuIndex + 1}`}
          actions={[
            ...buildMoveActions(menuIndex, bulletKeys.length, moveBullet),
            { icon: 'trash-can-outline', label: 'Delete', isDestructive: true, onPress: () => deleteBullet(menuIndex) },
          ]}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </FormCard>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppChip } from '../../components/controls/AppChip';
import type { FormOf } from '../../components/forms/useSchemaForm';
import type { letterFormSchema } from '../../domain/coverLetter/letterFormSchema';
import { LETTER_STARTERS, type LetterStarter } from '../../domain/coverLetter/letterStarters';
import { playHaptic } from '../../services/playHaptic';
import { SPACING } from '../../theme/tokens';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function LetterStarterChips({ form }: { form: FormOf<typeof letterFormSchema> }): ReactNode {
  function applyStarter({ title, body }: LetterStarter): void {
    playHaptic('selection');
    form.setValue('body', body, SET_VALUE_OPTIONS);
    if (form.getValues('title').trim() === '') form.setValue('title', `${title} letter`, SET_VALUE_OPTIONS);
  }

  return (
    <View style={styles.container}>
      <AppText variant="titleSmall">Begin with a starter</AppText>
      <View style={styles.chips}>
        {LETTER_STARTERS.map((starter) => (
          <AppChip
            key={starter.title}
            label={starter.title}
            accessibilityLabel={`${starter.title} starter`}
            onPress={() => applyStarter(starter)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingLeft: SPACING.lg, paddingTop: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

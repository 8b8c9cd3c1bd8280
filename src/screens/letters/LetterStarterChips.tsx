import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppChip } from '../../components/controls/AppChip';
import { LETTER_STARTERS, type LetterStarter } from '../../domain/coverLetter/letterStarters';
import { SPACING } from '../../theme/tokens';

export function LetterStarterChips({ onSelect }: { onSelect: (starter: LetterStarter) => void }): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="titleSmall">Begin with a starter</AppText>
      <View style={styles.chips}>
        {LETTER_STARTERS.map((starter) => (
          <AppChip
            key={starter.title}
            label={starter.title}
            accessibilityLabel={`${starter.title} starter`}
            onPress={() => onSelect(starter)}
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

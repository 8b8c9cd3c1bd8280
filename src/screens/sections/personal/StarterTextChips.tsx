import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppChip } from '../../../components/controls/AppChip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { OverlineLabel } from '../../../components/OverlineLabel';
import type { StarterText } from '../../../domain/resume/starterTexts';
import { playHaptic } from '../../../services/playHaptic';
import { SPACING } from '../../../theme/tokens';
import { FormCardButton } from '../fields/FormCardButton';

interface StarterTextChipsProps {
  starters: readonly StarterText[];
  getText: () => string;
  setText: (text: string) => void;
}

/** Chips that fill a field with a starter text. Whatever the user wrote can be restored until the form closes. */
export function StarterTextChips({ starters, getText, setText }: StarterTextChipsProps): ReactNode {
  const [replacedTexts, setReplacedTexts] = useState<string[]>([]);
  const lastReplacedText = replacedTexts.at(-1);

  function applyStarter(starter: StarterText): void {
    const currentText = getText();
    const isUserText = currentText.trim() !== '' && !starters.some(({ text }) => text === currentText);
    if (isUserText) setReplacedTexts([...replacedTexts, currentText]);
    playHaptic('selection');
    setText(starter.text);
  }

  function restoreText(text: string): void {
    setReplacedTexts(replacedTexts.slice(0, -1));
    setText(text);
  }

  return (
    <>
      {lastReplacedText !== undefined && (
        <FormCardButton icon="undo" label="Restore my text" onPress={() => restoreText(lastReplacedText)} />
      )}
      <View>
        <OverlineLabel label="Starter texts" style={styles.label} />
        <ChipRow>
          {starters.map((starter) => (
            <AppChip
              key={starter.label}
              label={starter.label}
              accessibilityLabel={`${starter.label} starter text`}
              onPress={() => applyStarter(starter)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 0, paddingBottom: SPACING.xs },
});

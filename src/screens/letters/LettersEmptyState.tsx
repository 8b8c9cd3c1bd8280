import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { IllustrationCircle } from '../../components/pages/IllustrationCircle';
import { SamplePage } from '../../components/pages/SamplePage';

export function LettersEmptyState({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <EmptyState
      illustration={<LetterIllustration />}
      title="No cover letters"
      text="Write a letter once and reuse it with every resume you send."
    >
      <AppButton icon="plus" label="Create cover letter" onPress={onCreate} />
    </EmptyState>
  );
}

function LetterIllustration(): ReactNode {
  return (
    <IllustrationCircle>
      {(diameter) => (
        <>
          <View style={styles.resume}>
            <SamplePage name="modern" width={diameter * 0.5} />
          </View>
          <View style={styles.letter}>
            <SamplePage name="cover-letter" width={diameter * 0.57} />
          </View>
        </>
      )}
    </IllustrationCircle>
  );
}

const styles = StyleSheet.create({
  resume: { position: 'absolute', top: '17%', right: '8%', transform: [{ rotate: '9deg' }] },
  letter: { position: 'absolute', top: '10%', left: '12%', transform: [{ rotate: '-5deg' }] },
});

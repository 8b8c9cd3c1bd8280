import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DocumentCard } from '../../components/lists/DocumentCard';
import { SamplePage } from '../../components/pages/SamplePage';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { removeGreeting } from '../../domain/coverLetter/greeting';
import { normalizeSingleLine } from '../../domain/text/normalizeText';
import { useEditDateText } from '../../hooks/useEditDateText';
import { PlaceholderText } from './PlaceholderText';

interface LetterCardProps {
  letter: CoverLetter;
  onOpenMenu: (letter: CoverLetter) => void;
}

export function LetterCard({ letter, onOpenMenu }: LetterCardProps): ReactNode {
  const companyText = letter.company || 'Any company';
  const editDateText = useEditDateText(letter.updatedAt);
  const excerpt = normalizeSingleLine(removeGreeting(letter.body) || letter.body);

  return (
    <DocumentCard
      title={letter.title}
      accessibilityHint={`${companyText}. ${editDateText}`}
      thumbnail={<SamplePage name="cover-letter" width={80} />}
      onPress={() => router.navigate(`/letter/${letter.id}`)}
      onOpenActions={() => onOpenMenu(letter)}
    >
      <View style={styles.details}>
        <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
          {companyText}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {editDateText}
        </AppText>
      </View>
      <PlaceholderText text={excerpt} values={{ company: letter.company }} numberOfLines={2} />
    </DocumentCard>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1 },
});

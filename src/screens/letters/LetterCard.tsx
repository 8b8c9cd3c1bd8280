import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DocumentCard } from '../../components/lists/DocumentCard';
import { SamplePage } from '../../components/pages/SamplePage';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { removeGreeting } from '../../domain/coverLetter/greeting';
import { formatEditDate } from '../../domain/dates/formatEditDate';
import { normalizeSingleLine } from '../../domain/text/normalizeText';
import { PlaceholderText } from './PlaceholderText';

interface LetterCardProps {
  letter: CoverLetter;
  onOpenMenu: (letter: CoverLetter) => void;
}

export function LetterCard({ letter, onOpenMenu }: LetterCardProps): ReactNode {
  const details = compact([letter.company, formatEditDate(letter.updatedAt, new Date())]);
  const excerpt = normalizeSingleLine(removeGreeting(letter.body) || letter.body);

  return (
    <DocumentCard
      title={letter.title}
      accessibilityHint={details.join('. ')}
      thumbnail={<SamplePage name="cover-letter" width={76} />}
      onPress={() => router.navigate(`/letter/${letter.id}`)}
      onOpenActions={() => onOpenMenu(letter)}
    >
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.details}>
        {details.join(' · ')}
      </AppText>
      <PlaceholderText text={excerpt} values={{ company: letter.company }} numberOfLines={2} />
    </DocumentCard>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1 },
});

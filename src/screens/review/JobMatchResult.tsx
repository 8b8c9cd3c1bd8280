import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { BadgedPageIllustration } from '../../components/pages/BadgedPageIllustration';
import type { Resume } from '../../domain/resume/resumeSchema';
import { SPACING } from '../../theme/tokens';
import { CoverageCard } from './CoverageCard';
import { KeywordCard } from './KeywordCard';
import { KeywordChip } from './KeywordChip';
import { MissingKeywords } from './MissingKeywords';
import { useKeywordMatch } from './useKeywordMatch';

export function JobMatchResult({ resume, onEdit }: { resume: Resume; onEdit: () => void }): ReactNode {
  const { matchedKeywords, missingKeywords } = useKeywordMatch(resume);
  const matchedCount = matchedKeywords.length;
  const keywordCount = matchedCount + missingKeywords.length;

  if (keywordCount === 0) {
    return (
      <EmptyState
        illustration={<BadgedPageIllustration icon="text-search" tone="warning" />}
        title="Paste more of the ad"
        text="No skills or qualifications were found in this text. Include the duties and requirements."
      >
        <AppButton label="Edit job ad" onPress={onEdit} />
      </EmptyState>
    );
  }

  return (
    <>
      <CoverageCard
        matchedCount={matchedCount}
        keywordCount={keywordCount}
        adText={resume.jobDescription}
        onEdit={onEdit}
      />
      {missingKeywords.length > 0 && <MissingKeywords resume={resume} keywords={missingKeywords} />}
      <KeywordCard
        title="Matched"
        tone="success"
        count={matchedCount}
        hint={matchedCount === 0 ? 'None of the keywords is on your page yet.' : undefined}
      >
        {matchedKeywords.map((keyword) => (
          <KeywordChip key={keyword} keyword={keyword} isMatched />
        ))}
      </KeywordCard>
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.footnote}>
        Keyword coverage counts shared words, on this phone. It is not an employer’s score.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});

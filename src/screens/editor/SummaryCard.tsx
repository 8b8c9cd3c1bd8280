import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { OutlinedCard } from '../../components/OutlinedCard';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { ThumbnailRow } from '../../components/pages/ThumbnailRow';
import { ResumeCompletionBar } from '../../components/resume/ResumeCompletionBar';
import { getTemplate } from '../../document/templates/registry';
import type { MissingImages } from '../../domain/images/imageKind';
import type { Resume } from '../../domain/resume/resumeSchema';
import { getCompletion, hasFullName } from '../../domain/resume/sectionContent';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { useReviewFindings } from '../../hooks/useReviewFindings';
import { useThemeColors } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { SummaryLink } from './SummaryLink';

interface SummaryCardProps {
  resume: Resume;
  missingImages: MissingImages;
}

export function SummaryCard({ resume, missingImages }: SummaryCardProps): ReactNode {
  const colors = useThemeColors();
  const isSideBySide = !useIsLargeFontScale();
  const hasName = hasFullName(resume);

  return (
    <OutlinedCard>
      <ThumbnailRow thumbnail={<PageThumbnail resume={resume} width={97} />}>
        <AppText variant="titleLarge" color={hasName ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={2}>
          {hasName ? resume.personal.fullName : 'No name yet'}
        </AppText>
        <View style={styles.headline}>
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {hasName ? resume.personal.headline : 'Start with Personal details'}
          </AppText>
        </View>
        <ResumeCompletionBar resume={resume} />
      </ThumbnailRow>
      <Divider bold />
      <View style={isSideBySide && styles.links}>
        <SummaryLink
          icon="view-dashboard-outline"
          title="Template"
          status={getTemplate(resume.templateId).name}
          onPress={() => router.navigate(`/resume/${resume.id}/template`)}
        />
        <View style={[styles.separator, { backgroundColor: colors.outlineVariant }]} />
        <ReviewLink resume={resume} missingImages={missingImages} />
      </View>
    </OutlinedCard>
  );
}

function ReviewLink({ resume, missingImages }: SummaryCardProps): ReactNode {
  const findingCount = useReviewFindings(resume, missingImages).findings.length;
  const linkProps = {
    icon: 'clipboard-check-outline',
    title: 'Review',
    onPress: (): void => router.navigate(`/resume/${resume.id}/review`),
  } as const;

  if (getCompletion(resume).completedCount === 0) return <SummaryLink {...linkProps} status="Nothing yet" />;
  if (findingCount === 0) return <SummaryLink {...linkProps} status="Ready" statusColor="secondary" />;
  return <SummaryLink {...linkProps} status={`${findingCount} to fix`} statusColor="warning" />;
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, marginBottom: SPACING.xs },
  links: { flexDirection: 'row' },
  separator: { minWidth: 1, minHeight: 1 },
});

import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DocumentCard } from '../../components/lists/DocumentCard';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { ResumeCompletionBar } from '../../components/resume/ResumeCompletionBar';
import { getTemplate } from '../../document/templates/registry';
import type { Resume } from '../../domain/resume/resumeSchema';
import { useEditDateText } from '../../hooks/useEditDateText';
import { SPACING } from '../../theme/tokens';
import { PersonAvatar } from './PersonAvatar';

interface ResumeCardProps {
  resume: Resume;
  isVisible: boolean;
  onOpenMenu: (resume: Resume) => void;
}

export const ResumeCard = memo(function ResumeCard({ resume, isVisible, onOpenMenu }: ResumeCardProps): ReactNode {
  const templateText = `${getTemplate(resume.templateId).name} template`;
  const editDateText = useEditDateText(resume.updatedAt);

  return (
    <DocumentCard
      title={resume.title}
      accessibilityHint={`${templateText}. ${editDateText}`}
      thumbnail={<PageThumbnail resume={resume} width={99} isVisible={isVisible} />}
      onPress={() => router.navigate(`/resume/${resume.id}`)}
      onOpenActions={() => onOpenMenu(resume)}
    >
      <View style={styles.details}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {templateText}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {editDateText}
        </AppText>
      </View>
      <View style={styles.progressRow}>
        <PersonAvatar personal={resume.personal} />
        <View style={styles.progress}>
          <ResumeCompletionBar resume={resume} />
        </View>
      </View>
    </DocumentCard>
  );
});

const styles = StyleSheet.create({
  details: { flexGrow: 1 },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  progress: { flex: 1 },
});

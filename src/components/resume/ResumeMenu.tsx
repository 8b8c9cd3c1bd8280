import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { getTemplate } from '../../document/templates/registry';
import { formatEditDate } from '../../domain/dates/formatEditDate';
import { titleSchema } from '../../domain/forms/textSchemas';
import { MAX_LENGTH } from '../../domain/limits';
import type { Resume } from '../../domain/resume/resumeSchema';
import { useServices } from '../../hooks/useServices';
import { removeResume, updateResume } from '../../store/resumeStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { BottomSheet } from '../overlays/BottomSheet';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { SheetActions, type SheetAction } from '../overlays/SheetActions';
import { TextPromptDialog } from '../overlays/TextPromptDialog';
import { PageThumbnail } from '../pages/PageThumbnail';
import { duplicateResume } from './duplicateResume';

interface ResumeMenuProps {
  resume: Resume;
  /** Listed before Duplicate, Rename and Delete. */
  leadingActions: SheetAction[];
  onDelete?: () => void;
  onClose: () => void;
}

/** The action sheet of a resume and the dialogs that it leads to. */
export function ResumeMenu({ resume, leadingActions, onDelete, onClose }: ResumeMenuProps): ReactNode {
  const services = useServices();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();

  function handleDelete(): void {
    removeResume(resume.id);
    onDelete?.();
  }

  if (openDialog === 'rename') {
    return (
      <TextPromptDialog
        title="Rename resume"
        label="Resume title"
        initialText={resume.title}
        characterLimit={MAX_LENGTH.title}
        schema={titleSchema}
        onSave={(title) => updateResume(resume.id, (current) => ({ ...current, title }))}
        onClose={onClose}
      />
    );
  }

  if (openDialog === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${resume.title}”?`}
        message="The resume, its photo and its signature are removed from this phone. This cannot be undone."
        confirmLabel="Delete"
        onConfirm={handleDelete}
        onClose={onClose}
      />
    );
  }

  const actions: SheetAction[] = [
    ...leadingActions,
    { icon: 'content-copy', label: 'Duplicate', onPress: () => void duplicateResume(services, resume) },
    { icon: 'form-textbox', label: 'Rename', keepsMenuOpen: true, onPress: () => setOpenDialog('rename') },
    {
      icon: 'trash-can-outline',
      label: 'Delete',
      isDestructive: true,
      keepsMenuOpen: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];
  return (
    <BottomSheet onClose={onClose}>
      <ResumeMenuHeader resume={resume} />
      <Divider bold style={styles.divider} />
      <SheetActions actions={actions} onClose={onClose} />
    </BottomSheet>
  );
}

function ResumeMenuHeader({ resume }: { resume: Resume }): ReactNode {
  return (
    <View style={styles.header}>
      <PageThumbnail resume={resume} width={56} />
      <View style={styles.headerText}>
        <AppText role="heading" variant="titleLarge" numberOfLines={2}>
          {resume.title}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {`${getTemplate(resume.templateId).name} · ${formatEditDate(resume.updatedAt, new Date())}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  headerText: { flex: 1, gap: 2 },
  divider: { marginBottom: SPACING.sm },
});

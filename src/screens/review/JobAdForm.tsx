import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { FormCard } from '../../components/forms/FormCard';
import { FormTextField } from '../../components/forms/FormTextField';
import { RestoredDraftNotice } from '../../components/forms/RestoredDraftNotice';
import { NoticeCard } from '../../components/NoticeCard';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { MAX_LENGTH } from '../../domain/limits';
import type { Resume } from '../../domain/resume/resumeSchema';
import { SPACING } from '../../theme/tokens';
import type { JobAdEditor } from './useJobAdEditor';

// On a shorter screen the field shrinks, so that Paste is visible and the field fits above the keyboard.
const TALL_SCREEN_HEIGHT = 780;

export function JobAdForm({ resume, editor }: { resume: Resume; editor: JobAdEditor }): ReactNode {
  const lineCount = useWindowDimensions().height >= TALL_SCREEN_HEIGHT ? 9 : 4;
  const isEmpty = useWatch({ control: editor.form.control, compute: ({ jobDescription }) => jobDescription === '' });
  return (
    <>
      {editor.draft.isRestored && <RestoredDraftNotice onDiscard={editor.draft.discardDraft} />}
      <FormCard>
        <View style={styles.introduction}>
          <PageThumbnail resume={resume} width={56} />
          <View style={styles.text}>
            <AppText role="heading" variant="titleMedium">
              Compare with a job ad
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              See which of its keywords your resume already has.
            </AppText>
          </View>
        </View>
        <FormTextField
          form={editor.form}
          name="jobDescription"
          label="Job ad"
          placeholder="Paste the text of the ad here"
          multiline
          minLineCount={lineCount}
          maxLineCount={lineCount}
          characterLimit={MAX_LENGTH.jobDescription}
          autoCorrect={false}
        />
        <View style={styles.actions}>
          <AppButton variant="text" icon="content-paste" label="Paste" onPress={editor.pasteAd} />
          <AppButton
            variant="text"
            label="Clear"
            isDisabled={isEmpty && resume.jobDescription === ''}
            onPress={editor.clearAd}
          />
        </View>
      </FormCard>
      <NoticeCard
        tone="tip"
        title="Paste the whole ad"
        text="The requirements list holds the keywords that matter most."
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginBottom: SPACING.xs },
  text: { flex: 1, gap: SPACING.xs },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});

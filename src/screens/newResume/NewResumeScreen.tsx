import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppButton } from '../../components/controls/AppButton';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormTextField } from '../../components/forms/FormTextField';
import { RestoredDraftNotice } from '../../components/forms/RestoredDraftNotice';
import { useFormDraft } from '../../components/forms/useFormDraft';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useSingleSubmit } from '../../components/forms/useSingleSubmit';
import { AppHeader } from '../../components/layout/AppHeader';
import { KeyboardActionBar } from '../../components/layout/KeyboardActionBar';
import { Screen } from '../../components/layout/Screen';
import { createExampleResume } from '../../document/createExampleResume';
import { DEFAULT_TEMPLATE } from '../../document/templates/registry';
import { titleSchema } from '../../domain/forms/textSchemas';
import { MAX_LENGTH } from '../../domain/limits';
import { createResume } from '../../domain/resume/createResume';
import { getCreationContext } from '../../services/getCreationContext';
import { playHaptic } from '../../services/playHaptic';
import { addResume } from '../../store/resumeStore';
import { useSettingsStore } from '../../store/settingsStore';
import { SPACING } from '../../theme/tokens';
import { TemplatePicker } from './TemplatePicker';

const DRAFT_ID = { ownerId: 'new', formName: 'resume' };

const newResumeFormSchema = z.object({ title: titleSchema });

export function NewResumeScreen(): ReactNode {
  const { example } = useLocalSearchParams<{ example?: string }>();
  const settings = useSettingsStore();
  const [template, setTemplate] = useState(DEFAULT_TEMPLATE);
  const [usesExample, setUsesExample] = useState(example === '1');
  const form = useSchemaForm(newResumeFormSchema, { title: '' });
  const { isDirty } = useFormState({ control: form.control });
  const { isRestored, discardDraft, closeDraft } = useFormDraft(form, DRAFT_ID);

  const { isSubmitted, handleSubmit } = useSingleSubmit(form, ({ title }) => {
    const buildResume = usesExample ? createExampleResume : createResume;
    const resume = buildResume(title, template, settings, getCreationContext());
    addResume(resume);
    closeDraft();
    playHaptic('success');
    router.replace(`/resume/${resume.id}`);
  });

  const footer = (
    <KeyboardActionBar>
      <AppButton label="Create resume" onPress={handleSubmit} />
    </KeyboardActionBar>
  );
  return (
    <Screen header={<AppHeader leading="close" title="New resume" />} footer={footer}>
      {/* From iOS 26, a swipe anywhere goes back by default, which would compete with the carousel. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <View style={styles.fields}>
          {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
          <FormTextField
            form={form}
            name="title"
            label="Resume title"
            isRequired
            placeholder="e.g. Sales roles"
            helperText="Only you see this"
            characterLimit={MAX_LENGTH.title}
            isCounterAlwaysVisible
            autoComplete="off"
            returnKeyType="done"
          />
        </View>
        <TemplatePicker value={template} onChange={setTemplate} />
        <View style={styles.exampleRow}>
          <SwitchRow label="Start with example text" value={usesExample} onChange={setUsesExample} />
        </View>
      </ScrollView>
      <DiscardGuard hasChanges={isDirty && !isSubmitted} onDiscard={closeDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  fields: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  exampleRow: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});

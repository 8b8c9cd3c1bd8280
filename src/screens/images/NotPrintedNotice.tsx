import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { NoticeCard } from '../../components/NoticeCard';
import { getTemplate } from '../../document/templates/registry';
import { toggleSectionVisibility } from '../../domain/resume/sectionOperations';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { updateResume } from '../../store/resumeStore';
import type { ImageSection } from './useImageSection';

/** Explains why the section's image is not on the page. Absent when it prints. */
export function NotPrintedNotice({ section: { kind, isFileMissing } }: { section: ImageSection }): ReactNode {
  const resume = useCurrentResume();
  const template = getTemplate(resume.templateId);

  if (isFileMissing) {
    return (
      <NoticeCard
        tone="error"
        title={`Your ${kind} is missing`}
        text="Its file is no longer on this phone, so the resume prints without it. Add it again or remove it."
      />
    );
  }
  if (kind === 'photo' && !template.hasPhoto) {
    return (
      <NoticeCard
        tone="warning"
        title={`${template.name} has no photo`}
        text="A photo you add here appears when you switch to a template that has one."
      >
        <AppButton
          variant="text"
          label="Change template"
          onPress={() => router.navigate(`/resume/${resume.id}/template`)}
        />
      </NoticeCard>
    );
  }
  if (resume.hiddenSections.includes(kind)) {
    return (
      <NoticeCard
        tone="warning"
        icon="eye-off-outline"
        title="This section is hidden"
        text={`Your ${kind} stays off the page until you show it.`}
      >
        <AppButton
          variant="text"
          label="Show it"
          onPress={() => updateResume(resume.id, (current) => toggleSectionVisibility(current, kind))}
        />
      </NoticeCard>
    );
  }
  return null;
}

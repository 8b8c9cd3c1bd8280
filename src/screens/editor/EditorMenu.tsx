import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { RadioOption } from '../../components/lists/RadioRows';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { ResumeMenu } from '../../components/resume/ResumeMenu';
import type { DocumentLanguage, Resume } from '../../domain/resume/resumeSchema';
import { updateResume } from '../../store/resumeStore';

const LANGUAGE_OPTIONS: RadioOption<DocumentLanguage>[] = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'German', description: 'Deutsch' },
  { value: 'fr', label: 'French', description: 'Français' },
  { value: 'es', label: 'Spanish', description: 'Español' },
  { value: 'pt', label: 'Portuguese', description: 'Português' },
];

interface EditorMenuProps {
  resume: Resume;
  onClose: () => void;
}

export function EditorMenu({ resume, onClose }: EditorMenuProps): ReactNode {
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  if (isChoosingLanguage) {
    return (
      <OptionSheet
        title="Document language"
        subtitle="For printed headings, months and labels. What you typed stays as it is."
        options={LANGUAGE_OPTIONS}
        value={resume.documentLanguage}
        onChange={(documentLanguage) => updateResume(resume.id, (current) => ({ ...current, documentLanguage }))}
        onClose={onClose}
      />
    );
  }

  return (
    <ResumeMenu
      resume={resume}
      leadingActions={[
        {
          icon: 'translate',
          label: 'Document language',
          description: LANGUAGE_OPTIONS.find(({ value }) => value === resume.documentLanguage)?.label,
          keepsMenuOpen: true,
          onPress: () => setIsChoosingLanguage(true),
        },
      ]}
      onDelete={() => router.dismissTo('/')}
      onClose={onClose}
    />
  );
}

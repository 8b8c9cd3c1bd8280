import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AppIcon } from '../../components/AppIcon';
import { IconAvatar } from '../../components/IconAvatar';
import { ListRow } from '../../components/lists/ListRow';
import { getSectionHref } from '../../components/navigation/getSectionHref';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { TextPromptDialog } from '../../components/overlays/TextPromptDialog';
import { SECTION_LABELS } from '../../components/resume/sectionLabels';
import { createLineSchema } from '../../domain/forms/textSchemas';
import { MAX_LENGTH } from '../../domain/limits';
import type { CustomSectionPreset } from '../../domain/resume/itemSchemas';
import type { CustomSectionId } from '../../domain/resume/sectionIds';
import { addCustomSection, renameSection } from '../../domain/resume/sectionOperations';
import { updateResume } from '../../store/resumeStore';

const PRESETS: { preset: CustomSectionPreset; description: string }[] = [
  { preset: 'certifications', description: 'Licenses and credentials' },
  { preset: 'volunteering', description: 'Unpaid and community work' },
  { preset: 'publications', description: 'Papers, articles and talks' },
  { preset: 'references', description: 'People who can vouch for you' },
  { preset: 'custom', description: 'Choose your own heading' },
];

const requiredHeadingSchema = createLineSchema(MAX_LENGTH.heading).min(1, 'Enter a heading');

interface AddSectionSheetProps {
  resumeId: string;
  onClose: () => void;
}

export function AddSectionSheet({ resumeId, onClose }: AddSectionSheetProps): ReactNode {
  const [isAskingForHeading, setIsAskingForHeading] = useState(false);

  function addSection(preset: CustomSectionPreset, heading = ''): void {
    const sectionId: CustomSectionId = `custom-${randomUUID()}`;
    updateResume(resumeId, (resume) => renameSection(addCustomSection(resume, sectionId, preset), sectionId, heading));
    onClose();
    router.navigate(getSectionHref(resumeId, sectionId));
  }

  if (isAskingForHeading) {
    return (
      <TextPromptDialog
        title="Custom section"
        label="Heading"
        initialText=""
        placeholder="e.g. Courses"
        characterLimit={MAX_LENGTH.heading}
        schema={requiredHeadingSchema}
        onSave={(heading) => addSection('custom', heading)}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet title="Add section" subtitle="It goes near the end. Drag it wherever you like." onClose={onClose}>
      {PRESETS.map(({ preset, description }) => (
        <ListRow
          key={preset}
          isInSheet
          leading={<IconAvatar icon={SECTION_LABELS[preset].icon} />}
          title={SECTION_LABELS[preset].title}
          subtitle={description}
          trailing={<AppIcon name="plus" color="primary" />}
          onPress={() => (preset === 'custom' ? setIsAskingForHeading(true) : addSection(preset))}
        />
      ))}
    </BottomSheet>
  );
}

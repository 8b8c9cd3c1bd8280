import type { ReactNode } from 'react';
import { getDefaultSectionHeading, getSectionHeading } from '../../document/content/getSectionHeading';
import { createLineSchema } from '../../domain/forms/textSchemas';
import { MAX_LENGTH } from '../../domain/limits';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { MovableSectionId } from '../../domain/resume/sectionIds';
import { renameSection } from '../../domain/resume/sectionOperations';
import { updateResume } from '../../store/resumeStore';
import { TextPromptDialog } from '../overlays/TextPromptDialog';

const headingSchema = createLineSchema(MAX_LENGTH.heading);

interface RenameHeadingDialogProps {
  resume: Resume;
  sectionId: MovableSectionId;
  onClose: () => void;
}

export function RenameHeadingDialog({ resume, sectionId, onClose }: RenameHeadingDialogProps): ReactNode {
  const defaultHeading = getDefaultSectionHeading(resume, sectionId);

  function handleSave(heading: string): void {
    // Storing the default would stop the heading from following the document language.
    updateResume(resume.id, (current) => renameSection(current, sectionId, heading === defaultHeading ? '' : heading));
  }

  return (
    <TextPromptDialog
      title="Rename heading"
      label="Heading"
      initialText={getSectionHeading(resume, sectionId)}
      placeholder={defaultHeading}
      helperText="Leave empty for the standard heading"
      characterLimit={MAX_LENGTH.heading}
      schema={headingSchema}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}

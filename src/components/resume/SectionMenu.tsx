import { useState, type ReactNode } from 'react';
import type { Resume } from '../../domain/resume/resumeSchema';
import { isCustomSectionId, type MovableSectionId } from '../../domain/resume/sectionIds';
import { removeCustomSection } from '../../domain/resume/sectionOperations';
import { removeDraftsOfOwner } from '../../store/draftStore';
import { updateResume } from '../../store/resumeStore';
import { ActionSheet } from '../overlays/ActionSheet';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import type { SheetAction } from '../overlays/SheetActions';
import { RenameHeadingDialog } from './RenameHeadingDialog';
import { getSectionLabels } from './sectionLabels';

interface SectionMenuProps {
  resume: Resume;
  sectionId: MovableSectionId;
  /** Listed before Rename heading and, for a section that the user added, Delete section. */
  leadingActions: SheetAction[];
  onDelete?: () => void;
  onClose: () => void;
}

/** The action sheet of a section and the dialogs that it leads to. */
export function SectionMenu({ resume, sectionId, leadingActions, onDelete, onClose }: SectionMenuProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const { title } = getSectionLabels(resume, sectionId);
  const isCustom = isCustomSectionId(sectionId);

  if (openDialog === 'rename') return <RenameHeadingDialog resume={resume} sectionId={sectionId} onClose={onClose} />;

  if (openDialog === 'delete' && isCustom) {
    return (
      <ConfirmDialog
        title={`Delete “${title}”?`}
        message="The section and everything in it are removed from this resume. To keep it off the page only, hide it instead."
        confirmLabel="Delete"
        onConfirm={() => {
          updateResume(resume.id, (current) => removeCustomSection(current, sectionId));
          removeDraftsOfOwner(resume.id, `${sectionId}-`);
          onDelete?.();
        }}
        onClose={onClose}
      />
    );
  }

  const actions: SheetAction[] = [
    ...leadingActions,
    { icon: 'form-textbox', label: 'Rename heading', keepsMenuOpen: true, onPress: () => setOpenDialog('rename') },
    {
      icon: 'trash-can-outline',
      label: 'Delete section',
      isDestructive: true,
      isHidden: !isCustom,
      keepsMenuOpen: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}

import { useState, type ReactNode } from 'react';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import { buildMoveActions } from '../../../components/lists/buildMoveActions';
import { navigateBack } from '../../../components/navigation/navigateBack';
import type { SheetAction } from '../../../components/overlays/SheetActions';
import { getSectionLabels } from '../../../components/resume/sectionLabels';
import { SectionMenu } from '../../../components/resume/SectionMenu';
import type { MovableSectionId } from '../../../domain/resume/sectionIds';
import { moveSection } from '../../../domain/resume/sectionOperations';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { updateResume } from '../../../store/resumeStore';
import { showSnackbar } from '../../../store/snackbarStore';

interface SectionMenuButtonProps {
  sectionId: MovableSectionId;
  leadingActions?: SheetAction[];
}

/** The header overflow of a section's screen. */
export function SectionMenuButton({ sectionId, leadingActions = [] }: SectionMenuButtonProps): ReactNode {
  const resume = useCurrentResume();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { sectionOrder } = resume;

  function handleMove(fromIndex: number, toIndex: number): void {
    const titles = sectionOrder.map((id) => getSectionLabels(resume, id).title);
    updateResume(resume.id, (current) => moveSection(current, fromIndex, toIndex));
    showSnackbar(`${titles[fromIndex]} now comes ${toIndex < fromIndex ? 'before' : 'after'} ${titles[toIndex]}`);
  }

  const moveActions = buildMoveActions(sectionOrder.indexOf(sectionId), sectionOrder.length, handleMove);
  return (
    <>
      <AppIconButton icon="dots-vertical" label="Section actions" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <SectionMenu
          resume={resume}
          sectionId={sectionId}
          leadingActions={[...leadingActions, ...moveActions]}
          onDelete={navigateBack}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

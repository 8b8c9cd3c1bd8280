import { useState, type ReactNode } from 'react';
import { LabeledGroup } from '../../components/LabeledGroup';
import { ReorderList } from '../../components/lists/ReorderList';
import { AVATAR_ROW_INSET } from '../../components/lists/RowDivider';
import { getSectionLabels } from '../../components/resume/sectionLabels';
import { SectionMenu } from '../../components/resume/SectionMenu';
import { buildMoveActions } from '../../components/lists/buildMoveActions';
import type { MissingImages } from '../../domain/images/imageKind';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { MovableSectionId } from '../../domain/resume/sectionIds';
import { moveSection } from '../../domain/resume/sectionOperations';
import { updateResume } from '../../store/resumeStore';
import { getSectionStatus } from './getSectionStatus';
import { SectionRow } from './SectionRow';

interface MovableSectionsProps {
  resume: Resume;
  missingImages: MissingImages;
}

export function MovableSections({ resume, missingImages }: MovableSectionsProps): ReactNode {
  const [menuSectionId, setMenuSectionId] = useState<MovableSectionId | null>(null);
  const { sectionOrder } = resume;

  function handleMove(fromIndex: number, toIndex: number): void {
    updateResume(resume.id, (current) => moveSection(current, fromIndex, toIndex));
  }

  return (
    <LabeledGroup label="Sections" hint="Drag to reorder">
      <ReorderList
        items={sectionOrder}
        getKey={(sectionId) => sectionId}
        getLabel={(sectionId) => getSectionLabels(resume, sectionId).title}
        renderItem={(sectionId, dragHandle) => (
          <SectionRow
            resume={resume}
            sectionId={sectionId}
            status={getSectionStatus(resume, sectionId, missingImages)}
            dragHandle={dragHandle}
            onLongPress={() => setMenuSectionId(sectionId)}
          />
        )}
        dividerInset={AVATAR_ROW_INSET}
        onMove={handleMove}
      />
      {menuSectionId && (
        <SectionMenu
          resume={resume}
          sectionId={menuSectionId}
          leadingActions={buildMoveActions(sectionOrder.indexOf(menuSectionId), sectionOrder.length, handleMove)}
          onClose={() => setMenuSectionId(null)}
        />
      )}
    </LabeledGroup>
  );
}

import { useState, type ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { NoticeCard } from '../../components/NoticeCard';
import { MAX_COUNT } from '../../domain/limits';
import type { Resume } from '../../domain/resume/resumeSchema';
import { AddSectionSheet } from './AddSectionSheet';

export function AddSectionControl({ resume }: { resume: Resume }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (resume.customSections.length >= MAX_COUNT.customSections) {
    return (
      <NoticeCard
        tone="warning"
        title={`You have added ${MAX_COUNT.customSections} sections`}
        text="Delete one to add another."
      />
    );
  }
  return (
    <>
      <AppButton variant="outlined" icon="plus" label="Add section" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <AddSectionSheet resumeId={resume.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { AppButton } from '../../../components/controls/AppButton';
import { NoticeCard } from '../../../components/NoticeCard';
import { PageExcerpt } from '../../../components/pages/PageExcerpt';
import { toggleSectionVisibility } from '../../../domain/resume/sectionOperations';
import { updateResume } from '../../../store/resumeStore';

/** The section as it prints, or a notice that it is hidden. */
export function SectionExcerpt({ resume, sectionId }: ComponentProps<typeof PageExcerpt>): ReactNode {
  if (!resume.hiddenSections.includes(sectionId)) return <PageExcerpt resume={resume} sectionId={sectionId} />;
  return (
    <NoticeCard tone="info" icon="eye-off-outline" title="This section is hidden" text="It is left out of the PDF.">
      <AppButton
        variant="text"
        label="Show section"
        onPress={() => updateResume(resume.id, (current) => toggleSectionVisibility(current, sectionId))}
      />
    </NoticeCard>
  );
}

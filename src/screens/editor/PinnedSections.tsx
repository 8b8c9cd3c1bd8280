import type { ReactNode } from 'react';
import { LabeledGroup } from '../../components/LabeledGroup';
import { DividedCard } from '../../components/lists/DividedCard';
import type { MissingImages } from '../../domain/images/imageKind';
import type { Resume } from '../../domain/resume/resumeSchema';
import { PINNED_SECTION_KEYS } from '../../domain/resume/sectionIds';
import { getSectionStatus } from './getSectionStatus';
import { SectionRow } from './SectionRow';

interface PinnedSectionsProps {
  resume: Resume;
  missingImages: MissingImages;
}

export function PinnedSections({ resume, missingImages }: PinnedSectionsProps): ReactNode {
  return (
    <LabeledGroup label="Top of the page" hint="Always first">
      <DividedCard>
        {PINNED_SECTION_KEYS.map((sectionId) => (
          <SectionRow
            key={sectionId}
            resume={resume}
            sectionId={sectionId}
            status={getSectionStatus(resume, sectionId, missingImages)}
          />
        ))}
      </DividedCard>
    </LabeledGroup>
  );
}

import { Fragment, type ReactNode } from 'react';
import { LabeledGroup } from '../../components/LabeledGroup';
import { RowDivider } from '../../components/lists/RowDivider';
import { OutlinedCard } from '../../components/OutlinedCard';
import type { Resume } from '../../domain/resume/resumeSchema';
import { PINNED_SECTION_KEYS } from '../../domain/resume/sectionIds';
import { useMissingImages } from '../../hooks/useMissingImages';
import { getSectionStatus } from './getSectionStatus';
import { SectionRow } from './SectionRow';

export function PinnedSections({ resume }: { resume: Resume }): ReactNode {
  const missingImages = useMissingImages(resume);
  return (
    <LabeledGroup label="Top of the page" hint="Always first">
      <OutlinedCard>
        {PINNED_SECTION_KEYS.map((sectionId, index) => (
          <Fragment key={sectionId}>
            {index > 0 && <RowDivider />}
            <SectionRow
              resume={resume}
              sectionId={sectionId}
              status={getSectionStatus(resume, sectionId, missingImages)}
            />
          </Fragment>
        ))}
      </OutlinedCard>
    </LabeledGroup>
  );
}

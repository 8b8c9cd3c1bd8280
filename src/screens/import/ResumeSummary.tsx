import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { IconAvatar } from '../../components/IconAvatar';
import { LabeledGroup } from '../../components/LabeledGroup';
import { DividedCard } from '../../components/lists/DividedCard';
import { ListRow } from '../../components/lists/ListRow';
import { OutlinedCard } from '../../components/OutlinedCard';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { ThumbnailRow } from '../../components/pages/ThumbnailRow';
import { getSectionLabels } from '../../components/resume/sectionLabels';
import { formatCount } from '../../domain/formatCount';
import type { Resume } from '../../domain/resume/resumeSchema';
import { countSectionContent } from '../../domain/resume/sectionContent';
import { PINNED_SECTION_KEYS } from '../../domain/resume/sectionIds';
import type { ImportNote } from '../../formats/jsonResume/importNotes';
import type { PlannedDocument } from '../../services/imports/planImport';
import { ImportNotes } from './ImportNotes';
import { IMPORT_STATUS_LABELS } from './importStatusLabels';

const THUMBNAIL_WIDTH = 96;

interface ResumeSummaryProps extends PlannedDocument<Resume> {
  notes: ImportNote[];
}

export function ResumeSummary({ document: resume, status, notes }: ResumeSummaryProps): ReactNode {
  return (
    <>
      <OutlinedCard>
        <ThumbnailRow thumbnail={<PageThumbnail resume={resume} width={THUMBNAIL_WIDTH} />}>
          <AppText variant="titleMedium" numberOfLines={2}>
            {resume.title}
          </AppText>
          {resume.personal.headline !== '' && (
            <AppText color="onSurfaceVariant" numberOfLines={2}>
              {resume.personal.headline}
            </AppText>
          )}
          <AppText variant="labelMedium" color="secondary">
            {IMPORT_STATUS_LABELS[status]}
          </AppText>
        </ThumbnailRow>
      </OutlinedCard>
      <ImportNotes notes={notes} />
      <FilledSections resume={resume} />
    </>
  );
}

function FilledSections({ resume }: { resume: Resume }): ReactNode {
  const sectionIds = [...PINNED_SECTION_KEYS, ...resume.sectionOrder].filter(
    (sectionId) => countSectionContent(resume, sectionId) > 0,
  );
  if (sectionIds.length === 0) return null;
  return (
    <LabeledGroup label="In this file" hint={formatCount(sectionIds.length, 'section')}>
      <DividedCard>
        {sectionIds.map((sectionId) => {
          const { title, icon, unit } = getSectionLabels(resume, sectionId);
          return (
            <ListRow
              key={sectionId}
              title={title}
              subtitle={formatCount(countSectionContent(resume, sectionId), ...unit)}
              leading={<IconAvatar icon={icon} />}
            />
          );
        })}
      </DividedCard>
    </LabeledGroup>
  );
}

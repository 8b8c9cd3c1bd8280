import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import type { IconName } from '../../components/AppIcon';
import { IconAvatar } from '../../components/IconAvatar';
import { LabeledGroup } from '../../components/LabeledGroup';
import { DividedCard } from '../../components/lists/DividedCard';
import { ListRow } from '../../components/lists/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { formatCount } from '../../domain/formatCount';
import { listAddedDocuments, type ImportPlan, type PlannedDocument } from '../../services/imports/planImport';
import { IMPORT_STATUS_LABELS } from './importStatusLabels';

// The rows are not virtualized.
const MAX_ROW_COUNT = 50;

interface BackupSummaryProps {
  plan: ImportPlan;
  createdAt: string;
  imageCount: number;
}

export function BackupSummary({ plan, createdAt, imageCount }: BackupSummaryProps): ReactNode {
  return (
    <>
      <NoticeCard
        tone="success"
        title={`Backup from ${format(createdAt, 'd MMM yyyy')}`}
        text="Importing only adds. Nothing on this phone is replaced or deleted."
      />
      <DocumentGroup label="Resumes" icon="file-account-outline" documents={plan.resumes} />
      <DocumentGroup label="Cover letters" icon="email-outline" documents={plan.coverLetters} />
      <LabeledGroup label="Also in this backup">
        <DividedCard>
          <ListRow
            title="Photos and signatures"
            subtitle={formatCount(imageCount, 'image')}
            leading={<IconAvatar icon="image-outline" tone={imageCount > 0 ? 'primary' : 'neutral'} />}
          />
          <ListRow
            title="Settings"
            subtitle={plan.settings ? 'Will be applied' : 'This phone keeps its own'}
            leading={<IconAvatar icon="cog-outline" tone={plan.settings ? 'primary' : 'neutral'} />}
          />
        </DividedCard>
      </LabeledGroup>
    </>
  );
}

interface DocumentGroupProps {
  label: string;
  icon: IconName;
  documents: PlannedDocument[];
}

function DocumentGroup({ label, icon, documents }: DocumentGroupProps): ReactNode {
  if (documents.length === 0) return null;
  return (
    <LabeledGroup label={label} hint={`${listAddedDocuments(documents).length} of ${documents.length} to add`}>
      <DividedCard>
        {documents.slice(0, MAX_ROW_COUNT).map(({ document, status }, index) => (
          <ListRow
            key={index}
            title={document.title}
            subtitle={IMPORT_STATUS_LABELS[status]}
            leading={status === 'duplicate' ? <IconAvatar icon="check" tone="neutral" /> : <IconAvatar icon={icon} />}
          />
        ))}
        {documents.length > MAX_ROW_COUNT && (
          <ListRow title={`And ${documents.length - MAX_ROW_COUNT} more`} titleColor="onSurfaceVariant" />
        )}
      </DividedCard>
    </LabeledGroup>
  );
}

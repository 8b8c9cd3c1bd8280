import { useState, type ReactNode } from 'react';
import { AppButton } from '../../../components/controls/AppButton';
import { EmptyState } from '../../../components/EmptyState';
import { BadgedPageIllustration } from '../../../components/pages/BadgedPageIllustration';
import { SECTION_LABELS } from '../../../components/resume/sectionLabels';
import { getTemplate } from '../../../document/templates/registry';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import type { ListSection } from '../../../domain/resume/listSections';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { CopyItemsSheet } from '../copy/CopyItemsSheet';
import { useCopySources } from '../copy/useCopySources';
import type { ItemList } from '../shared/useItemList';
import type { ItemDescriber } from './describeItems';

const DEFAULT_TEXT = 'Add anything that supports your application and fits nowhere else.';

const TEXT_BY_TOPIC: Partial<Record<ListSection<ListItem>['topic'], string>> = {
  experience: 'Start with your latest job. Internships and part-time work count too.',
  education: 'Add your degrees, diplomas or school, finished or not.',
  projects: 'Show something you made at work, in class or in your own time.',
  achievements: 'Add awards, scholarships and results you are proud of.',
  languages: 'List the languages you speak and how well you speak them.',
  certifications: 'Add the licenses and certificates that the job asks for.',
  volunteering: 'Unpaid work shows your skills and what you care about.',
  publications: 'Add the papers, articles and talks that carry your name.',
  references: 'Name two or three people who know your work.',
};

interface ListEmptyStateProps<Item extends ListItem> {
  list: ItemList<Item>;
  describeItem: ItemDescriber<Item>;
  addButton: ReactNode;
}

export function ListEmptyState<Item extends ListItem>({
  list,
  describeItem,
  addButton,
}: ListEmptyStateProps<Item>): ReactNode {
  const { templateId } = useCurrentResume();
  const copySources = useCopySources(list.section);
  const [isCopying, setIsCopying] = useState(false);
  const { topic } = list.section;

  return (
    <EmptyState
      illustration={
        <BadgedPageIllustration icon={SECTION_LABELS[topic].icon} sampleName={getTemplate(templateId).id} />
      }
      title={`No ${list.pluralNoun} yet`}
      text={TEXT_BY_TOPIC[topic] ?? DEFAULT_TEXT}
    >
      {addButton}
      {copySources.length > 0 && (
        <AppButton
          variant="tonal"
          icon="content-copy"
          label="Copy from another resume"
          onPress={() => setIsCopying(true)}
        />
      )}
      {isCopying && <CopyItemsSheet list={list} describeItem={describeItem} onClose={() => setIsCopying(false)} />}
    </EmptyState>
  );
}

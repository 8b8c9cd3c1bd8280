import { useState, type ReactNode } from 'react';
import { AppHeader } from '../../../components/layout/AppHeader';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { navigateBack } from '../../../components/navigation/navigateBack';
import type { SheetAction } from '../../../components/overlays/SheetActions';
import { getSectionLabels } from '../../../components/resume/sectionLabels';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { CopyItemsSheet } from '../copy/CopyItemsSheet';
import { useCopySources } from '../copy/useCopySources';
import { SectionMenuButton } from '../shared/SectionMenuButton';
import type { ItemList } from '../shared/useItemList';
import type { ItemDescriber } from './describeItems';

interface ListHeaderProps<Item extends ListItem> {
  list: ItemList<Item>;
  describeItem?: ItemDescriber<Item>;
  onDone?: () => void;
}

export function ListHeader<Item extends ListItem>({
  list,
  describeItem,
  onDone = navigateBack,
}: ListHeaderProps<Item>): ReactNode {
  const resume = useCurrentResume();
  const { section, items, maxCount, pluralNoun, remainingCapacity } = list;
  const copySources = useCopySources(section);
  const [isCopying, setIsCopying] = useState(false);
  const copyAction: SheetAction = {
    icon: 'content-copy',
    label: 'Copy from another resume',
    isHidden: copySources.length === 0 || remainingCapacity === 0,
    onPress: () => setIsCopying(true),
  };

  return (
    <AppHeader
      title={getSectionLabels(resume, section.id).title}
      subtitle={`${items.length} of ${maxCount} ${pluralNoun}`}
    >
      <SectionMenuButton sectionId={section.id} leadingActions={[copyAction]} />
      <HeaderButton variant="tonal" label="Done" onPress={onDone} />
      {isCopying && <CopyItemsSheet list={list} describeItem={describeItem} onClose={() => setIsCopying(false)} />}
    </AppHeader>
  );
}

import { useState, type ReactNode } from 'react';
import { AppIcon } from '../../../components/AppIcon';
import { IconAvatar } from '../../../components/IconAvatar';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { formatCount } from '../../../domain/formatCount';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import { listCopyableItems } from '../../../domain/resume/listOperations';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import type { ItemDescriber } from '../lists/describeItems';
import type { ItemList } from '../shared/useItemList';
import { ItemPickerSheet } from './ItemPickerSheet';
import { useCopySources } from './useCopySources';

interface CopyItemsSheetProps<Item extends ListItem> {
  list: ItemList<Item>;
  describeItem?: ItemDescriber<Item>;
  onClose: () => void;
}

/** Asks for the source resume, unless only one has something new, and then for its items. */
export function CopyItemsSheet<Item extends ListItem>(props: CopyItemsSheetProps<Item>): ReactNode {
  const { section, noun, pluralNoun } = props.list;
  const resume = useCurrentResume();
  const sources = useCopySources(section).map((sourceResume) => ({
    id: sourceResume.id,
    title: sourceResume.title,
    items: listCopyableItems(resume, section, sourceResume),
  }));
  const usableSources = sources.filter(({ items }) => items.length > 0);
  const [selectedSource, setSelectedSource] = useState(usableSources.length === 1 ? usableSources[0] : undefined);

  if (selectedSource)
    return <ItemPickerSheet {...props} sourceTitle={selectedSource.title} sourceItems={selectedSource.items} />;
  return (
    <BottomSheet title="Copy from another resume" onClose={props.onClose}>
      {sources.map((source) => {
        const hasItems = source.items.length > 0;
        return (
          <ListRow
            key={source.id}
            isInSheet
            leading={<IconAvatar icon="file-document-outline" tone={hasItems ? 'primary' : 'neutral'} />}
            title={source.title}
            subtitle={
              hasItems ? formatCount(source.items.length, noun, pluralNoun) : `Its ${pluralNoun} are already here`
            }
            trailing={hasItems && <AppIcon name="chevron-right" />}
            onPress={hasItems ? () => setSelectedSource(source) : undefined}
          />
        );
      })}
    </BottomSheet>
  );
}

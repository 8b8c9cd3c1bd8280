import type { PropsWithChildren, ReactNode } from 'react';
import { LabeledGroup } from '../../../components/LabeledGroup';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { ReorderList } from '../../../components/lists/ReorderList';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { SectionExcerpt } from '../shared/SectionExcerpt';
import { SectionTip } from '../shared/SectionTip';
import type { ItemList } from '../shared/useItemList';

interface ListContentProps<Item extends ListItem> extends PropsWithChildren {
  list: ItemList<Item>;
  hint?: string;
  dividerInset?: number;
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
}

/** The reorderable items of a section, its excerpt and its tip. `children` come first. */
export function ListContent<Item extends ListItem>({
  list,
  hint,
  dividerInset,
  renderItem,
  children,
}: ListContentProps<Item>): ReactNode {
  const resume = useCurrentResume();
  const { section, items, pluralNoun, getLabel, moveItem } = list;
  const reorderHint = items.length > 1 ? 'Drag to reorder' : undefined;
  return (
    <ScreenScrollView>
      {children}
      {items.length > 0 && (
        <LabeledGroup label={`Your ${pluralNoun}`} hint={hint ?? reorderHint}>
          <ReorderList
            items={items}
            getKey={({ id }) => id}
            getLabel={getLabel}
            renderItem={renderItem}
            dividerInset={dividerInset}
            onMove={moveItem}
          />
        </LabeledGroup>
      )}
      <SectionExcerpt resume={resume} sectionId={section.id} />
      <SectionTip topic={section.topic} />
    </ScreenScrollView>
  );
}

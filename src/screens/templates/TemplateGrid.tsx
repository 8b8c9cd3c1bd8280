import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type ViewToken } from 'react-native';
import { TEMPLATES } from '../../document/templates/registry';
import type { Template } from '../../document/templates/template';
import type { Resume } from '../../domain/resume/resumeSchema';
import { SPACING } from '../../theme/tokens';
import { TemplateCard } from './TemplateCard';

const COLUMN_COUNT = 2;
const ROW_COUNT = Math.ceil(TEMPLATES.length / COLUMN_COUNT);
const GUTTER = SPACING.xl;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

interface TemplateGridProps {
  resume: Resume;
  isSample: boolean;
  onSelect: (template: Template) => void;
}

/** Opens at the selected template. Only the cards in view have a web view. */
export function TemplateGrid({ resume, isSample, onSelect }: TemplateGridProps): ReactNode {
  const cardWidth = Math.floor((useWindowDimensions().width - (COLUMN_COUNT + 1) * GUTTER) / COLUMN_COUNT);
  const [{ viewableItems }, setViewability] = useState<{ viewableItems: ViewToken<Template>[] }>({ viewableItems: [] });
  const listRef = useRef<FlatList<Template>>(null);
  const hasScrolledRef = useRef(false);

  function scrollToSelectionOnce(_contentWidth: number, contentHeight: number): void {
    if (hasScrolledRef.current || contentHeight === 0) return;
    hasScrolledRef.current = true;
    const rowIndex = Math.floor(TEMPLATES.findIndex(({ id }) => id === resume.templateId) / COLUMN_COUNT);
    // Half of the previous row stays in view, to show that the list also scrolls up.
    const offset = ((rowIndex - 0.5) * contentHeight) / ROW_COUNT;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      aria-label="Template"
      data={TEMPLATES}
      numColumns={COLUMN_COUNT}
      renderItem={({ item: template }) => (
        <TemplateCard
          template={template}
          resume={resume}
          isSample={isSample}
          isVisible={viewableItems.some(({ item }) => item === template)}
          width={cardWidth}
          onSelect={() => onSelect(template)}
        />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={setViewability}
      onContentSizeChange={scrollToSelectionOnce}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: GUTTER },
  row: { gap: GUTTER },
});

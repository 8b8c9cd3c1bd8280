import { getSectionHref } from '../../components/navigation/getSectionHref';
import type { FixTarget } from '../../domain/review/finding';
import { getItemHref } from '../sections/items/itemRoute';

export function getFixHref(resumeId: string, target: FixTarget): string {
  if (target.kind === 'style') return `/resume/${resumeId}/preview?sheet=style`;
  const path =
    target.kind === 'item'
      ? getItemHref(resumeId, target.sectionId, target.itemId)
      : getSectionHref(resumeId, target.sectionId);
  return target.fieldName ? `${path}?focus=${target.fieldName}` : path;
}

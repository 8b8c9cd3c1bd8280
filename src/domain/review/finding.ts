import type { SectionId } from '../resume/sectionIds';

/** Where the user corrects a finding. `fieldName` is a form field path, such as `email` or `details.2.text`. */
export type FixTarget =
  | { kind: 'section'; sectionId: SectionId; fieldName?: string }
  | { kind: 'item'; sectionId: SectionId; itemId: string; fieldName: string }
  | { kind: 'style' };

export interface Finding {
  /** The action to take. */
  title: string;
  /** Names the item and the reason. */
  message: string;
  target: FixTarget;
}

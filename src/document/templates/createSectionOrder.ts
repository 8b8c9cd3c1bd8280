import type { MovableSectionKey } from '../../domain/resume/sectionIds';

/** Templates open and close with the same sections, and differ in the order of `middleSections`. */
export function createSectionOrder(middleSections: MovableSectionKey[]): MovableSectionKey[] {
  return ['objective', ...middleSections, 'languages', 'hobbies', 'declaration', 'signature'];
}

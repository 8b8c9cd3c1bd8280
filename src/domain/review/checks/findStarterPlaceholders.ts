import type { Resume } from '../../resume/resumeSchema';
import { OBJECTIVE_STARTERS } from '../../resume/starterTexts';
import type { Finding } from '../finding';

function isStarterPlaceholder(bracketedText: string): boolean {
  return OBJECTIVE_STARTERS.some(({ text }) => text.includes(bracketedText));
}

/** Checks only the objective, because a declaration starter is complete as it is. */
export function findStarterPlaceholders({ personal }: Resume): Finding[] {
  const placeholder = personal.objective.match(/\[[^[\]]+\]/g)?.find(isStarterPlaceholder);
  if (!placeholder) return [];
  return [
    {
      title: 'Fill in the blanks',
      message: `Objective still says “${placeholder}”.`,
      target: { kind: 'section', sectionId: 'objective', fieldName: 'objective' },
    },
  ];
}

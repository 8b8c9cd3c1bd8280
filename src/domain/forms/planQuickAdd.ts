import { compact, uniqWith } from 'es-toolkit';
import { isSameName } from '../text/isSameName';
import { splitBullets } from '../text/splitBullets';
import { createUniqueNameSchema } from './createUniqueNameSchema';

// The Latin, Arabic and two CJK commas, then the separators of a list that is copied from another resume.
const SEPARATORS = [',', '،', '，', '、', ';', '；', '|', '•', ' · '];
// A token is one character, except for a spaced dot and a number such as "1,000", whose comma separates nothing.
const TOKEN_PATTERN = / · |\d(?:,\d{3})+\b|./gu;

export interface QuickAddPlan {
  acceptedNames: string[];
  /** Duplicates, over-long names and names beyond the capacity. */
  rejectedNames: string[];
  /** Why the first invalid name was rejected. */
  errorMessage?: string;
}

function splitOutsideParentheses(line: string): string[] {
  const names = [''];
  let depth = 0;
  for (const token of line.match(TOKEN_PATTERN) ?? []) {
    if (token === '(' || token === '（') depth += 1;
    if (token === ')' || token === '）') depth = Math.max(0, depth - 1);
    if (depth === 0 && SEPARATORS.includes(token)) names.push('');
    else names[names.length - 1] += token;
  }
  return compact(names.map((name) => name.trim()));
}

/** Splits `text` on separators and lines, and accepts at most `capacity` valid names that are not in `existingNames`. */
export function planQuickAdd(text: string, existingNames: readonly string[], capacity: number): QuickAddPlan {
  const nameSchema = createUniqueNameSchema(existingNames);
  const plan: QuickAddPlan = { acceptedNames: [], rejectedNames: [] };
  for (const name of uniqWith(splitBullets(text).flatMap(splitOutsideParentheses), isSameName)) {
    const { error } = nameSchema.safeParse(name);
    if (error || plan.acceptedNames.length >= capacity) plan.rejectedNames.push(name);
    else plan.acceptedNames.push(name);
    plan.errorMessage ??= error?.issues[0]?.message;
  }
  return plan;
}

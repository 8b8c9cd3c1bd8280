import { MAX_LENGTH } from './limits';

const COPY_SUFFIX_PATTERN = / \(copy(?: \d+)?\)$/;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns "{title} (copy)", numbered until it is not in `existingTitles` and shortened to the title limit. */
export function buildCopyTitle(title: string, existingTitles: readonly string[]): string {
  const baseTitle = title.replace(COPY_SUFFIX_PATTERN, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    const prefix = baseTitle.slice(0, MAX_LENGTH.title - suffix.length).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
    const copyTitle = prefix.trimEnd() + suffix;
    if (!existingTitles.includes(copyTitle)) return copyTitle;
  }
}

import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { listBullets } from './jobBullets';

// Excludes the numeral in "phase I trial" and "as Analyst I within a year", and the letter in "I/O".
const SUBJECT_PATTERN =
  /(?:^| )(?<!(?: [A-Z]\w+|\b(?:[Pp]hase|[Ll]evel|[Tt]ype|[Tt]ier|[Ss]tage|[Cc]lass|[Pp]art|[Gg]rade|Title|Division)) )(I)(?=['’]| (?!and |or |to |in |for )[a-z])/;
// A capitalized pronoun counts only where a sentence starts, which excludes names such as "the My Account page".
const SENTENCE_START_PATTERN = /(?:^\W*|[.!?] )(My|We|Our)(?=['’ ])/;
const LOWERCASE_PATTERN = /(?:^| )(my|me|myself|we|our)(?=$|['’ ,;!]|\.(?!\w))/;

function findPronoun(text: string): string | undefined {
  return (SUBJECT_PATTERN.exec(text) ?? SENTENCE_START_PATTERN.exec(text) ?? LOWERCASE_PATTERN.exec(text))?.[1];
}

export function findFirstPersonPronouns({ experience }: Resume): Finding[] {
  return experience.flatMap(listBullets).flatMap(({ text, label, target }) => {
    const pronoun = findPronoun(text);
    if (!pronoun) return [];
    return { title: 'Drop the pronoun', message: `${label} reads better without “${pronoun}”.`, target };
  });
}

import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { listBullets } from './jobBullets';

// "I" counts only where a clause starts, which excludes "Phase I trial" and "I/O".
const SUBJECT_PATTERN =
  /(?:^\W*|[.,;:!?] |\b(?:and|but|so|as|that|which|where|when|while|after|before|because) )(I)(?=['’]| [a-z])/;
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

import type { Mention } from './rankKeywords';
import type { Sentence } from './splitSentences';

/**
 * Spelling cannot tell a tool outside the vocabulary from a brand, a client or a place. Such a name therefore stays
 * only in a requirement, or in a duty when the rest of the ad, which presents the employer, does not have it too.
 */
export function removeBrandNames(mentions: Mention[], sentences: Sentence[]): Mention[] {
  const employerText = sentences
    .filter(({ section }) => section !== 'requirements' && section !== 'duties')
    .map(({ text }) => text)
    .join('\n');

  return mentions.filter(({ text, evidence, section }) => {
    if (evidence !== 'name' || section === 'requirements') return true;
    return section === 'duties' && !employerText.includes(text);
  });
}

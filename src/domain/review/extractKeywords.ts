import { escapeRegExp } from 'es-toolkit';
import { normalizeMultiline } from '../text/normalizeText';
import { detectLanguage } from './keywords/detectLanguage';
import { findCandidates } from './keywords/findCandidates';
import { findEmployerNames } from './keywords/findEmployerNames';
import { rankKeywords } from './keywords/rankKeywords';
import { removeBrandNames } from './keywords/removeBrandNames';
import { splitSentences } from './keywords/splitSentences';

/** In an ad or sentence written in capitals, a capital does not mark a name or an acronym. */
function isUpperCaseProse(text: string): boolean {
  return !/[a-z]{2}/.test(text) && /[A-Z]{7}|[A-Z] [A-Z]/.test(text);
}

/** Returns up to 25 skills, tools, methods and qualifications that the ad asks for, most important first. */
export function extractKeywords(jobDescriptionText: string): string[] {
  const adText = normalizeMultiline(jobDescriptionText);
  const language = detectLanguage(adText);
  const isUpperCaseAd = isUpperCaseProse(adText);
  const employerPatterns = findEmployerNames(adText).map((name) => new RegExp(`\\b${escapeRegExp(name)}\\b`, 'g'));

  const sentences = splitSentences(adText);
  const mentions = sentences
    .filter(({ section }) => section !== 'benefits')
    .flatMap(({ text: rawText, section }) => {
      const maskedText = employerPatterns.reduce((text, pattern) => text.replace(pattern, '…'), rawText);
      const text = isUpperCaseAd || isUpperCaseProse(maskedText) ? maskedText.toLowerCase() : maskedText;
      return findCandidates({ text, section }, language).map((candidate) => ({ ...candidate, section }));
    });
  return rankKeywords(language.isEnglish ? removeBrandNames(mentions, sentences) : mentions);
}

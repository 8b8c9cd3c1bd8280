import { useMemo } from 'react';
import type { Resume } from '../../domain/resume/resumeSchema';
import type * as Extractor from '../../domain/review/extractKeywords';
import type * as Matcher from '../../domain/review/matchKeywords';

// Loaded on first use: indexing the vocabulary at launch would delay it.
/* eslint-disable @typescript-eslint/no-require-imports */
const loadExtractor = (): typeof Extractor => require('../../domain/review/extractKeywords');
const loadMatcher = (): typeof Matcher => require('../../domain/review/matchKeywords');
/* eslint-enable @typescript-eslint/no-require-imports */

/** Compares `resume` with its stored job ad. */
export function useKeywordMatch(resume: Resume): Matcher.KeywordMatch {
  const keywords = useMemo(() => loadExtractor().extractKeywords(resume.jobDescription), [resume.jobDescription]);
  return useMemo(() => loadMatcher().matchKeywords(keywords, resume), [keywords, resume]);
}

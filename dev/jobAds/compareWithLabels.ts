import { stem } from 'porter2';

/** `exact` needs the same stems. `partial` also accepts one more word on either side: "Sage" for "Sage 200". */
type Strictness = 'exact' | 'partial';

interface Comparison {
  correctCount: number;
  wrongKeywords: string[];
  missedLabels: string[];
}

// Independent of the extractor's tokenizer and synonyms, so that their errors count against it.
function getStems(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s/-]+/)
    .map((word) => stem(word));
}

function isEquivalent(keyword: string, spelling: string, strictness: Strictness): boolean {
  const [shorterStems = [], longerStems = []] = [keyword, spelling].map(getStems).sort((a, b) => a.length - b.length);
  const extraWordCount = longerStems.length - shorterStems.length;
  return (
    extraWordCount <= (strictness === 'exact' ? 0 : 1) &&
    ` ${longerStems.join(' ')} `.includes(` ${shorterStems.join(' ')} `)
  );
}

/** Pairs each keyword with at most one label and each label with at most one keyword, exact pairs first. */
export function compareWithLabels(keywords: string[], labels: string[], strictness: Strictness): Comparison {
  const wrongKeywords = new Set(keywords);
  const missedLabels = new Set(labels);
  for (const pass of new Set<Strictness>(['exact', strictness])) {
    for (const keyword of wrongKeywords) {
      const label = [...missedLabels].find((missedLabel) =>
        missedLabel.split('=').some((spelling) => isEquivalent(keyword, spelling, pass)),
      );
      if (!label) continue;
      wrongKeywords.delete(keyword);
      missedLabels.delete(label);
    }
  }
  return {
    correctCount: labels.length - missedLabels.size,
    wrongKeywords: [...wrongKeywords],
    missedLabels: [...missedLabels],
  };
}

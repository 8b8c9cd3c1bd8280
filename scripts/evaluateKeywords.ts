import { sumBy } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { compareWithLabels } from '../dev/jobAds/compareWithLabels';
import { type JobAdSetName, readJobAds } from '../dev/jobAds/readJobAds';
import { extractKeywords } from '../src/domain/review/extractKeywords';

function formatShare(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}% (${count}/${totalCount})`;
}

function printEvaluation(setName: JobAdSetName, printsErrors: boolean): void {
  const ads = readJobAds(setName).map((ad) => ({ ...ad, keywords: extractKeywords(ad.text) }));
  const keywordCount = sumBy(ads, ({ keywords }) => keywords.length);
  const labelCount = sumBy(ads, ({ labels }) => labels.length);

  console.log(`${setName}: ${ads.length} ads`);
  for (const strictness of ['exact', 'partial'] as const) {
    const correctCount = sumBy(ads, (ad) => compareWithLabels(ad.keywords, ad.labels, strictness).correctCount);
    const precision = formatShare(correctCount, keywordCount);
    console.log(`  ${strictness}: precision ${precision}, recall ${formatShare(correctCount, labelCount)}`);
  }
  if (!printsErrors) return;
  for (const { name, keywords, labels } of ads) {
    const { wrongKeywords, missedLabels } = compareWithLabels(keywords, labels, 'exact');
    console.log(`  ${name}\n    wrong: ${wrongKeywords.join(', ')}\n    missed: ${missedLabels.join(', ')}`);
  }
}

const { values } = parseArgs({ options: { errors: { type: 'boolean', default: false } } });
printEvaluation('tuning', values.errors);
printEvaluation('heldOut', values.errors);

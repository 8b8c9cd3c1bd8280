// Runs inside Hermes: prints how long the keyword code takes to load and to read ads of two lengths.
import accountantAd from '../../dev/jobAds/tuning/accountant.txt';
import nurseAd from '../../dev/jobAds/tuning/nurse.txt';
import softwareAd from '../../dev/jobAds/tuning/software.txt';
import { MAX_LENGTH } from '../../src/domain/limits';

declare function print(text: string): void;

// Published ads are about three times as long as the invented ones.
const typicalAd = [nurseAd, accountantAd, softwareAd].join('\n');
const longestAd = ''.padEnd(MAX_LENGTH.jobDescription, typicalAd);

async function printTimings(): Promise<void> {
  const loadStartMs = Date.now();
  const { extractKeywords } = await import('../../src/domain/review/extractKeywords');
  print(`  loading, once per launch: ${Date.now() - loadStartMs} ms`);
  for (const adText of [typicalAd, longestAd]) {
    const startMs = Date.now();
    const { length } = extractKeywords(adText);
    print(`  ${length} keywords from ${adText.length} characters: ${Date.now() - startMs} ms`);
  }
}

printTimings().catch((error: Error) => print(`${error.stack}`));

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

export type JobAdSetName = 'tuning' | 'heldOut';

interface JobAd {
  name: string;
  text: string;
  /** Model-labelled keywords. `=` joins spellings of one keyword. */
  labels: string[];
}

const labelsSchema = z.record(z.string(), z.array(z.string()));

export function readJobAds(setName: JobAdSetName): JobAd[] {
  const readText = (fileName: string): string => readFileSync(join(__dirname, setName, fileName), 'utf8');
  const labelsByName = labelsSchema.parse(JSON.parse(readText('labels.json')));
  return Object.entries(labelsByName).map(([name, labels]) => ({ name, text: readText(`${name}.txt`), labels }));
}

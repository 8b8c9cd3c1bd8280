import { range } from 'es-toolkit';
import { IMAGES_DIRECTORY, mapImagePaths } from '../../src/services/storage/imagePaths';
import { SAMPLE_IMAGE_BASE64_BY_PATH } from '../samples/sampleImages';
import { SAMPLE_RESUMES } from '../samples/sampleResumes';
import { createMaximalResume } from './createMaximalResume';
import { SAMPLE_COVER_LETTERS } from './sampleCoverLetters';
import type { SeedData } from './writeSeedData';

const LARGE_LIBRARY_RESUME_COUNT = 100;
// Images for every resume would exceed the browser's storage quota.
const RESUME_WITH_IMAGES_COUNT = 14;

export function createSampleSeedData(): SeedData {
  return {
    resumes: SAMPLE_RESUMES,
    coverLetters: SAMPLE_COVER_LETTERS,
    imageBase64ByPath: SAMPLE_IMAGE_BASE64_BY_PATH,
  };
}

export function createLargeLibrarySeedData(): SeedData {
  const imageBase64ByPath: Record<string, string> = {};
  const resumes = range(Math.ceil(LARGE_LIBRARY_RESUME_COUNT / SAMPLE_RESUMES.length))
    .flatMap(() => SAMPLE_RESUMES)
    .slice(0, LARGE_LIBRARY_RESUME_COUNT)
    .map((sample, index) => ({ ...sample, id: `library-${index + 1}`, title: `${sample.title} ${index + 1}` }))
    .map((resume, index) =>
      mapImagePaths(resume, (samplePath) => {
        if (index >= RESUME_WITH_IMAGES_COUNT) return null;
        const copyPath = samplePath.replace(`${IMAGES_DIRECTORY}/`, `${IMAGES_DIRECTORY}/${resume.id}-`);
        imageBase64ByPath[copyPath] = SAMPLE_IMAGE_BASE64_BY_PATH[samplePath] ?? '';
        return copyPath;
      }),
    );
  return { resumes, imageBase64ByPath };
}

export function createMaximalSeedData(): SeedData {
  return { resumes: SAMPLE_RESUMES.slice(0, 1).map(createMaximalResume) };
}

export const SEED_PRESETS = [
  { label: 'Load the samples', createSeedData: createSampleSeedData },
  { label: `Load ${LARGE_LIBRARY_RESUME_COUNT} resumes`, createSeedData: createLargeLibrarySeedData },
  { label: 'Load long text and full lists', createSeedData: createMaximalSeedData },
];

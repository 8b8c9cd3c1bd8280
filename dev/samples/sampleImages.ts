import sampleImages from './sampleImages.json';

/** The samples' photos and signatures by stored path. `npm run generate:samples` rasterizes them from artwork/. */
export const SAMPLE_IMAGE_BASE64_BY_PATH: Record<string, string> = sampleImages;

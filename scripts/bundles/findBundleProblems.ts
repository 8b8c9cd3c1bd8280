import { findUnusedFonts } from './findUnusedFonts';

const MAX_BUNDLE_SIZE_BYTES = 8_000_000;
const APP_ROOT_SOURCE = '/src/AppRoot.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|scripts|tests)\//;

/** Returns what disqualifies a release bundle. `sources` are its source map's paths, relative to the project root. */
export function findBundleProblems(sizeBytes: number, sources: string[]): string[] {
  const problems = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)).map((source) => `It contains ${source}`),
    ...findUnusedFonts(sources).map((fileName) => `It contains the unused font ${fileName}`),
  ];
  // A change in the format of source paths must fail the check instead of disabling it.
  if (!sources.includes(APP_ROOT_SOURCE)) problems.push(`Its source map does not list ${APP_ROOT_SOURCE}`);
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    problems.push(`Its size of ${sizeBytes} bytes exceeds ${MAX_BUNDLE_SIZE_BYTES}`);
  }
  return problems;
}

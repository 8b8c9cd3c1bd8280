import { MOVABLE_SECTION_KEYS } from '../../src/domain/resume/sectionIds';
import { importJsonResume, type JsonResumeImport } from '../../src/formats/jsonResume/importJsonResume';
import { buildSettings, creationContext } from './builders';

const TEMPLATE = { id: 'modern', defaultAccentColor: '#1F4FB8', defaultSectionOrder: MOVABLE_SECTION_KEYS };

/** Imports `json` as if it had been read from a file, with the default settings. */
export function importJson(json: unknown): JsonResumeImport {
  return importJsonResume(JSON.parse(JSON.stringify(json)), TEMPLATE, buildSettings(), creationContext);
}

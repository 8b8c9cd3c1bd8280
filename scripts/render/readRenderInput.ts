import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_IMAGE_BASE64_BY_PATH } from '../../dev/samples/sampleImages';
import { createSampleResume } from '../../dev/samples/sampleResumes';
import { DEFAULT_TEMPLATE } from '../../src/document/templates/registry';
import type { Template } from '../../src/document/templates/template';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { switchTemplate } from '../../src/domain/resume/templateDefaults';
import type { Settings } from '../../src/domain/settings';
import { isStoredDocument, parseResumeDocument } from '../../src/formats/backup/parseResumeDocument';
import { importJsonResume } from '../../src/formats/jsonResume/importJsonResume';
import { parseJsonFile } from '../../src/formats/parseJsonFile';
import { listImagePaths } from '../../src/services/storage/imagePaths';

export interface RenderInput {
  /** The template that the input itself names. */
  templateId: string;
  getResume(template: Template): Resume;
  imageBase64ByPath: Record<string, string>;
  /** What the input holds and the output will lack or show differently. */
  warnings: string[];
}

export const SAMPLE_INPUT: RenderInput = {
  templateId: DEFAULT_TEMPLATE.id,
  getResume: createSampleResume,
  imageBase64ByPath: SAMPLE_IMAGE_BASE64_BY_PATH,
  warnings: [],
};

function applyTemplate(resume: Resume, template: Template, settings: Settings): Resume {
  return resume.templateId === template.id ? resume : switchTemplate(resume, template, settings);
}

function readStoredResume(resume: Resume, inputDirectory: string, settings: Settings): RenderInput {
  const imageBase64ByPath: Record<string, string> = {};
  const warnings: string[] = [];
  for (const imagePath of listImagePaths(resume)) {
    const filePath = path.join(inputDirectory, imagePath);
    if (existsSync(filePath)) imageBase64ByPath[imagePath] = readFileSync(filePath, 'base64');
    else warnings.push(`Image ${filePath} does not exist and is left out.`);
  }
  return {
    templateId: resume.templateId,
    getResume: (template) => applyTemplate(resume, template, settings),
    imageBase64ByPath,
    warnings,
  };
}

/** Imports `json` once for each template, so that each prints in its own default section order. */
function readJsonResume(json: unknown, settings: Settings): RenderInput {
  const creationContext = { createId: randomUUID, now: new Date() };
  const { resume, notes } = importJsonResume(json, DEFAULT_TEMPLATE, settings, creationContext);
  return {
    templateId: resume.templateId,
    getResume: (template) =>
      applyTemplate(importJsonResume(json, template, settings, creationContext).resume, template, settings),
    imageBase64ByPath: {},
    warnings: notes.map(({ message }) => message),
  };
}

/** Reads JSON Resume, or a stored resume whose image paths are relative to the directory of `inputPath`. */
export function readRenderInput(inputPath: string, settings: Settings): RenderInput {
  if (!existsSync(inputPath)) throw new Error(`Input file ${inputPath} does not exist`);
  if (statSync(inputPath).isDirectory()) throw new Error(`Input ${inputPath} is a directory; expected a JSON file`);
  const json = parseJsonFile(readFileSync(inputPath));
  return isStoredDocument(json)
    ? readStoredResume(parseResumeDocument(json), path.dirname(inputPath), settings)
    : readJsonResume(json, settings);
}

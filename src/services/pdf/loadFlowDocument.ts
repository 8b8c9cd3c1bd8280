import type { Columns } from '../../document/blocks/block';
import { resolveResumeContent } from '../../document/content/resolveResumeContent';
import type { ResumeContent } from '../../document/content/resumeContent';
import {
  getCssFamily,
  getFontFileName,
  type FontFace,
  type FontSubset,
  type LoadedFont,
} from '../../document/fonts/fontFaces';
import { selectFonts } from '../../document/fonts/selectFonts';
import type { FlowDocument } from '../../document/layout/flowDocument';
import { PAPER_BY_SIZE } from '../../document/layout/paper';
import { getDocumentScale } from '../../document/styles/documentScale';
import { getTemplate } from '../../document/templates/registry';
import type { Template } from '../../document/templates/template';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import { inlineImages } from './inlineImages';
import type { LayoutServices } from './layoutServices';

async function loadFont({ fontLoader }: LayoutServices, face: FontFace, subset: FontSubset): Promise<LoadedFont> {
  const fileName = getFontFileName(face, subset);
  const base64 = await fontLoader.loadFontBase64(fileName);
  return { cssFamily: getCssFamily(face.family, subset), weight: face.weight, style: face.style, fileName, base64 };
}

/** Loads the images and fonts of a document that has the look of `resume` and the blocks from `buildColumns`. */
export async function loadFlowDocument(
  services: LayoutServices,
  resume: Resume,
  settings: Settings,
  buildColumns: (content: ResumeContent, template: Template) => Columns,
): Promise<FlowDocument> {
  const template = getTemplate(resume.templateId);
  const content = resolveResumeContent(await inlineImages(services, resume), settings, new Date());
  const columns = buildColumns(content, template);
  const { subset, faces } = selectFonts(template, columns);
  return {
    title: content.title,
    language: content.language,
    template,
    accentColor: resume.accentColor,
    scale: getDocumentScale(resume.style),
    paper: PAPER_BY_SIZE[settings.paperSize],
    fontSubset: subset,
    fonts: await Promise.all(faces.map((face) => loadFont(services, face, subset))),
    columns,
  };
}

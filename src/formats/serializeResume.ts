import { resolveResumeContent } from '../document/content/resolveResumeContent';
import type { Resume } from '../domain/resume/resumeSchema';
import type { Settings } from '../domain/settings';
import { exportJsonResume } from './jsonResume/exportJsonResume';
import { buildResumeText } from './plainText/buildResumeText';

/** A format other than PDF, named by its file extension. */
export type ExportFormat = 'docx' | 'txt' | 'json';

/** Returns the file content of `resume` in `format`. `now` decides which degrees print as expected. */
export async function serializeResume(
  resume: Resume,
  settings: Settings,
  format: ExportFormat,
  now: Date,
): Promise<string | Uint8Array> {
  switch (format) {
    case 'docx': {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers loading docx to its first use.
      const { buildResumeDocx }: typeof import('./docx/buildResumeDocx') = require('./docx/buildResumeDocx');
      return buildResumeDocx(resolveResumeContent(resume, settings, now), resume.accentColor, settings.paperSize);
    }
    case 'txt':
      return buildResumeText(resolveResumeContent(resume, settings, now));
    case 'json':
      return `${JSON.stringify(exportJsonResume(resume), null, 2)}\n`;
  }
}

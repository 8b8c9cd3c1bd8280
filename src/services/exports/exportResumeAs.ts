import { buildFileName } from '../../domain/buildFileName';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import { serializeResume, type ExportFormat } from '../../formats/serializeResume';
import type { ExportFile } from '../interfaces/sharing';
import type { Services } from '../Services';
import { writeExportFile } from './writeExportFile';

const MIME_TYPE_BY_FORMAT: Record<ExportFormat, string> = {
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  txt: 'text/plain',
  json: 'application/json',
};

/** Writes `resume` to `{fullName}_Resume.{format}` in a new export directory. */
export async function exportResumeAs(
  services: Pick<Services, 'cacheFiles'>,
  resume: Resume,
  settings: Settings,
  format: ExportFormat,
): Promise<ExportFile> {
  return writeExportFile(services, {
    fileName: buildFileName(resume.personal.fullName, 'Resume', format),
    mimeType: MIME_TYPE_BY_FORMAT[format],
    content: await serializeResume(resume, settings, format, new Date()),
  });
}

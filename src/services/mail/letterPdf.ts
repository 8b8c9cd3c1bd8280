import type { LetterInput } from '../../document/content/resolveLetterContent';
import { buildFileName } from '../../domain/buildFileName';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import type { ExportFile } from '../interfaces/sharing';
import { layoutCoverLetter } from '../pdf/layoutCoverLetter';
import { printDocument } from '../pdf/printDocument';
import type { Services } from '../Services';

export function getLetterFileName(resume: Resume): string {
  return buildFileName(resume.personal.fullName, 'Cover Letter', 'pdf');
}

export async function createLetterPdf(
  services: Services,
  resume: Resume,
  letter: LetterInput,
  settings: Settings,
): Promise<ExportFile> {
  const document = await layoutCoverLetter(services, resume, letter, settings);
  return printDocument(services, document, getLetterFileName(resume));
}

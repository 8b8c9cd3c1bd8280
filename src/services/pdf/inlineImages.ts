import type { Resume } from '../../domain/resume/resumeSchema';
import { getImageMimeType } from '../images/getImageMimeType';
import type { LayoutServices } from './layoutServices';

async function readDataUri({ documentFiles }: LayoutServices, path: string | null): Promise<string | null> {
  if (!path || !(await documentFiles.hasFile(path))) return null;
  return `data:${getImageMimeType(path)};base64,${await documentFiles.readBase64(path)}`;
}

/** Returns `resume` with data URIs instead of image paths. An image whose file is missing becomes `null`. */
export async function inlineImages(services: LayoutServices, resume: Resume): Promise<Resume> {
  const [photoUri, signatureUri] = await Promise.all([
    readDataUri(services, resume.personal.photoUri),
    readDataUri(services, resume.personal.signatureUri),
  ]);
  return { ...resume, personal: { ...resume.personal, photoUri, signatureUri } };
}

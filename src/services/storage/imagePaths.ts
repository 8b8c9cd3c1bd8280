import { uniq } from 'es-toolkit';
import type { Resume } from '../../domain/resume/resumeSchema';

export const IMAGES_DIRECTORY = 'images';

const IMAGE_PATH_PATTERN = new RegExp(`^${IMAGES_DIRECTORY}/[\\w-]+\\.\\w+$`);

/** Whether `path` names a file directly inside the images directory. */
function isImagePath(path: string | null): path is string {
  return path !== null && IMAGE_PATH_PATTERN.test(path);
}

export function listImagePaths({ personal }: Resume): string[] {
  return uniq([personal.photoUri, personal.signatureUri].filter(isImagePath));
}

/** Replaces the photo and signature paths. A path outside the images directory becomes `null`. */
export function mapImagePaths(resume: Resume, getNewPath: (imagePath: string) => string | null): Resume {
  const { photoUri, signatureUri } = resume.personal;
  return {
    ...resume,
    personal: {
      ...resume.personal,
      photoUri: isImagePath(photoUri) ? getNewPath(photoUri) : null,
      signatureUri: isImagePath(signatureUri) ? getNewPath(signatureUri) : null,
    },
  };
}

export function removeUnsafeImagePaths(resume: Resume): Resume {
  return mapImagePaths(resume, (imagePath) => imagePath);
}

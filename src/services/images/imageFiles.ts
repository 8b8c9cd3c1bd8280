import { randomUUID } from 'expo-crypto';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Services } from '../Services';
import { IMAGES_DIRECTORY, listImagePaths, mapImagePaths } from '../storage/imagePaths';

type ImageServices = Pick<Services, 'documentFiles'>;

/** Writes the image that a resume had at `sourcePath` to `destinationPath`. Resolves to false if there is none. */
type ImageWriter = (sourcePath: string, destinationPath: string) => Promise<boolean>;

// Every image gets a new name, so no image cache can show the previous content of a path.
function createImagePath(extension: string): string {
  return `${IMAGES_DIRECTORY}/${randomUUID()}.${extension}`;
}

/** Moves the file at `temporaryUri` into the images directory and returns its relative path. */
export async function storeImage(services: ImageServices, temporaryUri: string, extension: string): Promise<string> {
  const imagePath = createImagePath(extension);
  await services.documentFiles.moveFile(temporaryUri, imagePath);
  return imagePath;
}

export async function deleteImages({ documentFiles }: ImageServices, imagePaths: string[]): Promise<void> {
  await Promise.all(imagePaths.map((imagePath) => documentFiles.deletePath(imagePath)));
}

/** Returns `resume` with new image files, which `writeImage` fills. A failure leaves no file behind. */
export async function writeResumeImages(
  services: ImageServices,
  resume: Resume,
  writeImage: ImageWriter,
): Promise<Resume> {
  const newPathBySourcePath = new Map<string, string>();
  try {
    for (const sourcePath of listImagePaths(resume)) {
      const newPath = createImagePath(sourcePath.endsWith('.png') ? 'png' : 'jpg');
      newPathBySourcePath.set(sourcePath, newPath);
      if (!(await writeImage(sourcePath, newPath))) newPathBySourcePath.delete(sourcePath);
    }
  } catch (error) {
    await deleteImages(services, [...newPathBySourcePath.values()]);
    throw error;
  }
  return mapImagePaths(resume, (sourcePath) => newPathBySourcePath.get(sourcePath) ?? null);
}

/** Returns `resume` with its own copies of its images. The path of a missing file becomes `null`. */
export function copyResumeImages(services: ImageServices, resume: Resume): Promise<Resume> {
  return writeResumeImages(services, resume, async (sourcePath, destinationPath) => {
    if (!(await services.documentFiles.hasFile(sourcePath))) return false;
    await services.documentFiles.copyFile(sourcePath, destinationPath);
    return true;
  });
}

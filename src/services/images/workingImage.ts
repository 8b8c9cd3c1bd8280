import { getBoundsSize, type Bounds } from '../../domain/images/geometry';
import type { ImageKind } from '../../domain/images/imageKind';
import type { ImageOperations, PickedImage, ProcessedImage } from '../interfaces/images';
import type { Services } from '../Services';
import { getImageMimeType } from './getImageMimeType';
import { storeImage } from './imageFiles';

type ImageServices = Pick<Services, 'imageProcessor' | 'documentFiles'>;

/** The temporary copy that the cropper shows. It is a PNG when its source may be transparent. */
export interface WorkingImage extends ProcessedImage {
  kind: ImageKind;
  format: ImageOperations['format'];
  /** Whether it is a copy of the image that the resume already has. */
  isStored: boolean;
}

export interface ImageEdit {
  rotationDegrees: number;
  /** In pixels of the rotated working image. */
  crop: Bounds;
}

// A signature prints at most 60 mm wide, which is 709 px at 300 dpi.
export const MAX_SIDE_PX: Record<ImageKind, number> = { photo: 600, signature: 720 };

const JPEG_QUALITY = 0.8;
const PHOTO_BACKGROUND_COLOR = '#FFFFFF';
// Leaves enough detail for a tight crop, within the texture size that every phone can display.
const WORKING_OPERATIONS = { maxSidePx: 3000, quality: 0.95 };
const OPAQUE_MIME_TYPE_PATTERN = /^image\/(jpe?g|hei[cf])$/;

async function createWorkingImage(
  services: ImageServices,
  kind: ImageKind,
  { uri, mimeType }: PickedImage,
): Promise<WorkingImage> {
  const format = OPAQUE_MIME_TYPE_PATTERN.test(mimeType ?? '') ? 'jpeg' : 'png';
  const image = await services.imageProcessor.processImage(uri, { ...WORKING_OPERATIONS, format });
  return { ...image, kind, format, isStored: false };
}

/** Also deletes the picker's file, which can carry location metadata. */
export async function openPickedImage(
  services: ImageServices,
  kind: ImageKind,
  pickedImage: PickedImage,
): Promise<WorkingImage> {
  try {
    return await createWorkingImage(services, kind, pickedImage);
  } finally {
    await services.imageProcessor.deleteTemporaryImage(pickedImage.uri);
  }
}

export async function openStoredImage(services: ImageServices, kind: ImageKind, path: string): Promise<WorkingImage> {
  const storedImage = { uri: services.documentFiles.getUri(path), mimeType: getImageMimeType(path) };
  return { ...(await createWorkingImage(services, kind, storedImage)), isStored: true };
}

/** Stores `image` with `edit` applied and returns the relative path of the new file. A photo is always a JPEG. */
export async function storeEditedImage(
  services: ImageServices,
  image: WorkingImage,
  { rotationDegrees, crop }: ImageEdit,
): Promise<string> {
  const format = image.kind === 'photo' ? 'jpeg' : image.format;
  const { uri } = await services.imageProcessor.processImage(image.uri, {
    rotationDegrees,
    crop: { x: crop.left, y: crop.top, ...getBoundsSize(crop) },
    maxSidePx: MAX_SIDE_PX[image.kind],
    backgroundColor: format === image.format ? undefined : PHOTO_BACKGROUND_COLOR,
    format,
    quality: JPEG_QUALITY,
  });
  try {
    return await storeImage(services, uri, format === 'png' ? 'png' : 'jpg');
  } catch (error) {
    await services.imageProcessor.deleteTemporaryImage(uri);
    throw error;
  }
}

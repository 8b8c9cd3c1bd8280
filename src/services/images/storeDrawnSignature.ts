import { rasterizeStrokes } from '../../domain/images/rasterizeStrokes';
import { PEN, type Stroke } from '../../domain/images/strokeGeometry';
import type { Services } from '../Services';
import { IMAGES_DIRECTORY } from '../storage/imagePaths';
import { encodeMaskPng } from './encodeMaskPng';
import { storeImage } from './imageFiles';
import { MAX_SIDE_PX } from './workingImage';

const TEMPORARY_PATH = `${IMAGES_DIRECTORY}/drawing.png`;

/** Stores `strokes` as a trimmed, transparent PNG and returns its relative path. */
export async function storeDrawnSignature(
  services: Pick<Services, 'cacheFiles' | 'documentFiles'>,
  strokes: readonly Stroke[],
): Promise<string> {
  const { cacheFiles } = services;
  try {
    // Writing is not atomic, so the file is completed in the cache and then moved.
    await cacheFiles.writeFile(
      TEMPORARY_PATH,
      encodeMaskPng(rasterizeStrokes(strokes, MAX_SIDE_PX.signature), PEN.color),
    );
    return await storeImage(services, cacheFiles.getUri(TEMPORARY_PATH), 'png');
  } finally {
    await cacheFiles.deletePath(TEMPORARY_PATH);
  }
}

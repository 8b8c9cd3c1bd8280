/** A stored image is a PNG or a JPEG. */
export function getImageMimeType(imagePath: string): string {
  return imagePath.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the document directory. */
  path: string;
}

export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactNode {
  const { documentFiles } = useServices();
  // The default disk cache would keep a copy of a photo after the user deleted it.
  return <Image {...imageProps} source={{ uri: documentFiles.getUri(path) }} cachePolicy="memory" />;
}

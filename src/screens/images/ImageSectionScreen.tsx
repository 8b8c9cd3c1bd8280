import type { ReactNode } from 'react';
import type { ImageKind } from '../../domain/images/imageKind';
import { CropEditor } from './crop/CropEditor';
import { DrawEditor } from './draw/DrawEditor';
import { PermissionDenied } from './PermissionDenied';
import { PhotoOverview } from './PhotoOverview';
import { SignatureOverview } from './SignatureOverview';
import { useImageSection } from './useImageSection';

export function PhotoScreen(): ReactNode {
  return <ImageSectionScreen kind="photo" />;
}

export function SignatureScreen(): ReactNode {
  return <ImageSectionScreen kind="signature" />;
}

function ImageSectionScreen({ kind }: { kind: ImageKind }): ReactNode {
  const section = useImageSection(kind);
  const { step } = section;
  switch (step.name) {
    case 'overview':
      return kind === 'photo' ? <PhotoOverview section={section} /> : <SignatureOverview section={section} />;
    case 'denied':
      return <PermissionDenied section={section} source={step.source} />;
    case 'crop':
      return <CropEditor key={step.image.uri} section={section} image={step.image} />;
    case 'draw':
      return <DrawEditor section={section} />;
  }
}

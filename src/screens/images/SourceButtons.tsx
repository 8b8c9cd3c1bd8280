import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { EqualColumns } from '../../components/layout/EqualColumns';
import type { ImageSection } from './useImageSection';

export function SourceButtons({ section }: { section: ImageSection }): ReactNode {
  const buttonProps = { variant: 'tonal', isDisabled: section.isOpening || section.isSaving } as const;
  return (
    <EqualColumns>
      <AppButton {...buttonProps} icon="camera-outline" label="Camera" onPress={() => section.pickImage('camera')} />
      <AppButton {...buttonProps} icon="image-outline" label="Gallery" onPress={() => section.pickImage('gallery')} />
    </EqualColumns>
  );
}

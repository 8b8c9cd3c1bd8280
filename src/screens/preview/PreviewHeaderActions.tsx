import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppButton } from '../../components/controls/AppButton';
import { AppIconButton } from '../../components/controls/AppIconButton';

// In a narrower header, a labeled Style button would truncate the page count and template name.
const MIN_WIDTH_FOR_LABEL = 380;

interface PreviewHeaderActionsProps {
  isDisabled: boolean;
  onOpenStyle: () => void;
  onOpenMenu: () => void;
}

export function PreviewHeaderActions({ isDisabled, onOpenStyle, onOpenMenu }: PreviewHeaderActionsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const styleButtonProps = { icon: 'tune-variant', label: 'Style', isDisabled, onPress: onOpenStyle } as const;

  return (
    <>
      {width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
        <AppButton {...styleButtonProps} isCompact variant="tonal" />
      ) : (
        <AppIconButton {...styleButtonProps} color="onSecondaryContainer" fillColor="secondaryContainer" />
      )}
      <AppIconButton icon="dots-vertical" label="More options" isDisabled={isDisabled} onPress={onOpenMenu} />
    </>
  );
}

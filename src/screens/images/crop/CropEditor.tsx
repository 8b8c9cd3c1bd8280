import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppButton } from '../../../components/controls/AppButton';
import { LabeledGroup } from '../../../components/LabeledGroup';
import { BottomActionBar } from '../../../components/layout/BottomActionBar';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { getInitialCrop, rotateCrop } from '../../../domain/images/cropGeometry';
import { getRotatedSize } from '../../../domain/images/geometry';
import { useIsLargeFontScale } from '../../../hooks/useIsLargeFontScale';
import type { ImageEdit, WorkingImage } from '../../../services/images/workingImage';
import { CardToolbar } from '../CardToolbar';
import { EditorCard } from '../EditorCard';
import { ImageEditorScreen } from '../ImageEditorScreen';
import { SourceButtons } from '../SourceButtons';
import type { ImageSection } from '../useImageSection';
import { CropButtons } from './CropButtons';
import { CropCanvas } from './CropCanvas';
import type { CropControlProps } from './cropControlProps';
import { CropExcerpt } from './CropExcerpt';

const CANVAS_HEIGHT_RATIO = 0.42;

export function CropEditor({ section, image }: { section: ImageSection; image: WorkingImage }): ReactNode {
  const canvasHeight = Math.round(useWindowDimensions().height * CANVAS_HEIGHT_RATIO);
  const isLargeFontScale = useIsLargeFontScale();
  const shape = image.kind === 'photo' ? 'square' : 'free';
  const initialEdit: ImageEdit = { rotationDegrees: 0, crop: getInitialCrop(image, shape) };
  const [edit, setEdit] = useState(initialEdit);
  const [areButtonsVisible, setAreButtonsVisible] = useState(false);
  const { rotationDegrees, crop } = edit;
  const imageSize = getRotatedSize(image, rotationDegrees);
  const cropProps: CropControlProps = {
    crop,
    imageSize,
    shape,
    onChange: (newCrop) => setEdit({ rotationDegrees, crop: newCrop }),
  };

  function handleRotate(): void {
    setEdit({ rotationDegrees: (rotationDegrees + 90) % 360, crop: rotateCrop(crop, imageSize) });
  }

  // The footer is omitted where it would leave too little height for the scroll view.
  const hasFooter = !isLargeFontScale && !areButtonsVisible;
  const sourceButtons = <SourceButtons section={section} />;
  return (
    <ImageEditorScreen
      section={section}
      title={`Crop ${image.kind}`}
      hasChanges={!image.isStored || !isEqual(edit, initialEdit)}
      onSave={() => section.saveCrop(image, edit)}
      footer={hasFooter && <BottomActionBar>{sourceButtons}</BottomActionBar>}
    >
      <EditorCard>
        <CropCanvas {...cropProps} image={image} rotationDegrees={rotationDegrees} height={canvasHeight} />
        <CardToolbar>
          <AppButton isCompact variant="text" icon="rotate-right" label="Rotate" onPress={handleRotate} />
          <AppButton isCompact variant="text" icon="crop-free" label="Reset" onPress={() => setEdit(initialEdit)} />
          <AppButton
            isCompact
            variant="text"
            icon={areButtonsVisible ? 'chevron-up' : 'cursor-move'}
            label="Adjust"
            accessibilityLabel={areButtonsVisible ? 'Hide adjust buttons' : 'Adjust with buttons'}
            onPress={() => setAreButtonsVisible(!areButtonsVisible)}
          />
        </CardToolbar>
      </EditorCard>
      <ScreenScrollView>
        {areButtonsVisible && <CropButtons {...cropProps} />}
        <CropExcerpt image={image} edit={edit} />
        {!hasFooter && <LabeledGroup label="Use another picture">{sourceButtons}</LabeledGroup>}
      </ScreenScrollView>
    </ImageEditorScreen>
  );
}

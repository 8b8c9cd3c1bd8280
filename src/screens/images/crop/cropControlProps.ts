import type { CropShape } from '../../../domain/images/cropHandles';
import type { Bounds, Size } from '../../../domain/images/geometry';

/** The props of a control that edits a crop. Lengths are in pixels of the rotated image. */
export interface CropControlProps {
  crop: Bounds;
  imageSize: Size;
  shape: CropShape;
  onChange: (crop: Bounds) => void;
}

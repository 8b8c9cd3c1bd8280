export type ImageSource = 'camera' | 'gallery';

/** A temporary file from the picker. It can be in any format and can carry EXIF metadata. */
export interface PickedImage {
  uri: string;
  mimeType: string | null;
}

export interface ImagePicker {
  /** Reads the permission without prompting. */
  hasPermission(source: ImageSource): Promise<boolean>;
  requestPermission(source: ImageSource): Promise<boolean>;
  /** Resolves to `null` when the user cancels. */
  pickImage(source: ImageSource): Promise<PickedImage | null>;
  /** Returns, once, an image that was picked while Android destroyed the activity. */
  getPendingImage(): Promise<PickedImage | null>;
}

export interface CropRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Operations apply in the order of these fields, after the EXIF orientation. */
export interface ImageOperations {
  /** Clockwise. */
  rotationDegrees?: number;
  /** In pixels of the rotated image. It is rounded and clamped to the image. */
  crop?: CropRectangle;
  /** Upper bound for the longer side. An image is never upscaled. */
  maxSidePx?: number;
  /** A CSS color that replaces transparency, which JPEG otherwise turns black. */
  backgroundColor?: string;
  format: 'jpeg' | 'png';
  /** JPEG quality from 0 to 1. */
  quality: number;
}

/** A temporary, upright image file without metadata. */
export interface ProcessedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  processImage(uri: string, operations: ImageOperations): Promise<ProcessedImage>;
  /** Deletes a picked or processed temporary file. A missing file is not an error. */
  deleteTemporaryImage(uri: string): Promise<void>;
}

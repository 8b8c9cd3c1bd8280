import { getBoundsSize, type Bounds, type Size } from '../../../domain/images/geometry';

/** States the size and position of `crop` for screen readers. */
export function describeCrop(crop: Bounds, imageSize: Size): string {
  const { width, height } = getBoundsSize(crop);
  const formatPercent = (ratio: number): string => `${Math.round(100 * ratio)}%`;
  return [
    `${formatPercent(width / imageSize.width)} wide`,
    `${formatPercent(height / imageSize.height)} high`,
    `${formatPercent(crop.left / imageSize.width)} from the left`,
    `${formatPercent(crop.top / imageSize.height)} from the top`,
  ].join(', ');
}

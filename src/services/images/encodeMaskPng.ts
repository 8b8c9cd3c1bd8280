import { colord } from 'colord';
import { buf as computeCrc32 } from 'crc-32';
import { range } from 'es-toolkit';
import { strToU8, zlibSync } from 'fflate';
import type { AlphaMask } from '../../domain/images/rasterizeStrokes';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
/** Deflate compression, adaptive filtering, no interlacing. */
const DEFAULT_METHODS = [0, 0, 0];

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeChunk(type: string, data: number[] | Uint8Array): number[] {
  const typeAndData = [...strToU8(type), ...data];
  return [...encodeUint32(data.length), ...typeAndData, ...encodeUint32(computeCrc32(typeAndData))];
}

/** Prefixes each row with a zero byte, which selects no filter. */
function buildScanlines({ width, height, alphas }: AlphaMask): Uint8Array {
  const scanlines = new Uint8Array((width + 1) * height);
  for (const y of range(height)) scanlines.set(alphas.subarray(y * width, (y + 1) * width), y * (width + 1) + 1);
  return scanlines;
}

/** Encodes `mask` as a transparent PNG. Its palette holds `color` at all 256 opacities, so each alpha is an index. */
export function encodeMaskPng(mask: AlphaMask, color: string): Uint8Array {
  const { r, g, b } = colord(color).toRgb();
  const paletteAlphas = range(2 ** BIT_DEPTH);
  const paletteColors = paletteAlphas.flatMap(() => [r, g, b]);
  const dimensions = [mask.width, mask.height].flatMap(encodeUint32);
  return Uint8Array.from([
    ...PNG_SIGNATURE,
    ...encodeChunk('IHDR', [...dimensions, BIT_DEPTH, INDEXED_COLOR_TYPE, ...DEFAULT_METHODS]),
    ...encodeChunk('PLTE', paletteColors),
    ...encodeChunk('tRNS', paletteAlphas),
    ...encodeChunk('IDAT', zlibSync(buildScanlines(mask))),
    ...encodeChunk('IEND', []),
  ]);
}

import type { RawPixels } from '../platform/fax';
import {
  BODY_HEIGHT,
  PAGE_WIDTH,
  ROW_BYTE_COUNT,
  transformSize,
  type Bitmap,
  type PageLayout,
} from './page-layout';
import { computeThresholds, TILE_SIZE } from './thresholds';

function hasAlphaFirst({ pixelFormat }: RawPixels): boolean {
  if (!['RGBA', 'BGRA', 'ARGB', 'ABGR'].includes(pixelFormat)) {
    throw new Error(`pixelFormat must have the channels R, G, B and A, received ${pixelFormat}`);
  }
  return pixelFormat.startsWith('A');
}

/**
 * Returns the luminance (0 to 255) of a little-endian pixel on white. Red and blue have the same
 * weight, so their order does not matter.
 */
function getLuminance(pixel: number, isAlphaFirst: boolean): number {
  const color = isAlphaFirst ? pixel >> 8 : pixel;
  const alpha = (isAlphaFirst ? pixel : pixel >> 24) & 255;
  const sum = (color & 255) + 2 * ((color >> 8) & 255) + ((color >> 16) & 255);
  return (sum >> 2) + 255 - alpha;
}

/** The pixel at (x, y) of the transformed image has the index `origin + x * xStep + y * yStep`. */
function getIndexing(pixels: RawPixels, layout: PageLayout) {
  const { width, height } = transformSize(pixels, layout);
  const [xStride, yStride] = layout.swapsAxes ? [pixels.width, 1] : [1, pixels.width];
  const xOrigin = layout.mirrorsX ? (width - 1) * xStride : 0;
  const yOrigin = layout.mirrorsY ? (height - 1) * yStride : 0;
  return {
    origin: xOrigin + yOrigin,
    xStep: layout.mirrorsX ? -xStride : xStride,
    yStep: layout.mirrorsY ? -yStride : yStride,
  };
}

/** Converts pixels of `layout.scaledSize` to black and white, centred in the body of a page. */
export function createPageBody(pixels: RawPixels, layout: PageLayout): Bitmap {
  const { width, height } = transformSize(pixels, layout);
  const { origin, xStep, yStep } = getIndexing(pixels, layout);
  const source = new Int32Array(pixels.buffer);
  const isAlphaFirst = hasAlphaFirst(pixels);
  const thresholds = computeThresholds({ width, height }, (x, y) =>
    getLuminance(source[origin + x * xStep + y * yStep] ?? 0, isAlphaFirst),
  );

  const body = new Uint8Array(ROW_BYTE_COUNT * BODY_HEIGHT);
  const left = Math.floor((PAGE_WIDTH - width) / 2);
  const top = Math.floor((BODY_HEIGHT - height) / 2);
  for (let y = 0; y < height; y++) {
    let sourceIndex = origin + y * yStep;
    let bitIndex = (top + y) * PAGE_WIDTH + left;
    const rowEnd = bitIndex + width;
    for (const threshold of thresholds[Math.floor(y / TILE_SIZE)] ?? []) {
      const tileEnd = Math.min(bitIndex + TILE_SIZE, rowEnd);
      for (; bitIndex < tileEnd; bitIndex++, sourceIndex += xStep) {
        if (getLuminance(source[sourceIndex] ?? 0, isAlphaFirst) < threshold) {
          setBlack(body, bitIndex);
        }
      }
    }
  }
  return body;
}

/** `bitIndex` is `y * PAGE_WIDTH + x`. */
export function setBlack(bitmap: Bitmap, bitIndex: number): void {
  bitmap[bitIndex >> 3] = (bitmap[bitIndex >> 3] ?? 0) | (0x80 >> (bitIndex & 7));
}

export function rotateHalfTurn(bitmap: Bitmap): Bitmap {
  const mirroredBytes = Array.from({ length: 256 }, (_, byte) =>
    parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
  );
  return bitmap.map(byte => mirroredBytes[byte] ?? 0).reverse();
}

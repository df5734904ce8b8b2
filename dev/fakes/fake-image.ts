import type { DecodedImage, RawPixels, Size } from '../../src/domain/platform/fax';

/** Returns the luminance (0 to 255) at a position whose coordinates run from 0 to 1. */
export type Painter = (x: number, y: number) => number;

export function paintPixels({ width, height }: Size, paint: Painter): RawPixels {
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = 0xff000000 | ((paint(x / width, y / height) & 0xff) * 0x010101);
    }
  }
  return { width, height, buffer: pixels.buffer, pixelFormat: 'RGBA' };
}

/** True on the strokes of 40 lines of 100 letters, inside a margin. */
export function isLetterInk(x: number, y: number): boolean {
  const isInsideMargin = x > 0.1 && x < 0.9 && y > 0.1 && y < 0.9;
  return isInsideMargin && (y * 50) % 1 < 0.4 && (x * 125) % 1 < 0.3;
}

/** A letter photographed by a window: the light fades to the right, and a shadow covers a corner. */
export const paintPhotographedLetter: Painter = (x, y) => {
  const shadowDepth = Math.min(Math.max((x + y - 1.2) * 25, 0), 1);
  const paper = (235 - 70 * x) * (1 - 0.5 * shadowDepth);
  return isLetterInk(x, y) ? paper * 0.4 : paper;
};

export function createFakeImage(paint: Painter): DecodedImage {
  return {
    width: 2100,
    height: 2970,
    orientation: 1,
    readPixels: size => Promise.resolve(paintPixels(size, paint)),
  };
}

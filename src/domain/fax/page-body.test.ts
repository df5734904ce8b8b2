import fc from 'fast-check';
import {
  isLetterInk,
  paintPhotographedLetter,
  paintPixels,
  type Painter,
} from '../../../dev/fakes/fake-image';
import { isBlackAt } from '../../../dev/testing/fax-bitmaps';
import { createPageBody, rotateHalfTurn } from './page-body';
import { getPageLayout, type Bitmap } from './page-layout';

const A4_PORTRAIT = { width: 2100, height: 2970, orientation: 1 };
const SQUARE = { width: 256, height: 256 };
const CENTRE = [864, 1112] as const;

function convertPage(paint: Painter): Bitmap {
  const layout = getPageLayout(A4_PORTRAIT);
  return createPageBody(paintPixels(layout.scaledSize, paint), layout);
}

/** Converts a small square, which lands in the centre of the body. */
function convertSquare(paint: Painter, image = A4_PORTRAIT): Bitmap {
  return createPageBody(paintPixels(SQUARE, paint), getPageLayout(image));
}

function listBlackCorners(body: Bitmap): string[] {
  const corners = {
    topLeft: [-120, -120],
    topRight: [120, -120],
    bottomLeft: [-120, 120],
    bottomRight: [120, 120],
  } as const;
  return Object.entries(corners)
    .filter(([, [x, y]]) => isBlackAt(body, CENTRE[0] + x, CENTRE[1] + y))
    .map(([name]) => name);
}

const paintTopLeftMark: Painter = (x, y) => (x < 0.1 && y < 0.1 ? 0 : 255);
const paintStripe =
  (ink: number, paper: number): Painter =>
  x =>
    Math.abs(x - 0.5) < 0.02 ? ink : paper;

describe('layout', () => {
  test('fits A4 under the header, in fax pixels', () => {
    expect(getPageLayout(A4_PORTRAIT).scaledSize).toEqual({ width: 1680, height: 2224 });
  });

  test('fits an image of any size into the body', () => {
    const edge = fc.integer({ min: 1, max: 30_000 });
    const orientation = fc.integer({ min: 1, max: 8 });
    fc.assert(
      fc.property(fc.record({ width: edge, height: edge, orientation }), image => {
        const edges = Object.values({ ...getPageLayout(image).scaledSize });

        expect(Math.min(...edges)).toBeGreaterThan(0);
        expect(Math.min(...edges)).toBeLessThanOrEqual(1728);
        expect(Math.max(...edges)).toBeLessThanOrEqual(2224);
      }),
    );
  });

  test.each([
    [1, 'topLeft'],
    [2, 'topRight'],
    [3, 'bottomRight'],
    [4, 'bottomLeft'],
    [5, 'topLeft'],
    [6, 'topRight'],
    [7, 'bottomRight'],
    [8, 'bottomLeft'],
  ])('EXIF orientation %i moves the first stored pixel to %s', (orientation, expectedCorner) => {
    const body = convertSquare(paintTopLeftMark, { ...SQUARE, orientation });

    expect(listBlackCorners(body)).toEqual([expectedCorner]);
  });

  test('rotates a landscape image clockwise', () => {
    const body = convertSquare(paintTopLeftMark, { width: 400, height: 300, orientation: 1 });

    expect(listBlackCorners(body)).toEqual(['topRight']);
  });

  test('a half turn moves the first pixel to the last', () => {
    expect(rotateHalfTurn(Uint8Array.of(0x80, 0, 0))).toEqual(Uint8Array.of(0, 0, 1));
  });
});

describe('black and white', () => {
  test('an unevenly lit letter differs from the printed one in under 0.1 % of its bytes', () => {
    const printed = convertPage((x, y) => (isLetterInk(x, y) ? 0 : 255));

    const photographed = convertPage(paintPhotographedLetter);

    const differingBytes = photographed.filter((byte, index) => byte !== printed[index]);
    expect(differingBytes.length).toBeLessThan(480);
  });

  test('a pencil stroke becomes black', () => {
    expect(isBlackAt(convertSquare(paintStripe(150, 210)), ...CENTRE)).toBe(true);
  });

  test('a grey table cell beside black print becomes white', () => {
    const body = convertSquare((x, y) => Math.min(paintTopLeftMark(x, y), x > 0.4 ? 195 : 255));

    expect(listBlackCorners(body)).toEqual(['topLeft']);
  });

  test('a large black area stays filled', () => {
    expect(
      isBlackAt(
        convertSquare(x => (x > 0.1 ? 20 : 255)),
        ...CENTRE,
      ),
    ).toBe(true);
  });

  test('a blank page with sensor noise stays white', () => {
    const body = convertSquare((x, y) => 180 + 12 * Math.sin(x * 9001 + y * y * 7919));

    expect(body.some(byte => byte !== 0)).toBe(false);
  });

  test.each([
    ['RGBA', [0, 0, 0, 255]],
    ['BGRA', [0, 0, 0, 255]],
    ['ARGB', [255, 0, 0, 0]],
  ])('in %s, opaque black is black and transparency is white', (pixelFormat, blackPixel) => {
    const { buffer } = Uint8Array.of(...blackPixel, 0, 0, 0, 0);

    const body = createPageBody(
      { width: 2, height: 1, buffer, pixelFormat },
      getPageLayout(A4_PORTRAIT),
    );

    expect([isBlackAt(body, 863, 1111), isBlackAt(body, 864, 1111)]).toEqual([true, false]);
  });
});

import fc from 'fast-check';
import { readExifOrientation } from './exif';

const JFIF_SEGMENT = 'ffe0 0004 0000';
const EXIF_START = 'ffe1 001e 457869660000';
const BIG_ENDIAN_TIFF = '4d4d002a 00000008 0001 0112 0003 00000001 00060000';
const LITTLE_ENDIAN_TIFF = '49492a00 08000000 0100 1201 0300 01000000 08000000';

const createJpeg = (...parts: string[]) =>
  Buffer.from(`ffd8${parts.join('')}`.replaceAll(' ', ''), 'hex');

test('reads a big-endian orientation', () => {
  expect(readExifOrientation(createJpeg(EXIF_START, BIG_ENDIAN_TIFF))).toBe(6);
});

test('reads a little-endian orientation after another segment', () => {
  expect(readExifOrientation(createJpeg(JFIF_SEGMENT, EXIF_START, LITTLE_ENDIAN_TIFF))).toBe(8);
});

test('takes a JPEG without EXIF data for upright', () => {
  expect(readExifOrientation(createJpeg(JFIF_SEGMENT))).toBe(1);
});

test('takes damaged EXIF data for upright', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(readExifOrientation(Buffer.concat([createJpeg(EXIF_START), bytes]))).toBe(1);
    }),
  );
});

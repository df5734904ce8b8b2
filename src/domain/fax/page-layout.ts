import type { Size } from '../platform/fax';

/** Rows of `ROW_BYTE_COUNT` bytes. A set bit is black, and the highest bit is the leftmost pixel. */
export type Bitmap = Uint8Array;

export const PAGE_WIDTH = 1728;
export const ROW_BYTE_COUNT = PAGE_WIDTH / 8;
/** 297 mm at 7.7 rows a millimetre. */
export const PAGE_HEIGHT = 2287;
export const HEADER_HEIGHT = 63;
export const BODY_HEIGHT = PAGE_HEIGHT - HEADER_HEIGHT;
/** The long edge of an A4 page that is `PAGE_WIDTH` square pixels wide. */
export const PDF_RENDER_LENGTH = 2444;
/** The EXIF orientation that needs no transform. */
export const UPRIGHT = 1;

// Fax pixels are taller than wide, so a square has fewer rows than columns.
const ROWS_PER_COLUMN = PAGE_HEIGHT / 297 / (PAGE_WIDTH / 210);

/** Applied in this order: swap the axes, then mirror the result. */
interface Transform {
  swapsAxes: boolean;
  mirrorsX: boolean;
  mirrorsY: boolean;
}

export interface PageLayout extends Transform {
  /** The size to scale the image to, before the transform. */
  scaledSize: Size;
}

function getExifTransform(orientation: number): Transform {
  return {
    swapsAxes: [5, 6, 7, 8].includes(orientation),
    mirrorsX: [2, 3, 6, 7].includes(orientation),
    mirrorsY: [3, 4, 7, 8].includes(orientation),
  };
}

function rotateClockwise({ swapsAxes, mirrorsX, mirrorsY }: Transform): Transform {
  return { swapsAxes: !swapsAxes, mirrorsX: !mirrorsY, mirrorsY: mirrorsX };
}

export function transformSize({ width, height }: Size, { swapsAxes }: Transform): Size {
  return swapsAxes ? { width: height, height: width } : { width, height };
}

/** Fits an image into the A4 page under the header. A landscape image is rotated to fill it. */
export function getPageLayout(image: Size & { orientation: number }): PageLayout {
  const exifTransform = getExifTransform(image.orientation);
  const upright = transformSize(image, exifTransform);
  const transform = upright.width > upright.height ? rotateClockwise(exifTransform) : exifTransform;
  const { width, height } = transformSize(image, transform);
  const scale = Math.min(PAGE_WIDTH / width, BODY_HEIGHT / (height * ROWS_PER_COLUMN));
  const sizeOnPage = {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.round(height * scale * ROWS_PER_COLUMN),
  };
  return { ...transform, scaledSize: transformSize(sizeOnPage, transform) };
}

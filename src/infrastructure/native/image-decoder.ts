import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { read } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import { toByteArray } from 'react-native-quick-base64';
import { readExifOrientation } from '../../data/fax/exif';
import { PDF_RENDER_LENGTH, UPRIGHT } from '../../domain/fax/page-layout';
import type { DecodedImage, ImageDecoder } from '../../domain/platform/fax';
import { toFilePath } from './file-uri';

/** The library's highest scale, so that `maxDimension` alone decides the size. */
const MAX_PDF_SCALE = 10;
const EXIF_SEARCH_LENGTH = 128 * 1024;

function toDecodedImage(image: Image, orientation: number): DecodedImage {
  return {
    width: image.width,
    height: image.height,
    orientation,
    async readPixels({ width, height }) {
      const scaledImage = await image.resizeAsync(width, height);
      const pixels = await scaledImage.toRawPixelDataAsync();
      scaledImage.dispose();
      image.dispose();
      return pixels;
    },
  };
}

/** On iOS, an image's size and its resized copy are upright. Android ignores the EXIF tag. */
async function readPendingOrientation(path: string): Promise<number> {
  return Platform.OS === 'ios'
    ? UPRIGHT
    : readExifOrientation(toByteArray(await read(path, EXIF_SEARCH_LENGTH, 0, 'base64')));
}

/** Passes a path, because Android does not decode a URI. Closing also deletes the rendered files. */
async function runWithPdf<T>(uri: string, operation: (path: string) => Promise<T>): Promise<T> {
  const path = toFilePath(uri);
  try {
    return await operation(path);
  } finally {
    await PdfPageImage.close(path);
  }
}

export const nativeImageDecoder: ImageDecoder = {
  async decodePicture(uri) {
    const path = toFilePath(uri);
    return toDecodedImage(await Images.loadFromFileAsync(path), await readPendingOrientation(path));
  },

  countPdfPages: uri => runWithPdf(uri, async path => (await PdfPageImage.open(path)).pageCount),

  renderPdfPage: (uri, pageIndex) =>
    runWithPdf(uri, async path => {
      const page = await PdfPageImage.generate(path, pageIndex, MAX_PDF_SCALE, {
        format: 'png',
        maxDimension: PDF_RENDER_LENGTH,
      });
      return toDecodedImage(await Images.loadFromFileAsync(page.uri), UPRIGHT);
    }),
};

import { PDF_RENDER_LENGTH, UPRIGHT } from '../../src/domain/fax/page-layout';
import type { DecodedImage, FaxPlatform, PickedFile } from '../../src/domain/platform/fax';
import type { FakePlatform } from '../fakes/fake-platform';
import { drawPdfPage, runWithPdf } from './browser-pdf';
import { BrowserPdfView } from './BrowserPdfView';

async function chooseFiles(attributes: {
  accept: string;
  capture?: string;
  multiple?: boolean;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return [...(input.files ?? [])].map(file => ({
    uri: URL.createObjectURL(file),
    byteCount: file.size,
  }));
}

/** A browser applies the EXIF orientation itself. */
function toDecodedImage(image: ImageBitmap | HTMLCanvasElement): DecodedImage {
  return {
    width: image.width,
    height: image.height,
    orientation: UPRIGHT,
    readPixels({ width, height }) {
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      // A canvas returns straight alpha, so transparency is resolved here.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(image, 0, 0, width, height);
      const { buffer } = context.getImageData(0, 0, width, height).data;
      return Promise.resolve({ width, height, buffer, pixelFormat: 'RGBA' });
    },
  };
}

/** Picks real files, and renders them with the browser and pdf.js. */
export function createBrowserFaxPlatform({ activity }: FakePlatform): FaxPlatform {
  return {
    filePicker: {
      takePhoto() {
        activity.recordActivity('camera', 'A chosen picture stands in for the photo');
        return chooseFiles({ accept: 'image/*', capture: 'environment' });
      },
      pickPictures: () => chooseFiles({ accept: 'image/*', multiple: true }),
      pickPdf: () => chooseFiles({ accept: 'application/pdf' }),
      removeCopy: ({ uri }) => Promise.resolve(URL.revokeObjectURL(uri)),
    },
    imageDecoder: {
      async decodePicture(uri) {
        const response = await fetch(uri);
        return toDecodedImage(await createImageBitmap(await response.blob()));
      },
      countPdfPages: uri => runWithPdf(uri, pdf => pdf.numPages),
      renderPdfPage: async (uri, pageIndex) =>
        toDecodedImage(
          await runWithPdf(uri, pdf => drawPdfPage(pdf, pageIndex, PDF_RENDER_LENGTH)),
        ),
    },
    PdfView: BrowserPdfView,
  };
}

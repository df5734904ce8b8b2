// Metro's inline requires load this large library on first use, not at start-up.
import { drawObject, PageSizes, PDFDocument, scale } from '@cantoo/pdf-lib';
import { PAGE_HEIGHT, PAGE_WIDTH, type Bitmap } from '../../domain/fax/page-layout';

/** Builds an A4 PDF of fax pages. It holds each page only in compressed form. */
export async function createFaxPdf() {
  const document = await PDFDocument.create({ updateMetadata: false });
  return {
    addPage(bitmap: Bitmap): void {
      const image = document.context.flateStream(bitmap, {
        Type: 'XObject',
        Subtype: 'Image',
        Width: PAGE_WIDTH,
        Height: PAGE_HEIGHT,
        ColorSpace: 'DeviceGray',
        BitsPerComponent: 1,
        Decode: [1, 0],
      });
      const page = document.addPage(PageSizes.A4);
      const imageName = page.node.newXObject('Fax', document.context.register(image));
      page.pushOperators(scale(...PageSizes.A4), drawObject(imageName));
    },
    // The library otherwise yields through timers, which Android pauses in the background.
    serialize: () => document.save({ useObjectStreams: false, objectsPerTick: Infinity }),
  };
}

import type * as PdfJs from 'pdfjs-dist';

declare global {
  interface Window {
    pdfjsLib: typeof PdfJs;
  }
}

let scriptLoading: Promise<unknown> | undefined;

/** pdf.js uses `import.meta`, which Metro cannot bundle, so the preview server serves it. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  scriptLoading ??= new Promise((onload, onerror) => {
    const attributes = { type: 'module', src: '/pdfjs/legacy/build/pdf.min.mjs', onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), attributes));
  });
  await scriptLoading;
  window.pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdfjs/legacy/build/pdf.worker.min.mjs';
  return window.pdfjsLib;
}

export async function runWithPdf<T>(
  url: string,
  operation: (pdf: PdfJs.PDFDocumentProxy) => T | Promise<T>,
): Promise<T> {
  const { getDocument } = await loadPdfJs();
  const task = getDocument({ url, standardFontDataUrl: '/pdfjs/standard_fonts/' });
  try {
    return await operation(await task.promise);
  } finally {
    await task.destroy();
  }
}

/** Draws a page with `longEdge` pixels on its longer side. */
export async function drawPdfPage(
  pdf: PdfJs.PDFDocumentProxy,
  pageIndex: number,
  longEdge: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageIndex + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longEdge / Math.max(width, height) });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
  return canvas;
}

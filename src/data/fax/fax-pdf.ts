import { Buffer } from 'buffer';
import { zlibSync } from 'fflate';
import { PAGE_HEIGHT, PAGE_WIDTH, type Bitmap } from '../../domain/fax/page-layout';

const A4_WIDTH_PT = 595.28;
const A4_HEIGHT_PT = 841.89;
/** The second line marks the file as binary. */
const FILE_HEADER = '%PDF-1.4\n%\xe2\xe3\xcf\xd3\n';

// Objects are numbered from 1 in file order. Each page is followed by its image.
const CATALOG_ID = 1;
const PAGE_TREE_ID = 2;
const CONTENT_ID = 3;
const getPageId = (pageIndex: number) => CONTENT_ID + 1 + pageIndex * 2;

/** `data` has one character per byte, like every string in this file. */
function renderStream(entries: string, data: string): string {
  return `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
}

function renderPageObjects(image: string, pageIndex: number): string[] {
  return [
    `<< /Type /Page /Parent ${PAGE_TREE_ID} 0 R /MediaBox [0 0 ${A4_WIDTH_PT} ${A4_HEIGHT_PT}] ` +
      `/Contents ${CONTENT_ID} 0 R /Resources << /XObject << /Fax ${getPageId(pageIndex) + 1} 0 R >> >> >>`,
    renderStream(
      `/Type /XObject /Subtype /Image /Width ${PAGE_WIDTH} /Height ${PAGE_HEIGHT} ` +
        '/ColorSpace /DeviceGray /BitsPerComponent 1 /Decode [1 0] /Filter /FlateDecode',
      image,
    ),
  ];
}

function renderFile(objects: string[]): string {
  let body = FILE_HEADER;
  let crossReferences = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const entryCount = objects.length + 1;
  return (
    `${body}xref\n0 ${entryCount}\n${crossReferences}` +
    `trailer\n<< /Size ${entryCount} /Root ${CATALOG_ID} 0 R >>\nstartxref\n${body.length}\n%%EOF\n`
  );
}

/**
 * Builds an A4 PDF of fax pages. It holds each page only in compressed form.
 * A PDF library would add 1 MB of bytecode for this one kind of page.
 */
export function createFaxPdf() {
  const images: string[] = [];
  return {
    addPage(bitmap: Bitmap): void {
      images.push(Buffer.from(zlibSync(bitmap)).toString('latin1'));
    },
    serialize(): Uint8Array {
      const pageReferences = images.map((_, index) => `${getPageId(index)} 0 R`).join(' ');
      const file = renderFile([
        `<< /Type /Catalog /Pages ${PAGE_TREE_ID} 0 R >>`,
        `<< /Type /Pages /Kids [${pageReferences}] /Count ${images.length} >>`,
        renderStream('', `${A4_WIDTH_PT} 0 0 ${A4_HEIGHT_PT} 0 0 cm /Fax Do`),
        ...images.flatMap(renderPageObjects),
      ]);
      return Buffer.from(file, 'latin1');
    },
  };
}

import { PDFDocument } from '@cantoo/pdf-lib';
import { PAGE_HEIGHT, ROW_BYTE_COUNT } from '../../domain/fax/page-layout';
import { createFaxPdf } from './fax-pdf';

function createTwoPagePdf(): Buffer {
  const pdf = createFaxPdf();
  pdf.addPage(new Uint8Array(ROW_BYTE_COUNT * PAGE_HEIGHT));
  pdf.addPage(new Uint8Array(ROW_BYTE_COUNT * PAGE_HEIGHT).fill(0xf0));
  return Buffer.from(pdf.serialize());
}

test('has one A4 page for each bitmap', async () => {
  const document = await PDFDocument.load(new Uint8Array(createTwoPagePdf()), {
    throwOnInvalidObject: true,
  });

  expect(document.getPages().map(page => page.getSize())).toEqual([
    { width: 595.28, height: 841.89 },
    { width: 595.28, height: 841.89 },
  ]);
});

test('lists the byte offset of each object in the cross-reference table', () => {
  const file = createTwoPagePdf().toString('latin1');

  const offsets = [...file.matchAll(/(\d{10}) 00000 n \n/g)].map(match => Number(match[1]));

  expect(offsets.map(offset => file.slice(offset, offset + 7))).toEqual([
    '1 0 obj',
    '2 0 obj',
    '3 0 obj',
    '4 0 obj',
    '5 0 obj',
    '6 0 obj',
    '7 0 obj',
  ]);
});

test('ends with the byte offset of the cross-reference table', () => {
  const file = createTwoPagePdf().toString('latin1');

  const offset = Number(/startxref\n(\d+)\n%%EOF\n$/.exec(file)?.[1]);

  expect(file.slice(offset, offset + 9)).toBe('xref\n0 8\n');
});

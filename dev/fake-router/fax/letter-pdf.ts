export interface Letter {
  title: string;
  /** The lines of each page. */
  pages: string[][];
}

function renderString(text: string): string {
  return `<${Buffer.from(text, 'latin1').toString('hex')}>`;
}

function renderPageContent(title: string, lines: string[]): string {
  const content = [
    `BT /Bold 20 Tf 64 760 Td ${renderString(title)} Tj ET`,
    '64 744 467 1.5 re f',
    `BT /Regular 12 Tf 20 TL 64 720 Td ${lines.map(line => `${renderString(line)} '`).join(' ')} ET`,
  ].join('\n');
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function renderFont(name: string): string {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
}

/** Writes an A4 PDF. PDF libraries are asynchronous, and the fake router's handlers are not. */
export function createLetterPdf({ title, pages }: Letter): Buffer {
  const getPageNumber = (index: number) => 5 + index * 2;
  const pageReferences = pages.map((_, index) => `${getPageNumber(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} >>`,
    renderFont('Helvetica'),
    renderFont('Helvetica-Bold'),
    ...pages.flatMap((lines, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${getPageNumber(index) + 1} 0 R /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>`,
      renderPageContent(title, lines),
    ]),
  ];

  let body = '%PDF-1.4\n';
  const offsetRows = objects.map((object, index) => {
    const row = `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return row;
  });
  const size = objects.length + 1;
  return Buffer.from(
    `${body}xref\n0 ${size}\n0000000000 65535 f \n${offsetRows.join('')}` +
      `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
}

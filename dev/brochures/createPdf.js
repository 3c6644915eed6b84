// Writes an A4 PDF with uncompressed ASCII text, which the fake viewer can read.

const FIRST_PAGE_OBJECT_NUMBER = 4;

function formatText(text, fontSize, y) {
  const escapedText = text.replace(/[\\()]/g, '\\$&');
  return `BT /F1 ${fontSize} Tf 60 ${y} Td (${escapedText}) Tj ET`;
}

function formatPageObjects([heading, ...lines], objectNumber) {
  const content = [
    '0.91 0.45 0.23 rg 60 770 64 6 re f 0.08 0.09 0.11 rg',
    formatText(heading, 30, 720),
    ...lines.map((line, lineIndex) => formatText(line, 15, 670 - 30 * lineIndex)),
  ].join('\n');
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${objectNumber + 1} 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

/** Returns the bytes of a PDF. Each of `pages` is `[heading, ...lines]`. */
export function createPdf(pages) {
  const objectNumbers = pages.map((page, index) => FIRST_PAGE_OBJECT_NUMBER + 2 * index);
  const pageReferences = objectNumbers.map((objectNumber) => `${objectNumber} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((page, index) => formatPageObjects(page, objectNumbers[index])),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + crossReferences + trailer);
}

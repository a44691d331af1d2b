import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const mapPages = async (pdfBytes, readPage) => {
  const pdf = await getDocument(new Uint8Array(pdfBytes)).promise;
  const results = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    results.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return results.flat();
};

/** Returns each run of text with its page and its box in points. */
export const extractPdfTextBoxes = pdfBytes =>
  mapPages(pdfBytes, async page => {
    const { items } = await page.getTextContent({ disableNormalization: true });
    return items.map(({ str, hasEOL, transform, width, height }) => ({
      text: hasEOL ? `${str}\n` : str,
      pageNumber: page.pageNumber,
      left: transform[4],
      right: transform[4] + width,
      bottom: transform[5],
      top: transform[5] + height,
    }));
  });

/** Returns the text in drawing order, with single spaces for white space. */
export const extractPdfText = async pdfBytes =>
  (await extractPdfTextBoxes(pdfBytes))
    .map(({ text }) => text)
    .join('')
    .replace(/\s+/g, ' ');

export const countPdfImages = async pdfBytes => {
  const operators = await mapPages(
    pdfBytes,
    async page => (await page.getOperatorList()).fnArray,
  );
  return operators.filter(operator => operator === OPS.paintImageXObject)
    .length;
};

import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { mapPdfPages } from '../../dev/mapPdfPages.js';

/** Returns each run of text with its page and its box in points. */
export const extractPdfTextBoxes = pdfBytes =>
  mapPdfPages(pdfBytes, async page => {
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
  const operators = await mapPdfPages(
    pdfBytes,
    async page => (await page.getOperatorList()).fnArray,
  );
  return operators.filter(operator => operator === OPS.paintImageXObject)
    .length;
};

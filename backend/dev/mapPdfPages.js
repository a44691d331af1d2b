import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the results of `readPage` for each page in order, flattened. */
export const mapPdfPages = async (pdfBytes, readPage) => {
  const pdf = await getDocument(new Uint8Array(pdfBytes)).promise;
  const results = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    results.push(await readPage(await pdf.getPage(pageNumber), pdf));
  }
  await pdf.destroy();
  return results.flat();
};

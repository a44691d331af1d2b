import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const PIXELS_PER_POINT = 1.5;

/** Returns one PNG buffer for each page. */
export const renderPdfPages = async pdfBytes => {
  const pdf = await getDocument(new Uint8Array(pdfBytes)).promise;
  const images = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    const { canvas, context } = pdf.canvasFactory.create(
      viewport.width,
      viewport.height,
    );
    await page.render({ canvasContext: context, viewport }).promise;
    images.push(canvas.toBuffer('image/png'));
  }
  await pdf.destroy();
  return images;
};

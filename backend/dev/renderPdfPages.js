import { mapPdfPages } from './mapPdfPages.js';

const PIXELS_PER_POINT = 1.5;

/** Returns one PNG buffer for each page. */
export const renderPdfPages = pdfBytes =>
  mapPdfPages(pdfBytes, async (page, pdf) => {
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    const { canvas, context } = pdf.canvasFactory.create(
      viewport.width,
      viewport.height,
    );
    await page.render({ canvasContext: context, viewport }).promise;
    return canvas.toBuffer('image/png');
  });

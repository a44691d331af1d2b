import { renderView } from '../../views/renderView.js';
import { loadDocumentView } from './documentViews.js';

const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

/** The renderer fetches nothing, so the images become data URLs. */
const inlineImages = async (mediaStore, { brand, snapshotUrl, ...view }) => ({
  ...view,
  brand: { ...brand, logoUrl: await mediaStore.readDataUrl(brand.logoUrl) },
  snapshotUrl: await mediaStore.readDataUrl(snapshotUrl),
});

/** @param {object} scope Its `company` is the whole row. */
export const renderDocumentPdf = async (
  { config, mediaStore, pdfRenderer },
  scope,
  document,
) => {
  const view = await inlineImages(
    mediaStore,
    await loadDocumentView(scope, document),
  );
  const pageUrl =
    document.frozenDetails && `${config.publicUrl}${view.pagePath}`;
  return pdfRenderer.renderPdf({
    html: renderView(view.templateName, { ...view, pageUrl }),
    footerHtml: renderView('partials/pdfFooter', view),
    paperFormat: LETTER_PAPER_CURRENCIES.includes(document.currency)
      ? 'Letter'
      : 'A4',
  });
};

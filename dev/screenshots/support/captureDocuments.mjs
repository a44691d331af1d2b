import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderPdfPages } from '../../../backend/dev/renderPdfPages.js';
import { getPagePath } from '../../../backend/services/documents/documentTypes.js';
import { captureWebPage, getOutputPath } from './capture.mjs';

export const getPageUrl = (server, document) =>
  `${server.url}${getPagePath(document)}`;

export const captureClientPage = async (page, server, document, name) => {
  await page.goto(getPageUrl(server, document));
  await captureWebPage(page, name);
};

export const captureEmail = async (page, { html }, name) => {
  // A blank page has no Content Security Policy to block the email's inline styles.
  await page.goto('about:blank');
  await page.setContent(html);
  await captureWebPage(page, `email-${name}`);
};

export const capturePdf = async (server, document, name) => {
  const response = await fetch(`${getPageUrl(server, document)}/pdf`);
  const images = await renderPdfPages(await response.arrayBuffer());
  for (const [index, image] of images.entries()) {
    const outputPath = getOutputPath('pdf', `${name}-${index + 1}`);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, image);
  }
};

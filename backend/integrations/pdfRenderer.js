import { withTimeout } from 'es-toolkit';
import { createBoundedQueue } from '../utils/createBoundedQueue.js';
import { findChromium } from './findChromium.js';

const MAXIMUM_WAITING = 16;
const RENDER_TIMEOUT_MS = 30_000;

const launchBrowser = async executablePath => {
  // Imported on first use, since it takes longer to load than the whole server.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath,
    // The server closes the browser itself, after the requests in progress.
    handleSIGHUP: false,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
};

const openIsolatedPage = async browser => {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  await page.route('**', route => route.abort());
  return page;
};

/** Prints self-contained HTML on one Chromium page that stays open. */
export const createPdfRenderer = ({ chromiumPath }) => {
  const executablePath = findChromium(chromiumPath);
  const runInQueue = createBoundedQueue({
    concurrency: 1,
    maximumWaiting: MAXIMUM_WAITING,
  });
  let browser = null;
  let page = null;

  const closeBrowser = async () => {
    const openBrowser = browser;
    browser = null;
    page = null;
    await openBrowser?.close();
  };

  const printHtml = async ({ html, footerHtml, paperFormat }) => {
    browser ??= await launchBrowser(executablePath);
    page ??= await openIsolatedPage(browser);
    await page.setContent(html, { timeout: RENDER_TIMEOUT_MS });
    const options = {
      format: paperFormat,
      printBackground: true,
      tagged: true,
      displayHeaderFooter: true,
      headerTemplate: '<span></span>',
      footerTemplate: footerHtml,
    };
    return withTimeout(() => page.pdf(options), RENDER_TIMEOUT_MS);
  };

  const printWithRestart = async content => {
    try {
      return await printHtml(content);
    } catch {
      // Chromium was killed, crashed or hung. A second failure is reported.
      await closeBrowser();
      return printHtml(content);
    }
  };

  return {
    /** @param {{ html: string, footerHtml: string, paperFormat: string }} content */
    renderPdf: content => runInQueue(() => printWithRestart(content)),
    close: closeBrowser,
  };
};

import { chromium } from 'playwright-core';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { findChromium } from '../../integrations/findChromium.js';

/**
 * Runs Chromium for one test file. The returned function opens a URL on a
 * phone-sized page that closes with the test.
 */
export const setUpBrowser = () => {
  let browser;
  beforeAll(async () => {
    browser = await chromium.launch({
      executablePath: findChromium(process.env.CHROMIUM_PATH),
    });
  });
  afterAll(() => browser.close());

  return async (url, options) => {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      ...options,
    });
    onTestFinished(() => page.close());
    await page.goto(url);
    return page;
  };
};

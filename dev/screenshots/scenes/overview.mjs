import { fileURLToPath } from 'node:url';
import { pressButton, test } from '../../../test/e2e/support/fixtures.mjs';
import { emulateDevice, waitForText } from '../support/capture.mjs';
import { getPageUrl } from '../support/captureDocuments.mjs';
import {
  confirmDraftDeletion,
  copyDemoEstimate,
  findDemoDocument,
  openUnmeasuredLot,
  signInToDemoCompany,
} from '../support/scenes.mjs';

const OUTPUT_PATH = fileURLToPath(
  new URL('../../../docs/screenshots/overview.jpg', import.meta.url),
);

// No safe area, since no status bar is drawn.
const PHONE = { width: 390, height: 790 };

const STRIP_STYLE = `
  body { display: flex; gap: 28px; width: max-content; margin: 0; padding: 28px; background: #E5E7EB; }
  img { width: ${PHONE.width}px; border-radius: 28px; box-shadow: 0 4px 16px #11182733; }`;

const capturePhoneImage = async page => {
  await emulateDevice(page, PHONE);
  const image = await page.screenshot();
  return `<img src="data:image/png;base64,${image.toString('base64')}">`;
};

// The client page's policy would refuse STRIP_STYLE.
test.use({ deviceScaleFactor: 1.5, bypassCSP: true });

test('overview for the README', async ({ page, browser, server, owner }) => {
  const measurePage = await browser.newPage();
  await openUnmeasuredLot(measurePage, owner);
  await emulateDevice(measurePage, PHONE);
  await pressButton(measurePage, 'Auto-measure');
  await waitForText(measurePage, /^Turf \d/);
  const measureImage = await capturePhoneImage(measurePage);
  await measurePage.close();

  await signInToDemoCompany(page);
  await pressButton(page, 'Jobs');
  await waitForText(page, 'Won this month');
  const jobsImage = await capturePhoneImage(page);
  await copyDemoEstimate(page);
  const estimateImage = await capturePhoneImage(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete estimate');
  await confirmDraftDeletion(page);

  const proposal = await findDemoDocument(server, 'proposals', 'Cedar Court');
  await page.goto(getPageUrl(server, proposal));
  const proposalImage = await capturePhoneImage(page);

  await page.setContent(
    `<!doctype html><style>${STRIP_STYLE}</style>${measureImage}${estimateImage}${jobsImage}${proposalImage}`,
  );
  await page.locator('body').screenshot({ path: OUTPUT_PATH, quality: 80 });
});

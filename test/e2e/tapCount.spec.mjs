import { randomUUID } from 'node:crypto';
import { expect, pressButton, signIn, test } from './support/fixtures.mjs';
import { openEmailedLink } from './support/inbox.mjs';
import { sendEstimate } from './support/proposals.mjs';

const STREET_ADDRESS = '18 Cedar Ct';

const startCountingTaps = page =>
  page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener(
      'pointerdown',
      () => {
        window.tapCount += 1;
      },
      { capture: true },
    );
  });

/** Taps the field unless it already has the focus, and then types. */
const typeIntoField = async (page, name, text) => {
  const field = page.getByRole('textbox', { name, exact: true });
  if (!(await field.evaluate(element => element === document.activeElement))) {
    await field.click();
  }
  await page.keyboard.insertText(text);
};

test('a mowing proposal for a new client takes at most 12 taps from the Jobs tab', async ({
  page,
  context,
  server,
  owner,
}) => {
  const email = `${randomUUID()}@example.com`;
  await signIn(page, owner);
  await pressButton(page, 'Jobs');
  await startCountingTaps(page);

  await pressButton(page, 'New estimate');
  await pressButton(page, 'New client');
  await typeIntoField(page, 'Name', 'Cedar Court Residence');
  await typeIntoField(page, 'Property address', STREET_ADDRESS);
  await pressButton(page, new RegExp(`^${STREET_ADDRESS}`));
  await typeIntoField(page, 'Email', email);
  await pressButton(page, 'Save and measure');
  await pressButton(page, 'Auto-measure');
  await expect(page.getByRole('group', { name: /^Turf, / })).toBeVisible();
  await pressButton(page, 'Build estimate');
  await page.getByRole('checkbox', { name: /^Mowing/ }).click();
  await sendEstimate(page);

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(12);
  const clientPage = await openEmailedLink(context, server, email);
  await expect(clientPage.getByText('Mowing')).toBeVisible();
});

import { expect, findVisibleText, pressButton } from './fixtures.mjs';

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** Returns a row of the totals, such as "Tax 8%" and "$57.60". */
export const findAmountRow = (page, label, amount) =>
  page.getByRole('group', { name: `${label}, ${amount}`, exact: true });

/** Opens Measure for a client who has one property. */
export const startEstimate = async (page, client) => {
  await pressButton(page, 'Jobs');
  await pressButton(page, 'New estimate');
  await page.getByRole('button', { name: client.name }).click();
};

export const openJob = async (page, proposal) => {
  await pressButton(page, 'Jobs');
  await page.getByRole('button', { name: proposal.number }).click();
};

/** Goes from the estimate builder to the sent proposal. */
export const sendEstimate = async page => {
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');
  await pressButton(page, /^Send · \$/);
  await expect(findVisibleText(page, 'Sent to the client')).toBeVisible();
};

export const acceptProposal = async clientPage => {
  await pressButton(clientPage, 'Accept');
  await clientPage.getByLabel('Your full name').fill('Pat Morgan');
  await pressButton(clientPage, 'Accept proposal');
};

import { expect, findVisibleText, signIn, test } from './support/fixtures.mjs';

const CLIENT_NAMES = Array.from(
  { length: 200 },
  (value, index) => `${index % 2 === 0 ? 'Birch' : 'Maple'} ${100 + index}`,
);

test('a search with many matches scrolls to the last one', async ({
  page,
  owner,
}) => {
  await owner
    .post('/imports/clients')
    .type('text/csv')
    .send(['Name', ...CLIENT_NAMES].join('\n'))
    .expect(200);
  await signIn(page, owner);

  await page.getByRole('searchbox').pressSequentially('maple');
  await findVisibleText(page, 'Maple 101').hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 2000);
        return findVisibleText(page, 'Maple 299').isVisible();
      },
      { intervals: [100] },
    )
    .toBe(true);
});

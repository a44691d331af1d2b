import sharp from 'sharp';
import { expect, pressButton, signIn, test } from './support/fixtures.mjs';

test('an uploaded logo shows in Settings', async ({ page, owner }) => {
  const buffer = await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'navy' },
  })
    .png()
    .toBuffer();
  page.on('filechooser', chooser =>
    chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer }),
  );
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Branding and terms');

  await pressButton(page, 'Upload logo');
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await pressButton(page, 'Save');

  const logo = page
    .getByRole('button', { name: owner.company.name })
    .locator('img');
  await expect(logo).toHaveJSProperty('naturalWidth', 64);
});

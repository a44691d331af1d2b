import { fileURLToPath } from 'node:url';
import { expect, pressButton } from '../../../test/e2e/support/fixtures.mjs';

const IDLE_DURATION_MS = 300;

/** Window sizes and safe area insets, in points. */
export const DEVICES = {
  smallPhone: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  largePhone: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  landscapePhone: { width: 844, height: 390, insets: { top: 0, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  desktop: { width: 1280, height: 800 },
};

const PHONES = [DEVICES.phone, DEVICES.smallPhone, DEVICES.largePhone];

const WEB_DEVICES_BY_DIRECTORY = {
  'web-desktop': DEVICES.desktop,
  'web-small-phone': DEVICES.smallPhone,
  'web-phone': DEVICES.phone,
};

export const getOutputPath = (directoryName, name) =>
  fileURLToPath(
    new URL(
      `../../../build/screenshots/${directoryName}/${name}.png`,
      import.meta.url,
    ),
  );

/** Waits until the images have loaded and the markup has stopped changing. */
const waitUntilIdle = page =>
  page.evaluate(async idleDurationMs => {
    let markup;
    while (markup !== document.body.innerHTML) {
      markup = document.body.innerHTML;
      await Promise.allSettled(
        [...document.images].map(image => image.decode()),
      );
      await new Promise(resolve => setTimeout(resolve, idleDurationMs));
      await new Promise(requestAnimationFrame);
    }
  }, IDLE_DURATION_MS);

export const emulateDevice = async (page, { width, height, insets = {} }) => {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await waitUntilIdle(page);
};

/** Captures the app on each device, and returns it to the default phone. */
export const captureScreen = async (page, name, devices = PHONES) => {
  for (const device of devices) {
    await emulateDevice(page, device);
    await page.screenshot({
      path: getOutputPath(`${device.width}x${device.height}`, name),
    });
  }
  await emulateDevice(page, DEVICES.phone);
};

/** Captures a web page or an email on a desktop and two phones, at its full length. */
export const captureWebPage = async (page, name) => {
  for (const [directoryName, { width, height }] of Object.entries(
    WEB_DEVICES_BY_DIRECTORY,
  )) {
    await page.setViewportSize({ width, height });
    // A viewport as tall as the page keeps a sticky footer below the content.
    await emulateDevice(page, {
      width,
      height: await page.evaluate(() => document.documentElement.scrollHeight),
    });
    await page.screenshot({ path: getOutputPath(directoryName, name) });
  }
};

export const closeSheet = page =>
  page
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 1, y: 1 } });

/** Presses a button and captures the result, once it shows `expectedText` if that is given. */
export const captureAfterPress = async (
  page,
  buttonName,
  name,
  expectedText,
) => {
  await pressButton(page, buttonName);
  if (expectedText) {
    await waitForText(page, expectedText);
  }
  await captureScreen(page, name);
};

/** Opens a sheet with a button, captures it and closes it. */
export const captureSheet = async (page, buttonName, name) => {
  await captureAfterPress(page, buttonName, name);
  await closeSheet(page);
};

/** Opens a screen with a button, captures it and goes back. */
export const captureChildScreen = async (page, buttonName, name) => {
  await captureAfterPress(page, buttonName, name);
  await pressButton(page, 'Back');
};

export const captureScrollEnd = async (page, name) => {
  await page.mouse.move(DEVICES.phone.width / 2, DEVICES.phone.height / 2);
  await page.mouse.wheel(0, 100_000);
  await captureScreen(page, name);
};

export const waitForText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export const waitUntilToastCloses = page =>
  expect(page.getByRole('status')).toBeHidden();

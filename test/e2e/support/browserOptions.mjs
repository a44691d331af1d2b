import { findChromium } from '../../../backend/integrations/findChromium.js';

export const browserOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
  permissions: ['clipboard-read', 'clipboard-write'],
  launchOptions: { executablePath: findChromium(process.env.CHROMIUM_PATH) },
};

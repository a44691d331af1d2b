import { defineConfig } from '@playwright/test';
import { browserOptions } from '../../test/e2e/support/browserOptions.mjs';

export default defineConfig({
  testDir: 'scenes',
  testMatch: '*.mjs',
  globalSetup: './support/startServers.mjs',
  outputDir: '../../test-results/screenshots',
  // Scenes share the demo company, and some add a temporary draft to it.
  workers: 1,
  timeout: 600_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...browserOptions,
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});

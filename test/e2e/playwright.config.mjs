import { defineConfig } from '@playwright/test';
import { browserOptions } from './support/browserOptions.mjs';

export default defineConfig({
  testMatch: '*.spec.mjs',
  globalSetup: './support/startServers.mjs',
  outputDir: '../../test-results/e2e',
  workers: 2,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...browserOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});

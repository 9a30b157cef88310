import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/scripts/chromium';
import { PREVIEW_URL } from './dev/scripts/previewServer';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/globalSetup.ts',
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone'],
    launchOptions: getChromiumLaunchOptions(),
  },
});

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../../dev/scripts/chromium';
import { PREVIEW_URL, startPreviewServer } from '../../../dev/scripts/previewServer';

const BUNDLE_TIMEOUT_MS = 480_000;

/** Serves the dev app and builds its bundles, so that no test's timeout includes Metro's first build. */
export default async function setUpPreview() {
  const stopPreviewServer = await startPreviewServer(new AbortController().signal);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS });
    await page.getByRole('textbox').first().waitFor({ timeout: BUNDLE_TIMEOUT_MS });
    return stopPreviewServer;
  } catch (error) {
    stopPreviewServer();
    throw error;
  } finally {
    await browser.close();
  }
}

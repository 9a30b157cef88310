import { expect, test } from '@playwright/test';

import { SAMPLE_TRANSCRIPTS } from '../../dev/functions/sampleTranscripts';
import { signUp } from './support/signUp';

const WEBM_SIGNATURE = '1a45dfa3';

function countRunningOrbAnimations(page) {
  return page
    .getByTestId('orb-idle')
    .evaluate((orb) => orb.getAnimations({ subtree: true }).filter(({ playState }) => playState === 'running').length);
}

async function holdMicrophone(page) {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Record a voice note' }).hover();
  await page.mouse.down();
  await expect(page.getByText(/^0:(0[2-9]|[12]\d)$/)).toBeVisible();
}

test("records from Chromium's fake microphone and logs the transcript as a card", async ({ page }) => {
  await signUp(page);

  await holdMicrophone(page);
  const responsePromise = page.waitForResponse('**/transcribe');
  await page.mouse.up();
  const response = await responsePromise;

  const { audio } = response.request().postDataJSON();
  expect(Buffer.from(audio, 'base64').toString('hex', 0, 4)).toBe(WEBM_SIGNATURE);
  const { text } = await response.json();
  expect(SAMPLE_TRANSCRIPTS.en).toContain(text);
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expect(page.getByTestId('entry-card')).toHaveCount(1);
});

test('keeps a clip across a reload during its upload, and logs it on Send', async ({ page }) => {
  await signUp(page);
  await page.route('**/transcribe', () => undefined, { times: 1 });
  await holdMicrophone(page);
  await Promise.all([page.waitForRequest('**/transcribe'), page.mouse.up()]);

  await page.reload();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Send it' }).click();

  await expect(page.getByTestId('entry-card')).toHaveCount(1);
});

test('the orb animates only while Chat is focused', async ({ page }) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect.poll(() => countRunningOrbAnimations(page)).toBe(1);

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect.poll(() => countRunningOrbAnimations(page)).toBe(0);
});

import { expect, test } from '@playwright/test';

import { SAMPLE_TRANSCRIPTS } from '../../dev/functions/sampleTranscripts';
import { openScenePage } from '../../dev/screenshots/scenePage';
import { LANGUAGES } from '../../domain/text';
import { getTranslator } from '../../src/locales/i18n';

const WEBM_SIGNATURE = '1a45dfa3';

for (const language of LANGUAGES) {
  test(`records from the fake microphone and logs the transcript, in language=${language}`, async ({ browser }) => {
    const t = getTranslator(language);
    const scene = { seed: (session) => session.settingsStore.update({ voiceLang: language }) };
    const page = await openScenePage(browser, { setup: scene, language, onConsoleProblem: () => {} });
    await page.getByRole('tab', { name: t('common.tabs.Chat') }).click();

    await page.getByRole('button', { name: t('voice.record') }).hover();
    await page.mouse.down();
    await expect(page.getByText(/^0:(0[2-9]|[12]\d)$/)).toBeVisible();
    const responsePromise = page.waitForResponse('**/transcribe');
    await page.mouse.up();
    const response = await responsePromise;

    const { audio } = response.request().postDataJSON();
    expect(Buffer.from(audio, 'base64').toString('hex', 0, 4)).toBe(WEBM_SIGNATURE);
    const { text } = await response.json();
    expect(SAMPLE_TRANSCRIPTS[language]).toContain(text);
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await expect(page.getByTestId('entry-card')).toHaveCount(1);
    await page.context().close();
  });
}

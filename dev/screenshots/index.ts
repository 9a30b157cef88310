import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser, type Page } from '@playwright/test';

import { LANGUAGES, type Language } from '../../domain/text';
import { getTranslator } from '../../src/locales/i18n';
import { getChromiumLaunchOptions } from '../scripts/chromium';
import { startPreviewServer } from '../scripts/previewServer';
import { runScript } from '../scripts/script';
import type { CaptureOptions, Scene } from './scene';
import { openScenePage, PHONE_VIEWPORT } from './scenePage';
import { chatScenes } from './scenes/chat';
import { coreScenes } from './scenes/core';
import { groupScenes } from './scenes/groups';
import { ledgerScenes } from './scenes/ledger';
import { settingsScenes } from './scenes/settings';
import { voiceScenes } from './scenes/voice';

const SCENES = [...coreScenes, ...chatScenes, ...voiceScenes, ...ledgerScenes, ...settingsScenes, ...groupScenes];
const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 640 };
const KEYBOARD_HEIGHT = 290;
const ANIMATION_WAIT_MS = 800;
const LAYOUT_WAIT_MS = 300;
const LARGE_FONT_SCALE = 1.3;

const ALL_VARIANTS = [
  { colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT },
] as const;
type Variant = (typeof ALL_VARIANTS)[number];

interface RunOptions {
  variants: Variant[];
  hasLargeText: boolean;
}

async function applyVariant(page: Page, { colorScheme, viewport }: Variant, hasKeyboard: boolean): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ ...viewport, height: viewport.height - (hasKeyboard ? KEYBOARD_HEIGHT : 0) });
  await page.waitForTimeout(LAYOUT_WAIT_MS);
  // On a phone, the keyboard-aware scroll view keeps the focused field visible.
  if (hasKeyboard) await page.evaluate(() => document.activeElement?.scrollIntoView({ block: 'nearest' }));
}

/** Returns false when the scene throws. Console warnings and errors are printed once each. */
async function runScene(
  browser: Browser,
  scene: Scene,
  language: Language,
  { variants, hasLargeText }: RunOptions
): Promise<boolean> {
  const problems = new Set<string>();
  const page = await openScenePage(browser, {
    setup: scene,
    language,
    fontScale: hasLargeText ? LARGE_FONT_SCALE : 1,
    onConsoleProblem: (text) => problems.add(text),
  });
  const t = getTranslator(language);
  const suffix = hasLargeText ? '.large-text' : '';

  async function capture(
    name: string,
    { keyboard = false, toast = false, scrollTarget }: CaptureOptions = {}
  ): Promise<void> {
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    if (!toast) await page.getByTestId('toast').waitFor({ state: 'hidden' });
    for (const variant of variants) {
      await applyVariant(page, variant, keyboard);
      await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      const fileName = `${name}.${language}.${variant.colorScheme}.${variant.viewport.width}${suffix}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
    await applyVariant(page, ALL_VARIANTS[0], false);
  }

  try {
    const openTab = (name: 'Home' | 'Activity' | 'Chat' | 'Reports' | 'Groups'): Promise<void> =>
      page.getByRole('tab', { name: t(`common.tabs.${name}`), exact: true }).click();
    await scene.run({ page, language, t, capture, openTab });
    console.log(`captured ${scene.name} (${language})`);
    return true;
  } catch (error) {
    console.error(`failed ${scene.name} (${language}): ${String(error)}`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `failed-${scene.name}.${language}.png`) });
    return false;
  } finally {
    problems.forEach((text) => console.warn(`  console: ${text.slice(0, 300)}`));
    await page.context().close();
  }
}

runScript(async (interruptSignal) => {
  const { values: flags, positionals: namePrefixes } = parseArgs({
    allowPositionals: true,
    options: { quick: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
  });
  const scenes = SCENES.filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix))
  );
  // A quick run pairs light 390 pt with dark 320 pt.
  const variants = ALL_VARIANTS.filter((_, index) => !flags.quick || index % 2 === 0);
  const options = { variants, hasLargeText: flags['large-text'] ?? false };

  const stopPreviewServer = await startPreviewServer(interruptSignal);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const results: boolean[] = [];
    for (const scene of scenes) {
      results.push(...(await Promise.all(LANGUAGES.map((language) => runScene(browser, scene, language, options)))));
    }
    return results.every(Boolean) ? 0 : 1;
  } finally {
    await browser.close();
    stopPreviewServer();
  }
});

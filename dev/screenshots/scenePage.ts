import { randomUUID } from 'node:crypto';
import type { Browser, Page } from '@playwright/test';
import { z } from 'zod';

import type { Language } from '../../domain/text';
import type { SceneFixture } from '../browser/sceneFixture';
import { getAuthEmulatorUrl } from '../emulators';
import { NODE_NOW_ISO, NODE_TIME_ZONE, openNodeSession } from '../nodeSession';
import { PREVIEW_URL } from '../scripts/previewServer';
import type { Scene } from './scene';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const BROWSER_LOCALES = { en: 'en-US', ar: 'ar-SA' };
const ACTION_TIMEOUT_MS = 30_000;
const BUNDLE_TIMEOUT_MS = 300_000;

type SceneSetup = Omit<Scene, 'name' | 'run'>;

interface ScenePageOptions {
  setup: SceneSetup;
  language: Language;
  fontScale?: number;
  onConsoleProblem: (text: string) => void;
  /** Loads bundles without React's development checks, for timing. */
  isOptimized?: boolean;
}

async function createAccount(login: { email: string; password: string }): Promise<string> {
  const response = await fetch(
    `${getAuthEmulatorUrl()}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(login),
    }
  );
  return z.object({ localId: z.string() }).parse(await response.json()).localId;
}

async function createFixture(setup: SceneSetup, language: Language, fontScale: number): Promise<SceneFixture> {
  const { nowIso = NODE_NOW_ISO, databaseFault } = setup;
  const login = { email: `user-${randomUUID().slice(0, 8)}@qirsh.test`, password: 'test-password' };
  const user = { uid: await createAccount(login), email: login.email };
  const { session, storageValues, databaseFiles } = await openNodeSession({ user, language, nowIso });
  await setup.seed?.(session, language);

  return {
    nowIso,
    databaseFault,
    fontScale,
    login: setup.isSignedOut ? null : login,
    storageEntries: [...storageValues],
    databaseBase64: Buffer.from(await databaseFiles.exportFile(user.uid)).toString('base64'),
  };
}

/** Opens the preview in a new browser context with the scene's data. The caller closes the context. */
export async function openScenePage(
  browser: Browser,
  { setup, language, fontScale = 1, onConsoleProblem, isOptimized = false }: ScenePageOptions
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: isOptimized ? 1 : 2,
    locale: BROWSER_LOCALES[language],
    timezoneId: NODE_TIME_ZONE,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(
    (fixture) => {
      window.sceneFixture = fixture;
    },
    await createFixture(setup, language, fontScale)
  );
  // Silences Metro's sockets, so that saving a file does not reload the page in the middle of a scene.
  await context.routeWebSocket(/.*/, () => undefined);
  if (isOptimized) {
    await context.route(/dev=true/, (route) =>
      route.continue({ url: route.request().url().replace('dev=true', 'dev=false') })
    );
  }

  const page = await context.newPage();
  page.on('pageerror', (error) => onConsoleProblem(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) onConsoleProblem(message.text());
  });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
  await page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS });
  return page;
}

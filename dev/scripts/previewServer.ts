import { spawn } from 'node:child_process';

import { LOOPBACK_HOST } from '../emulators';
import { waitUntilReady } from './script';

export const EXPO_PORT = 8081;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${EXPO_PORT}`;

export async function isPreviewServerReady(): Promise<boolean> {
  return (await fetch(`${PREVIEW_URL}/status`).catch(() => null))?.ok ?? false;
}

/** Serves the dev app for a script, unless `npm run dev` already does. Returns the function that stops it. */
export async function startPreviewServer(interruptSignal: AbortSignal): Promise<() => void> {
  if (await isPreviewServerReady()) return () => undefined;

  const expo = spawn('expo', ['start', 'dev', '--localhost', '--port', String(EXPO_PORT)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SAMPLE_TRANSCRIBER: '1' },
  });
  await waitUntilReady(expo, isPreviewServerReady, interruptSignal);
  return () => void expo.kill('SIGTERM');
}

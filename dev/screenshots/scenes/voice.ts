import type { Locator } from '@playwright/test';

import { MAX_QUEUED_CLIPS } from '../../../domain/voice/voiceState';
import type { Session } from '../../../src/services/session';
import { getClipStore } from '../../../src/services/voice/clipStore';
import type { Scene, SceneContext } from '../scene';
import { setDailyCap } from '../setDailyCap';

const TRANSCRIBE_URL = '**/transcribe';
const LIMIT_TIMEOUT_MS = 40_000;
const SLIDE_DISTANCE = 85;

/** Holds the microphone button down, and returns the pointer's position. */
async function pressMicrophone({ page, t }: SceneContext): Promise<{ x: number; y: number }> {
  const button = page.getByRole('button', { name: t('voice.record') });
  await button.hover();
  await page.mouse.down();
  const box = await page.getByRole('button', { name: t('voice.stopAndSend') }).boundingBox();
  if (box === null) throw new Error('The microphone button has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function recordClip(context: SceneContext): Promise<void> {
  await pressMicrophone(context);
  await context.page.getByText(/^0:0[1-9]$/).waitFor();
  await context.page.mouse.up();
}

function getButton({ page }: SceneContext, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function seedFullClipQueue(session: Session): Promise<void> {
  const { createId, clock } = session.dependencies;
  const clipStore = getClipStore(session);
  const clip = { audio: 'Y2xpcA==', durationMs: 12_000, recordedAt: '2027-01-12T15:00:00.000Z', previousClipId: null };
  for (let index = 0; index < MAX_QUEUED_CLIPS; index += 1) {
    clipStore.addClip({ ...clip, id: createId(), tz: clock.getTimeZone() });
  }
  await clipStore.waitForWrites();
}

export const voiceScenes: Scene[] = [
  {
    name: 'voice-recording',
    async seed(session, language) {
      await setDailyCap(session, 60);
      await session.settingsStore.update({ voiceLang: language });
    },
    async run(context) {
      const { page, language, openTab, capture } = context;
      await openTab('Chat');
      await recordClip(context);
      await page.getByTestId('entry-card').waitFor();
      await capture('voice-logged');

      const { x, y } = await pressMicrophone(context);
      await page
        .getByText(/^0:0[4-9]$/)
        .last()
        .waitFor();
      await capture('voice-recording');
      await page.mouse.move(x + (language === 'ar' ? SLIDE_DISTANCE : -SLIDE_DISTANCE), y, { steps: 10 });
      await capture('voice-sliding');
    },
  },
  {
    name: 'voice-limit',
    async run(context) {
      await context.openTab('Chat');
      await pressMicrophone(context);
      await context.page.getByText(/^0:2[5-9]$/).waitFor({ timeout: LIMIT_TIMEOUT_MS });
      await context.capture('voice-countdown');
    },
  },
  {
    name: 'voice-failures',
    seed: (session, language) => session.settingsStore.update({ voiceLang: language }),
    async run(context) {
      const { page, t, openTab, capture } = context;
      await openTab('Chat');

      await page.route(TRANSCRIBE_URL, (route) => route.fulfill({ json: { text: '' } }));
      await recordClip(context);
      await page.getByText(t('voice.hints.noSpeech')).waitFor();
      await capture('voice-no-speech');

      await page.route(TRANSCRIBE_URL, (route) => route.fulfill({ body: 'Not JSON' }));
      await recordClip(context);
      await getButton(context, t('voice.retry')).waitFor();
      await capture('voice-service-unavailable');

      await page.route(TRANSCRIBE_URL, () => undefined);
      await getButton(context, t('voice.retry')).click();
      await capture('voice-thinking');
      await getButton(context, t('voice.retry')).waitFor();
      await capture('voice-retry');

      await recordClip(context);
      await page.getByText(t('voice.laterClipCount', { count: 1 })).waitFor();
      await capture('voice-held');
      await page.unroute(TRANSCRIBE_URL);
      await getButton(context, t('common.discard')).click();
      await page.getByTestId('entry-card').first().waitFor();
      await capture('voice-late');

      await page.context().setOffline(true);
      await getButton(context, t('voice.record')).click();
      await page.getByText(t('voice.hints.offline')).waitFor();
      await capture('voice-offline');
    },
  },
  {
    name: 'voice-restored',
    seed: seedFullClipQueue,
    async run(context) {
      const { page, t, openTab, capture } = context;
      await openTab('Chat');
      await getButton(context, t('voice.sendClip')).waitFor();
      await capture('voice-restored');

      await getButton(context, t('voice.record')).click();
      await page.getByText(t('voice.hints.queueFull')).waitFor();
      await capture('voice-queue-full');
    },
  },
  {
    name: 'voice-permission',
    async run(context) {
      const { page, t, openTab, capture } = context;
      await openTab('Chat');
      // Chromium's fake dialog always grants access, so the scene replaces the browser's answer.
      await page.evaluate('navigator.permissions.query = async () => ({ state: "denied" })');
      await page.evaluate('navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("Permission denied"))');
      await getButton(context, t('voice.record')).click();
      await getButton(context, t('common.openSettings')).waitFor();
      await capture('voice-permission-denied');
    },
  },
];

import { createVoiceController } from '../../src/services/voice/voiceController';
import { respondWithRules } from './respondWithRules';
import { openTestChat, waitForMicrotasks } from './testChat';
import { createTestSession } from './testSession';

const CLIP_DURATION_MS = 3000;

export function buildClip(changes = {}) {
  return {
    id: 'clip-id',
    audio: 'Y2xpcA==',
    durationMs: CLIP_DURATION_MS,
    recordedAt: '2027-04-01T09:00:00.000Z',
    tz: 'Asia/Riyadh',
    previousClipId: null,
    ...changes,
  };
}

/** A test chat with an active voice controller. Each recording and typed message advances the clock. */
export async function openTestVoice(session) {
  const chat = openTestChat(session);
  const { recorder, clock, functionsClient } = session.dependencies;
  const controller = createVoiceController(session, recorder.microphone, chat.queue);
  const deactivateVoice = controller.activateVoice();
  await waitForMicrotasks();

  function advanceClock() {
    clock.setNow(new Date(clock.getNow().getTime() + CLIP_DURATION_MS).toISOString());
  }
  async function dispatchEvent(event) {
    controller.dispatch(event);
    await waitForMicrotasks();
  }
  async function startRecording(text) {
    recorder.audio = text;
    await dispatchEvent({ type: 'press', inputMode: 'hold', isOnline: true });
    recorder.advanceTime(CLIP_DURATION_MS);
    advanceClock();
  }

  return {
    ...chat,
    transcribe: functionsClient.transcribe,
    deactivateVoice,
    dispatchEvent,
    startRecording,
    async recordClip(text) {
      await startRecording(text);
      await dispatchEvent({ type: 'end', reason: 'release' });
    },
    typeMessage(text) {
      advanceClock();
      return chat.send(text);
    },
    failNextUpload: () => functionsClient.transcribe.mockResolvedValueOnce({ isOk: false, failure: 'timeout' }),
    /** Returns the function that ends the upload with `result`. */
    delayNextUpload() {
      let resolveUpload;
      functionsClient.transcribe.mockReturnValueOnce(new Promise((resolve) => (resolveUpload = resolve)));
      return (result) => {
        resolveUpload(result);
        return waitForMicrotasks();
      };
    },
    getClipQueue: () => controller.store.getState().clipQueue,
    /** Returns each entry as "taxi 30", in insertion order. */
    listEntries: async () =>
      (await chat.listTransactions()).map(({ note, amount }) => `${note.toLowerCase()} ${amount / 1000}`),
  };
}

/** The server transcribes a clip as the text that was passed to `recordClip`, and parses with the real rules. */
export async function createTestVoice() {
  const functionsClient = {
    parseMessage: jest.fn(respondWithRules),
    transcribe: jest.fn(async ({ audio }) => ({ isOk: true, response: { text: audio } })),
  };
  const { session } = await createTestSession({
    settings: { spokenReplies: false },
    dependencies: { functionsClient },
  });
  return openTestVoice(session);
}

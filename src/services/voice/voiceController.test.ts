import { createTestSession } from '../../../tests/support/testSession';
import { getVoicePhase } from '../../../domain/voice/voiceState';
import { createVoiceController } from './voiceController';

const TRANSCRIBED = { isOk: true, response: { text: 'coffee 4' } };
const VOICE_REPLY = { isVoice: true, text: 'Coffee again? ☕', language: 'en' };

async function createController(settings = {}) {
  const transcribe = jest.fn(async () => TRANSCRIBED);
  const send = jest.fn(async () => 'message-id');
  const { session, dependencies } = await createTestSession({
    settings,
    dependencies: { functionsClient: { transcribe } },
  });
  const replyListeners = new Set();
  const controller = createVoiceController(session, dependencies.recorder.microphone, {
    send,
    subscribeToReplies(listener) {
      replyListeners.add(listener);
      return () => replyListeners.delete(listener);
    },
  });
  const deactivate = controller.activateVoice();
  jest.useFakeTimers();

  async function dispatch(event) {
    controller.dispatch(event);
    await jest.advanceTimersByTimeAsync(0);
  }
  async function hold(durationMs) {
    controller.press('hold');
    await jest.advanceTimersByTimeAsync(0);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      dependencies.recorder.advanceTime(100);
      await jest.advanceTimersByTimeAsync(100);
    }
  }
  async function record(durationMs = 3000) {
    await hold(durationMs);
    await dispatch({ type: 'end', reason: 'release' });
  }
  async function emitReply(changes = {}) {
    replyListeners.forEach((listener) => listener({ ...VOICE_REPLY, ...changes }));
    await jest.advanceTimersByTimeAsync(0);
  }
  const { getState } = controller.store;
  const getPhase = () => getVoicePhase(getState());

  return {
    ...dependencies,
    session,
    transcribe,
    send,
    deactivate,
    dispatch,
    hold,
    record,
    emitReply,
    getState,
    getPhase,
  };
}

afterEach(() => jest.useRealTimers());

describe('recording', () => {
  it('transcribes in the chosen language and sends the text with its duration', async () => {
    const voice = await createController({ voiceLang: 'ar' });

    await voice.record(3400);

    expect(voice.transcribe.mock.calls[0][0]).toEqual({ audio: voice.recorder.audio, voiceLang: 'ar' });
    expect(voice.send.mock.calls).toMatchObject([
      [{ text: 'coffee 4', audioDurationSec: 3, sentAt: voice.clock.getNow() }],
    ]);
  });

  it('sends one 30 s clip for a hold of 65 s', async () => {
    const voice = await createController();

    await voice.record(65_000);

    expect(voice.recorder.startCount).toBe(1);
    expect(voice.send.mock.calls).toEqual([[expect.objectContaining({ audioDurationSec: 30 })]]);
  });

  it.each([
    ['the app leaves the foreground', (voice) => voice.isForeground.setValue(false)],
    ['the tab loses focus', (voice) => voice.deactivate()],
    ['a call pauses the recorder', (voice) => (voice.recorder.isRecording = false)],
  ])('stops and keeps the clip when %s', async (_cause, interrupt) => {
    const voice = await createController();
    await voice.hold(3000);

    interrupt(voice);
    await jest.advanceTimersByTimeAsync(100);

    expect(voice.getState().clipQueue).toMatchObject([{ unsentReason: 'interrupted', clip: { durationMs: 3000 } }]);
    expect([voice.recorder.isRecording, jest.getTimerCount()]).toEqual([false, 0]);
  });

  it('reports a microphone that fails to start', async () => {
    const voice = await createController();
    jest.spyOn(voice.recorder.microphone, 'start').mockRejectedValue(new Error('The audio session is busy'));

    await voice.hold(100);

    expect([voice.getPhase(), voice.getState().hint]).toEqual(['idle', 'microphoneUnavailable']);
  });
});

describe('failures', () => {
  it.each([
    ['unreachable', 'noConnection'],
    ['timeout', 'noConnection'],
    ['rateLimited', 'quotaExceeded'],
    ['unauthenticated', 'serviceUnavailable'],
    ['modelUnavailable', 'serviceUnavailable'],
    ['serverError', 'serviceUnavailable'],
    ['invalidResponse', 'serviceUnavailable'],
  ])('keeps the clip after failure=%s, with reason=%s', async (failure, reason) => {
    const voice = await createController();
    voice.transcribe.mockResolvedValue({ isOk: false, failure });

    await voice.record();

    expect(voice.getState().clipQueue).toMatchObject([{ unsentReason: reason }]);
  });

  it.each([
    ['tooLong', { isOk: false, failure: 'tooLarge' }],
    ['recordingFailed', { isOk: false, failure: 'invalidInput' }],
    ['noSpeech', { isOk: true, response: { text: ' ' } }],
  ])('drops the clip and shows hint %s for %j', async (hint, result) => {
    const voice = await createController();
    voice.transcribe.mockResolvedValue(result);

    await voice.record();

    expect(voice.getState()).toMatchObject({ hint, clipQueue: [] });
    expect(voice.send).not.toHaveBeenCalled();
  });

  it('keeps the clip without a request when the connection drops during the recording', async () => {
    const voice = await createController();
    await voice.hold(3000);

    voice.isOnline.setValue(false);
    await voice.dispatch({ type: 'end', reason: 'release' });

    expect(voice.getState().clipQueue).toMatchObject([{ unsentReason: 'noConnection' }]);
    expect(voice.transcribe).not.toHaveBeenCalled();
  });

  it('dates a clip that is retried the next day by when it was spoken', async () => {
    const voice = await createController();
    const spokenAt = voice.clock.getNow();
    voice.transcribe.mockResolvedValueOnce({ isOk: false, failure: 'rateLimited' });
    await voice.record();

    voice.clock.setNow('2027-04-02T08:00:00+03:00');
    await voice.dispatch({ type: 'retry' });

    expect(voice.send.mock.calls).toEqual([[expect.objectContaining({ sentAt: spokenAt })]]);
  });

  it('retries a failed save without a second upload', async () => {
    const voice = await createController();
    voice.send.mockRejectedValueOnce(new Error('database or disk is full'));
    await voice.record();

    await voice.dispatch({ type: 'retry' });

    expect(voice.transcribe).toHaveBeenCalledTimes(1);
    expect(voice.send).toHaveBeenNthCalledWith(2, expect.objectContaining({ text: 'coffee 4' }));
  });
});

describe('spoken replies', () => {
  it("speaks in the reply's language, without emoji", async () => {
    const voice = await createController({ language: 'en' });

    await voice.emitReply({ text: 'قهوة أخرى؟ ☕', language: 'ar' });

    expect(voice.speaker.utterances).toEqual([{ text: 'قهوة أخرى؟', language: 'ar' }]);
    expect(voice.getPhase()).toBe('speaking');
  });

  it('returns to idle when the speech ends', async () => {
    const voice = await createController();
    await voice.emitReply();

    voice.speaker.finishUtterance();
    await jest.advanceTimersByTimeAsync(0);

    expect(voice.getPhase()).toBe('idle');
  });

  it('returns to idle after a timeout when the engine never reports the end', async () => {
    const voice = await createController();
    await voice.emitReply();

    await jest.advanceTimersByTimeAsync(10_000);

    expect([voice.getPhase(), voice.speaker.isSpeaking]).toEqual(['idle', false]);
  });

  it('stays in the speaking phase when a replaced utterance reports its end', async () => {
    const voice = await createController();
    await voice.emitReply();

    await voice.emitReply({ text: 'Logged.' });

    expect([voice.getPhase(), voice.speaker.utterances.length]).toEqual(['speaking', 2]);
  });

  it('does not speak a reply to a typed message', async () => {
    const voice = await createController();

    await voice.emitReply({ isVoice: false });

    expect(voice.speaker.utterances).toEqual([]);
  });

  it.each([
    ['the device has no voice for the language', (voice) => (voice.speaker.voiceLanguages = ['ar'])],
    [
      'the voice list fails',
      (voice) => jest.spyOn(voice.speaker, 'hasVoice').mockRejectedValue(new Error('No engine')),
    ],
    ['the app is in the background', (voice) => voice.isForeground.setValue(false)],
    ['the tab is not focused', (voice) => voice.deactivate()],
  ])('stays silent when %s', async (_condition, arrange) => {
    const voice = await createController();
    arrange(voice);

    await voice.emitReply();

    expect([voice.speaker.utterances, voice.getState().speech]).toEqual([[], 'silent']);
  });

  it('stops when the setting is turned off', async () => {
    const voice = await createController();
    await voice.emitReply();

    await voice.session.settingsStore.update({ spokenReplies: false });

    expect(voice.speaker.isSpeaking).toBe(false);
  });

  it('does not start after a mute that arrives while the voice list loads', async () => {
    const voice = await createController();

    await Promise.all([voice.emitReply(), voice.dispatch({ type: 'mute' })]);

    expect(voice.speaker.utterances).toEqual([]);
  });
});

import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', sampleRate: 44_100, numberOfChannels: 2, bitRate: 128_000 } },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const CLIP_URI = 'file:///cache/Audio/recording-1.m4a';

/** Like both native recorders, it resets the duration on stop and reports the finish in a later task. */
function createTestMicrophone() {
  const listeners = new Set();
  const recorder = {
    uri: '',
    isRecording: false,
    status: { durationMillis: 3000, metering: -160 },
    finishUrls: [CLIP_URI],
    emitFinish: (url) => listeners.forEach((listener) => listener({ isFinished: true, hasError: url === null, url })),
    addListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getStatus: () => recorder.status,
    prepareToRecordAsync: jest.fn(async () => void (recorder.uri = CLIP_URI)),
    record: jest.fn(() => void (recorder.isRecording = true)),
    stop: jest.fn(async () => {
      recorder.isRecording = false;
      recorder.status = { durationMillis: 0 };
      setTimeout(() => recorder.finishUrls.forEach(recorder.emitFinish));
    }),
  };
  const clipFiles = { readBase64: jest.fn(async () => 'Y2xpcA=='), deleteClips: jest.fn() };
  return { recorder, clipFiles, microphone: createMicrophone(recorder, clipFiles) };
}

async function startTestMicrophone() {
  const context = createTestMicrophone();
  await context.microphone.start();
  return context;
}

const getLastAudioMode = () => setAudioModeAsync.mock.lastCall[0];

beforeEach(() => jest.resetAllMocks());

describe('start', () => {
  it('prepares a metered mono m4a at 16 kHz on each start, and not before', async () => {
    const { recorder, microphone } = createTestMicrophone();
    expect(recorder.prepareToRecordAsync).not.toHaveBeenCalled();

    await microphone.start();
    await microphone.stop();
    await microphone.start();

    const options = {
      extension: '.m4a',
      sampleRate: 16_000,
      numberOfChannels: 1,
      bitRate: 24_000,
      isMeteringEnabled: true,
    };
    expect(recorder.prepareToRecordAsync.mock.calls).toEqual([[options], [options]]);
  });

  it('records without a native duration limit, in a mode that iOS accepts', async () => {
    const { recorder } = await startTestMicrophone();

    expect(recorder.record.mock.calls).toEqual([[]]);
    expect(getLastAudioMode()).toMatchObject({ allowsRecording: true, playsInSilentMode: true });
  });

  it('leaves the recording mode when preparing fails', async () => {
    const { recorder, microphone } = createTestMicrophone();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to configure audio session'));

    await expect(microphone.start()).rejects.toThrow('audio session');

    expect(getLastAudioMode()).toMatchObject({ allowsRecording: false });
  });

  it('stops a prepared recorder and deletes its file when it does not start', async () => {
    const { recorder, clipFiles, microphone } = createTestMicrophone();
    recorder.record.mockImplementation(() => {});

    await expect(microphone.start()).rejects.toThrow('isRecording=false');

    expect(recorder.stop).toHaveBeenCalledTimes(1);
    expect(clipFiles.deleteClips).toHaveBeenCalledWith(CLIP_URI);
  });
});

describe('getStatus', () => {
  it.each([
    [undefined, 0],
    [-160, 0],
    [-32.5, 0.5],
    [0, 1],
  ])('converts metering=%s dBFS to level=%d', async (metering, level) => {
    const { recorder, microphone } = await startTestMicrophone();
    recorder.status.metering = metering;

    expect(microphone.getStatus()).toEqual({ isRecording: true, durationMs: 3000, level });
  });

  it.each([
    ['iOS pauses for a call', (recorder) => (recorder.isRecording = false)],
    ['Android reports an error', (recorder) => recorder.emitFinish(null)],
  ])('reports isRecording=false when %s', async (_cause, interrupt) => {
    const { recorder, microphone } = await startTestMicrophone();

    interrupt(recorder);

    expect(microphone.getStatus().isRecording).toBe(false);
  });
});

describe('stop', () => {
  it('returns the audio with the duration from before the stop', async () => {
    const { microphone } = await startTestMicrophone();

    expect(await microphone.stop()).toEqual({ audio: 'Y2xpcA==', durationMs: 3000 });
  });

  it('deletes the file and releases the audio session', async () => {
    const { clipFiles, microphone } = await startTestMicrophone();

    await microphone.stop();

    expect(clipFiles.deleteClips).toHaveBeenCalledWith(CLIP_URI);
    expect(getLastAudioMode()).toMatchObject({ allowsRecording: false });
    expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
  });

  it('returns empty audio and deletes the file when the finish has a null URL', async () => {
    const { recorder, clipFiles, microphone } = await startTestMicrophone();
    recorder.finishUrls = [null];

    expect((await microphone.stop()).audio).toBe('');
    expect(clipFiles.deleteClips).toHaveBeenCalledWith(CLIP_URI);
  });

  it('ignores a second finish', async () => {
    const { recorder, microphone } = await startTestMicrophone();
    recorder.finishUrls = [CLIP_URI, null];

    expect((await microphone.stop()).audio).toBe('Y2xpcA==');
  });

  it('reads the file when no finish is reported', async () => {
    const { recorder, microphone } = await startTestMicrophone();
    recorder.finishUrls = [];
    jest.useFakeTimers();

    const [recording] = await Promise.all([microphone.stop(), jest.runAllTimersAsync()]);
    jest.useRealTimers();

    expect(recording.audio).toBe('Y2xpcA==');
  });

  it('returns the audio when the audio session cannot be released', async () => {
    const { microphone } = await startTestMicrophone();
    setIsAudioActiveAsync.mockRejectedValue(new Error('The session is busy'));

    expect((await microphone.stop()).audio).toBe('Y2xpcA==');
  });

  it('deletes the file when the native recorder was already released', async () => {
    const { recorder, clipFiles, microphone } = await startTestMicrophone();
    recorder.stop.mockRejectedValue(new Error('Cannot use shared object that was already released'));

    await expect(microphone.stop()).rejects.toThrow('released');

    expect(clipFiles.deleteClips).toHaveBeenCalledWith(CLIP_URI);
  });
});

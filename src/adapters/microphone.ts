import {
  RecordingPresets,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';

import type { Microphone } from '../ports/recorder';
import type { ClipFiles } from './clipFiles';

/**
 * Mono AAC. At 24 kbit/s, 30 s stays under 200 kB as base64 even when the encoder exceeds its target rate.
 * `LOW_QUALITY` is not an option, because it is 3gp on Android.
 */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 24_000,
  isMeteringEnabled: true,
};

const SILENCE_DBFS = -55;
const LOUD_SPEECH_DBFS = -10;
const FINISH_TIMEOUT_MS = 1000;

/** Resolves with the first finish that the recorder reports for one clip. Android can report a second one. */
interface FinishWatcher {
  hasFinished(): boolean;
  /** Returns null when no finish is reported within FINISH_TIMEOUT_MS. */
  waitForFinish(): Promise<RecordingStatus | null>;
  remove(): void;
}

function watchFinish(recorder: AudioRecorder): FinishWatcher {
  let finish: RecordingStatus | null = null;
  let onFinish = (): void => {};
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (!status.isFinished) return;
    finish ??= status;
    onFinish();
  });

  return {
    hasFinished: () => finish !== null,
    waitForFinish: () =>
      new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), FINISH_TIMEOUT_MS);
        onFinish = () => {
          clearTimeout(timer);
          resolve(finish);
        };
        if (finish !== null) onFinish();
      }),
    remove: () => subscription.remove(),
  };
}

function convertToLevel(dbfs: number): number {
  return Math.min(1, Math.max(0, (dbfs - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS)));
}

/**
 * Leaves the recording mode, in which iOS restarts a prepared recorder on foreground. Speech then follows the silent
 * switch, and other apps resume their audio.
 */
async function resetAudioSession(): Promise<void> {
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  await setIsAudioActiveAsync(false);
}

export function createMicrophone(recorder: AudioRecorder, clipFiles: ClipFiles): Microphone {
  let watcher: FinishWatcher | null = null;
  /** Kept apart from `recorder.uri`, which throws once the component that owns the recorder has unmounted. */
  let clipUri: string | null = null;

  /** Never rejects, so that `stop` returns the audio that it has read even when a clean-up step fails. */
  async function cleanUp(): Promise<void> {
    const deleteClips = async (): Promise<void> => {
      if (clipUri) clipFiles.deleteClips(clipUri);
    };
    const removeWatcher = async (): Promise<void> => watcher?.remove();
    await Promise.allSettled([deleteClips(), removeWatcher(), resetAudioSession()]);
    watcher = null;
    clipUri = null;
  }

  return {
    async start() {
      let isPrepared = false;
      try {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
        // With options, iOS creates a new file and detaches the events of the previous clip.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        isPrepared = true;
        clipUri = recorder.uri;
        watcher = watchFinish(recorder);
        // iOS cannot stop a recorder that is only prepared, so a press that has ended also records, and is then stopped.
        recorder.record();
        if (!recorder.isRecording) throw new Error('The recorder did not start: isRecording=false after record()');
      } catch (error) {
        // Android refuses to prepare again until the recorder is stopped.
        if (isPrepared) await recorder.stop().finally(cleanUp);
        else await cleanUp();
        throw error;
      }
    },

    getStatus() {
      const { durationMillis, metering = SILENCE_DBFS } = recorder.getStatus();
      // During a call, iOS updates only the `isRecording` property. After an error, Android only reports a finish.
      const isRecording = recorder.isRecording && watcher?.hasFinished() === false;
      return { isRecording, durationMs: durationMillis, level: convertToLevel(metering) };
    },

    async stop() {
      try {
        // stop() resets the duration to 0.
        const durationMs = recorder.getStatus().durationMillis;
        await recorder.stop();
        clipUri = recorder.uri;
        // A failed stop does not reject: its finish has a null URL.
        const finish = await watcher?.waitForFinish();
        const url = finish ? finish.url : clipUri;
        return { audio: url ? await clipFiles.readBase64(url) : '', durationMs };
      } finally {
        await cleanUp();
      }
    },
  };
}

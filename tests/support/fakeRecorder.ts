import type { MicrophonePermission } from '../../domain/voice/voiceState';
import type { Microphone, Recorder } from '../../src/ports/recorder';

export interface FakeRecorder extends Recorder {
  microphone: Microphone;
  permission: MicrophonePermission;
  /** The answer to the permission dialog. */
  grantsPermission: boolean;
  /** The base64 content of the next clips. */
  audio: string;
  isRecording: boolean;
  startCount: number;
  /** Adds to the duration of the current recording. Does nothing when the recorder is stopped. */
  advanceTime(durationMs: number): void;
}

export function createFakeRecorder(): FakeRecorder {
  let durationMs = 0;
  const recorder: FakeRecorder = {
    permission: 'granted',
    grantsPermission: true,
    audio: 'Y2xpcA==',
    isRecording: false,
    startCount: 0,
    advanceTime(elapsedMs) {
      if (recorder.isRecording) durationMs += elapsedMs;
    },
    getPermission: async () => recorder.permission,
    async requestPermission() {
      recorder.permission = recorder.grantsPermission ? 'granted' : 'denied';
      return recorder.grantsPermission;
    },
    useMicrophone: () => recorder.microphone,
    microphone: {
      async start() {
        durationMs = 0;
        recorder.isRecording = true;
        recorder.startCount += 1;
      },
      getStatus: () => ({ isRecording: recorder.isRecording, durationMs, level: 0.5 }),
      async stop() {
        recorder.isRecording = false;
        return { audio: recorder.audio, durationMs };
      },
    },
  };
  return recorder;
}

import type { MicrophonePermission, MicrophoneStatus, Recording } from '../../domain/voice/voiceState';

/** Records one clip at a time. */
export interface Microphone {
  /** Resolves once audio is being recorded. After a rejection, `stop` is not needed. */
  start(): Promise<void>;
  getStatus(): MicrophoneStatus;
  /** Returns the clip and deletes its file. `audio` is empty when the recorder produced no usable file. */
  stop(): Promise<Recording>;
}

export interface Recorder {
  /** Shows no dialog. */
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system dialog, and returns whether the user granted access. */
  requestPermission(): Promise<boolean>;
  /** A hook, because expo-audio ties a recorder to a component's lifetime. The result is stable across renders. */
  useMicrophone: () => Microphone;
}

import type { Language } from '../text';

export const MAX_RECORDING_MS = 30_000;
export const MIN_RECORDING_MS = 500;

/** `requestable` means that the system dialog can be shown. After `denied`, only the system settings grant access. */
export type MicrophonePermission = 'granted' | 'requestable' | 'denied';

export interface MicrophoneStatus {
  /** False once the system has paused or ended the recording, as it does for a call. */
  isRecording: boolean;
  durationMs: number;
  /** 0 for silence to 1 for loud speech. */
  level: number;
}

export interface Recording {
  /** A base64-encoded audio file. */
  audio: string;
  durationMs: number;
}

/** `tap` starts and stops with two separate activations, for assistive technology. */
export type InputMode = 'hold' | 'tap';

/** `release` sends the clip, `cancel` discards it, and `interrupt` keeps it until the user decides. */
export type EndReason = 'release' | 'cancel' | 'interrupt';

export type CaptureState =
  | { status: 'idle' }
  /** `endReason` is set when the press ends before the pending step does. */
  | { status: 'checkingPermission' | 'starting'; inputMode: InputMode; endReason: EndReason | null }
  | { status: 'requestingPermission' }
  | { status: 'recording'; inputMode: InputMode; durationMs: number; level: number }
  /** `nextInputMode` is set while a new press waits for the recorder to stop. */
  | { status: 'stopping'; endReason: EndReason; nextInputMode: InputMode | null };

/** Why a clip is kept for the user to send or discard. */
export type UnsentReason = 'interrupted' | 'noConnection' | 'serviceUnavailable' | 'quotaExceeded' | 'saveFailed';

/** A message with no clip to retry. */
export type VoiceHint =
  | 'offline'
  | 'permissionGranted'
  | 'permissionDenied'
  | 'tooShort'
  | 'tooLong'
  | 'noSpeech'
  | 'recordingFailed'
  | 'microphoneUnavailable';

export interface Clip extends Recording {
  /** The ISO instant at which the recording ended. */
  recordedAt: string;
  /** Set when the transcript could not be saved, so that a retry needs no second upload. */
  transcript?: string;
}

export interface UnsentClip {
  clip: Clip;
  reason: UnsentReason;
}

export type SubmitResult =
  { status: 'enqueued' } | { status: 'rejected'; hint: VoiceHint } | ({ status: 'unsent' } & UnsentClip);

export interface VoiceState {
  capture: CaptureState;
  /** The first clip is in flight. One at a time, so that a spoken correction follows the entry that it corrects. */
  uploadQueue: readonly Clip[];
  /** Oldest first. `retry` and `discard` apply to the first. */
  unsentClips: readonly UnsentClip[];
  /** `preparing` lasts until the device confirms that it has a voice for the language. */
  speech: 'silent' | 'preparing' | 'speaking';
  hint: VoiceHint | null;
}

export const INITIAL_VOICE_STATE: VoiceState = {
  capture: { status: 'idle' },
  uploadQueue: [],
  unsentClips: [],
  speech: 'silent',
  hint: null,
};

export type VoiceEvent =
  | { type: 'press'; inputMode: InputMode; isOnline: boolean }
  | { type: 'end'; reason: EndReason }
  | { type: 'permissionChecked'; permission: MicrophonePermission }
  | { type: 'permissionAnswered'; isGranted: boolean }
  | { type: 'recorderStarted' }
  | { type: 'recorderPolled'; status: MicrophoneStatus }
  | { type: 'recorderStopped'; clip: Clip }
  | { type: 'recorderFailed' }
  | { type: 'clipSubmitted'; result: SubmitResult }
  | { type: 'retry' }
  | { type: 'discard' }
  | { type: 'dismissHint' }
  | { type: 'replyReceived'; text: string; language: Language }
  | { type: 'speechStarted' }
  | { type: 'speechEnded' }
  | { type: 'mute' };

export type VoiceEffect =
  | { type: 'checkPermission' }
  | { type: 'requestPermission' }
  | { type: 'startRecorder' }
  | { type: 'pollRecorder' }
  | { type: 'stopRecorder' }
  | { type: 'submitClip'; clip: Clip }
  | { type: 'speak'; text: string; language: Language }
  | { type: 'stopSpeech' }
  | { type: 'playHaptic'; pattern: 'tap' | 'warning' };

export type VoicePhase = 'idle' | 'listening' | 'thinking' | 'speaking';

/** Returns the input mode of the press that the microphone is starting or recording for, or null. */
export function getActiveInputMode({ capture }: VoiceState): InputMode | null {
  if (capture.status === 'recording') return capture.inputMode;
  return capture.status === 'starting' && capture.endReason === null ? capture.inputMode : null;
}

export function getVoicePhase(state: VoiceState): VoicePhase {
  if (getActiveInputMode(state) !== null) return 'listening';
  if (state.speech === 'speaking') return 'speaking';
  return state.uploadQueue.length > 0 ? 'thinking' : 'idle';
}

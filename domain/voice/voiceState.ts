import type { Language } from '../text';

export const MAX_RECORDING_MS = 30_000;
export const MIN_RECORDING_MS = 500;
/** A user's clips are stored as one value, at up to 200 kB each, and Android cannot read a value over 2 MB. */
export const MAX_QUEUED_CLIPS = 5;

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

/** Why a clip waits for the user to send or discard it. `restored` means that it was read from storage. */
export type UnsentReason =
  'interrupted' | 'restored' | 'noConnection' | 'serviceUnavailable' | 'quotaExceeded' | 'saveFailed';

/** A message with no clip to retry. */
export type VoiceHint =
  | 'offline'
  | 'queueFull'
  | 'permissionGranted'
  | 'permissionDenied'
  | 'tooShort'
  | 'tooLong'
  | 'noSpeech'
  | 'recordingFailed'
  | 'microphoneUnavailable';

export interface Clip extends Recording {
  /** Also the id of the chat message that holds the transcript. */
  id: string;
  /** The ISO instant at which the recording ended. */
  recordedAt: string;
  /** The time zone at `recordedAt`. */
  tz: string;
  /** The last clip of the queue when this recording started. */
  previousClipId: string | null;
  /** Set when the transcript could not be saved, so that a retry needs no second upload. */
  transcript?: string;
}

export interface QueuedClip {
  clip: Clip;
  /** Null while the clip is in flight, or waits only for the clips before it. */
  unsentReason: UnsentReason | null;
}

export type SubmitResult =
  | { status: 'enqueued' }
  | { status: 'rejected'; hint: VoiceHint }
  | { status: 'unsent'; clip: Clip; reason: UnsentReason };

export interface VoiceState {
  capture: CaptureState;
  /**
   * In the order spoken. Only the first clip is submitted, retried or discarded, so that a spoken correction follows
   * the entry that it corrects.
   */
  clipQueue: readonly QueuedClip[];
  /** `preparing` lasts until the device confirms that it has a voice for the language. */
  speech: 'silent' | 'preparing' | 'speaking';
  hint: VoiceHint | null;
}

export const INITIAL_VOICE_STATE: VoiceState = {
  capture: { status: 'idle' },
  clipQueue: [],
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
  | { type: 'clipsRestored'; clips: readonly Clip[] }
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
  | { type: 'storeClip'; clip: Clip }
  | { type: 'submitClip'; clip: Clip }
  | { type: 'removeClip'; clipId: string }
  | { type: 'playSpeech'; text: string; language: Language }
  | { type: 'stopSpeech' }
  | { type: 'playHaptic'; pattern: 'tap' | 'warning' };

export type VoicePhase = 'idle' | 'listening' | 'thinking' | 'speaking';

/** Returns the input mode of the press that the microphone is starting or recording for, or null. */
export function getActiveInputMode({ capture }: VoiceState): InputMode | null {
  if (capture.status === 'recording') return capture.inputMode;
  return capture.status === 'starting' && capture.endReason === null ? capture.inputMode : null;
}

export function isSubmittingClip({ clipQueue }: VoiceState): boolean {
  return clipQueue[0]?.unsentReason === null;
}

export function getVoicePhase(state: VoiceState): VoicePhase {
  if (getActiveInputMode(state) !== null) return 'listening';
  if (state.speech === 'speaking') return 'speaking';
  return isSubmittingClip(state) ? 'thinking' : 'idle';
}

import type { Language } from '../text';
import {
  MAX_RECORDING_MS,
  MIN_RECORDING_MS,
  type CaptureState,
  type Clip,
  type EndReason,
  type InputMode,
  type MicrophonePermission,
  type MicrophoneStatus,
  type SubmitResult,
  type VoiceEffect,
  type VoiceEvent,
  type VoiceHint,
  type VoiceState,
} from './voiceState';

export interface Transition {
  state: VoiceState;
  effects: VoiceEffect[];
}

const IDLE: CaptureState = { status: 'idle' };
const TAP_HAPTIC: VoiceEffect = { type: 'playHaptic', pattern: 'tap' };
const WARNING_HAPTIC: VoiceEffect = { type: 'playHaptic', pattern: 'warning' };

/** Returns the next state and the effects to run, in order. An event that does not apply to `state` changes nothing. */
export function applyVoiceEvent(state: VoiceState, event: VoiceEvent): Transition {
  switch (event.type) {
    case 'press':
      return handlePress(state, event.inputMode, event.isOnline);
    case 'end':
      return handleEnd(state, event.reason);
    case 'permissionChecked':
      return handlePermission(state, event.permission);
    case 'permissionAnswered':
      if (state.capture.status !== 'requestingPermission') return update(state, {});
      return event.isGranted
        ? update(state, { capture: IDLE, hint: 'permissionGranted' })
        : fail(state, 'permissionDenied');
    case 'recorderStarted':
      return handleRecorderStart(state);
    case 'recorderPolled':
      return handleRecorderStatus(state, event.status);
    case 'recorderStopped':
      return handleRecorderStop(state, event.clip);
    case 'recorderFailed':
      return fail(state, state.capture.status === 'stopping' ? 'recordingFailed' : 'microphoneUnavailable');
    case 'clipSubmitted':
      return handleSubmitResult(state, event.result);
    case 'retry': {
      const [unsentClip, ...unsentClips] = state.unsentClips;
      return unsentClip ? enqueueClip({ ...state, unsentClips, hint: null }, unsentClip.clip) : update(state, {});
    }
    case 'discard':
      return update(state, { unsentClips: state.unsentClips.slice(1) });
    case 'dismissHint':
      return update(state, { hint: null });
    case 'replyReceived':
      return handleReply(state, event.text, event.language);
    case 'speechStarted':
      return update(state, state.speech === 'preparing' ? { speech: 'speaking' } : {});
    case 'speechEnded':
      return update(state, { speech: 'silent' });
    case 'mute':
      return stopSpeech(state);
  }
}

function update(state: VoiceState, changes: Partial<VoiceState>, ...effects: VoiceEffect[]): Transition {
  return { state: { ...state, ...changes }, effects };
}

/** Applies `step` to the state that `first` produced, and keeps the effects of both. */
function chain(first: Transition, step: (state: VoiceState) => Transition): Transition {
  const second = step(first.state);
  return { state: second.state, effects: [...first.effects, ...second.effects] };
}

function fail(state: VoiceState, hint: VoiceHint): Transition {
  return update(state, { capture: IDLE, hint }, WARNING_HAPTIC);
}

function stopSpeech(state: VoiceState): Transition {
  return state.speech === 'silent' ? update(state, {}) : update(state, { speech: 'silent' }, { type: 'stopSpeech' });
}

function checkPermission(state: VoiceState, inputMode: InputMode): Transition {
  const capture: CaptureState = { status: 'checkingPermission', inputMode, endReason: null };
  return update(state, { capture, hint: null }, { type: 'checkPermission' });
}

function stopRecorder(state: VoiceState, endReason: EndReason): Transition {
  return update(state, { capture: { status: 'stopping', endReason, nextInputMode: null } }, { type: 'stopRecorder' });
}

function handlePress(state: VoiceState, inputMode: InputMode, isOnline: boolean): Transition {
  const { capture } = state;
  switch (capture.status) {
    case 'idle':
      return chain(stopSpeech(state), (next) => (isOnline ? checkPermission(next, inputMode) : fail(next, 'offline')));
    case 'checkingPermission':
    case 'starting':
      return update(state, { capture: { ...capture, inputMode, endReason: null } });
    case 'stopping':
      return update(state, isOnline ? { capture: { ...capture, nextInputMode: inputMode } } : { hint: 'offline' });
    case 'requestingPermission':
    case 'recording':
      return update(state, {});
  }
}

function handleEnd(state: VoiceState, reason: EndReason): Transition {
  const { capture } = state;
  switch (capture.status) {
    case 'idle':
      return reason === 'interrupt' ? stopSpeech(state) : update(state, {});
    case 'checkingPermission':
    case 'starting':
      return update(state, { capture: { ...capture, endReason: capture.endReason ?? reason } });
    case 'recording':
      return stopRecorder(state, reason);
    case 'stopping':
      return update(state, { capture: { ...capture, nextInputMode: null } });
    case 'requestingPermission':
      // The dialog itself ends the touch and takes the app out of the foreground.
      return update(state, {});
  }
}

function handlePermission(state: VoiceState, permission: MicrophonePermission): Transition {
  const { capture } = state;
  if (capture.status !== 'checkingPermission') return update(state, {});
  if (capture.endReason === 'interrupt' || capture.endReason === 'cancel') return update(state, { capture: IDLE });
  if (permission === 'denied') return fail(state, 'permissionDenied');
  if (permission === 'requestable') {
    return update(state, { capture: { status: 'requestingPermission' } }, { type: 'requestPermission' });
  }
  if (capture.endReason === 'release') return fail(state, 'tooShort');
  // iOS suppresses haptics while it records, so they play before the start and after the stop.
  return update(state, { capture: { ...capture, status: 'starting' } }, TAP_HAPTIC, { type: 'startRecorder' });
}

function handleRecorderStart(state: VoiceState): Transition {
  const { capture } = state;
  if (capture.status !== 'starting') return update(state, {});
  if (capture.endReason !== null) return stopRecorder(state, capture.endReason);
  const recording: CaptureState = { status: 'recording', inputMode: capture.inputMode, durationMs: 0, level: 0 };
  return update(state, { capture: recording }, { type: 'pollRecorder' });
}

function handleRecorderStatus(state: VoiceState, { isRecording, durationMs, level }: MicrophoneStatus): Transition {
  const { capture } = state;
  if (capture.status !== 'recording') return update(state, {});
  if (!isRecording) return stopRecorder(state, 'interrupt');
  if (durationMs >= MAX_RECORDING_MS) return stopRecorder(state, 'release');
  return update(state, { capture: { ...capture, durationMs, level } }, { type: 'pollRecorder' });
}

function handleRecorderStop(state: VoiceState, clip: Clip): Transition {
  const { capture } = state;
  if (capture.status !== 'stopping') return update(state, {});
  const { endReason, nextInputMode } = capture;
  const transition = routeClip({ ...state, capture: IDLE }, clip, endReason);
  return nextInputMode === null ? transition : chain(transition, (next) => checkPermission(next, nextInputMode));
}

function routeClip(state: VoiceState, clip: Clip, endReason: EndReason): Transition {
  if (endReason === 'cancel') return update(state, {}, WARNING_HAPTIC);
  if (clip.durationMs < MIN_RECORDING_MS) return endReason === 'release' ? fail(state, 'tooShort') : update(state, {});
  if (clip.audio === '') return fail(state, 'recordingFailed');
  // An interrupted sentence can hold half of an amount ("twenty" of "twenty five"), so the user decides.
  if (endReason === 'interrupt') {
    return update(state, { unsentClips: [...state.unsentClips, { clip, reason: 'interrupted' }] });
  }
  return chain(update(state, {}, TAP_HAPTIC), (next) => enqueueClip(next, clip));
}

function submitFirstClip(state: VoiceState): Transition {
  const [clip] = state.uploadQueue;
  return clip ? update(state, {}, { type: 'submitClip', clip }) : update(state, {});
}

function enqueueClip(state: VoiceState, clip: Clip): Transition {
  const transition = update(state, { uploadQueue: [...state.uploadQueue, clip] });
  return state.uploadQueue.length === 0 ? chain(transition, submitFirstClip) : transition;
}

function handleSubmitResult(state: VoiceState, result: SubmitResult): Transition {
  const next = { ...state, uploadQueue: state.uploadQueue.slice(1) };
  switch (result.status) {
    case 'enqueued':
      return submitFirstClip(next);
    case 'rejected':
      return chain(update(next, { hint: result.hint }, WARNING_HAPTIC), submitFirstClip);
    case 'unsent': {
      const unsentClips = [...state.unsentClips, { clip: result.clip, reason: result.reason }];
      return chain(update(next, { unsentClips }, WARNING_HAPTIC), submitFirstClip);
    }
  }
}

function handleReply(state: VoiceState, text: string, language: Language): Transition {
  // The microphone would record the reply.
  if (state.capture.status !== 'idle') return update(state, {});
  return chain(stopSpeech(state), (next) => update(next, { speech: 'preparing' }, { type: 'speak', text, language }));
}

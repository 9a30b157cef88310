import type { Language } from '../text';
import {
  isSubmittingClip,
  MAX_QUEUED_CLIPS,
  MAX_RECORDING_MS,
  MIN_RECORDING_MS,
  type CaptureState,
  type Clip,
  type EndReason,
  type InputMode,
  type MicrophonePermission,
  type MicrophoneStatus,
  type QueuedClip,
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
      if (state.capture.status !== 'requestingPermission') return createTransition(state, {});
      return event.isGranted
        ? createTransition(state, { capture: IDLE, hint: 'permissionGranted' })
        : failCapture(state, 'permissionDenied');
    case 'recorderStarted':
      return handleRecorderStart(state);
    case 'recorderPolled':
      return handleRecorderStatus(state, event.status);
    case 'recorderStopped':
      return handleRecorderStop(state, event.clip);
    case 'recorderFailed':
      return failCapture(state, state.capture.status === 'stopping' ? 'recordingFailed' : 'microphoneUnavailable');
    case 'clipsRestored':
      return handleRestoredClips(state, event.clips);
    case 'clipSubmitted':
      return handleSubmitResult(state, event.result);
    case 'retry':
      return handleRetry(state);
    case 'discard':
      return isSubmittingClip(state) ? createTransition(state, {}) : dequeueClip({ ...state, hint: null });
    case 'dismissHint':
      return createTransition(state, { hint: null });
    case 'replyReceived':
      return handleReply(state, event.text, event.language);
    case 'speechStarted':
      return createTransition(state, state.speech === 'preparing' ? { speech: 'speaking' } : {});
    case 'speechEnded':
      return createTransition(state, { speech: 'silent' });
    case 'mute':
      return stopSpeech(state);
  }
}

function createTransition(state: VoiceState, changes: Partial<VoiceState>, ...effects: VoiceEffect[]): Transition {
  return { state: { ...state, ...changes }, effects };
}

/** Applies `step` to the state that `first` produced, and keeps the effects of both. */
function chainTransitions(first: Transition, step: (state: VoiceState) => Transition): Transition {
  const second = step(first.state);
  return { state: second.state, effects: [...first.effects, ...second.effects] };
}

function failCapture(state: VoiceState, hint: VoiceHint): Transition {
  return createTransition(state, { capture: IDLE, hint }, WARNING_HAPTIC);
}

function stopSpeech(state: VoiceState): Transition {
  return state.speech === 'silent'
    ? createTransition(state, {})
    : createTransition(state, { speech: 'silent' }, { type: 'stopSpeech' });
}

function beginCapture(state: VoiceState, inputMode: InputMode): Transition {
  if (state.clipQueue.length >= MAX_QUEUED_CLIPS) return failCapture(state, 'queueFull');
  const capture: CaptureState = { status: 'checkingPermission', inputMode, endReason: null };
  return createTransition(state, { capture, hint: null }, { type: 'checkPermission' });
}

function stopRecorder(state: VoiceState, endReason: EndReason): Transition {
  return createTransition(
    state,
    { capture: { status: 'stopping', endReason, nextInputMode: null } },
    { type: 'stopRecorder' }
  );
}

function handlePress(state: VoiceState, inputMode: InputMode, isOnline: boolean): Transition {
  const { capture } = state;
  switch (capture.status) {
    case 'idle':
      return chainTransitions(stopSpeech(state), (next) =>
        isOnline ? beginCapture(next, inputMode) : failCapture(next, 'offline')
      );
    case 'checkingPermission':
    case 'starting':
      return createTransition(state, { capture: { ...capture, inputMode, endReason: null } });
    case 'stopping':
      return createTransition(
        state,
        isOnline ? { capture: { ...capture, nextInputMode: inputMode } } : { hint: 'offline' }
      );
    case 'requestingPermission':
    case 'recording':
      return createTransition(state, {});
  }
}

function handleEnd(state: VoiceState, reason: EndReason): Transition {
  const { capture } = state;
  switch (capture.status) {
    case 'idle':
      return reason === 'interrupt' ? stopSpeech(state) : createTransition(state, {});
    case 'checkingPermission':
    case 'starting':
      return createTransition(state, { capture: { ...capture, endReason: capture.endReason ?? reason } });
    case 'recording':
      return stopRecorder(state, reason);
    case 'stopping':
      return createTransition(state, { capture: { ...capture, nextInputMode: null } });
    case 'requestingPermission':
      // The dialog itself ends the touch and takes the app out of the foreground.
      return createTransition(state, {});
  }
}

function handlePermission(state: VoiceState, permission: MicrophonePermission): Transition {
  const { capture } = state;
  if (capture.status !== 'checkingPermission') return createTransition(state, {});
  if (capture.endReason === 'interrupt' || capture.endReason === 'cancel')
    return createTransition(state, { capture: IDLE });
  if (permission === 'denied') return failCapture(state, 'permissionDenied');
  if (permission === 'requestable') {
    return createTransition(state, { capture: { status: 'requestingPermission' } }, { type: 'requestPermission' });
  }
  if (capture.endReason === 'release') return failCapture(state, 'tooShort');
  // iOS suppresses haptics while it records, so they play before the start and after the stop.
  return createTransition(state, { capture: { ...capture, status: 'starting' } }, TAP_HAPTIC, {
    type: 'startRecorder',
  });
}

function handleRecorderStart(state: VoiceState): Transition {
  const { capture } = state;
  if (capture.status !== 'starting') return createTransition(state, {});
  if (capture.endReason !== null) return stopRecorder(state, capture.endReason);
  const recording: CaptureState = { status: 'recording', inputMode: capture.inputMode, durationMs: 0, level: 0 };
  return createTransition(state, { capture: recording }, { type: 'pollRecorder' });
}

function handleRecorderStatus(state: VoiceState, { isRecording, durationMs, level }: MicrophoneStatus): Transition {
  const { capture } = state;
  if (capture.status !== 'recording') return createTransition(state, {});
  if (!isRecording) return stopRecorder(state, 'interrupt');
  if (durationMs >= MAX_RECORDING_MS) return stopRecorder(state, 'release');
  return createTransition(state, { capture: { ...capture, durationMs, level } }, { type: 'pollRecorder' });
}

function handleRecorderStop(state: VoiceState, clip: Clip): Transition {
  const { capture } = state;
  if (capture.status !== 'stopping') return createTransition(state, {});
  const { endReason, nextInputMode } = capture;
  const transition = routeClip({ ...state, capture: IDLE }, clip, endReason);
  return nextInputMode === null
    ? transition
    : chainTransitions(transition, (next) => beginCapture(next, nextInputMode));
}

function routeClip(state: VoiceState, clip: Clip, endReason: EndReason): Transition {
  if (endReason === 'cancel') return createTransition(state, {}, WARNING_HAPTIC);
  if (clip.durationMs < MIN_RECORDING_MS)
    return endReason === 'release' ? failCapture(state, 'tooShort') : createTransition(state, {});
  if (clip.audio === '') return failCapture(state, 'recordingFailed');
  // An interrupted sentence can hold half of an amount ("twenty" of "twenty five"), so the user decides.
  if (endReason === 'interrupt') return enqueueClip(state, { clip, unsentReason: 'interrupted' });
  return chainTransitions(createTransition(state, {}, TAP_HAPTIC), (next) =>
    enqueueClip(next, { clip, unsentReason: null })
  );
}

/** Does nothing when the first clip waits for the user. */
function submitFirstClip(state: VoiceState): Transition {
  const [first] = state.clipQueue;
  return first?.unsentReason === null
    ? createTransition(state, {}, { type: 'submitClip', clip: first.clip })
    : createTransition(state, {});
}

function enqueueClip(state: VoiceState, queuedClip: QueuedClip): Transition {
  const clipQueue = [...state.clipQueue, queuedClip];
  const transition = createTransition(state, { clipQueue }, { type: 'storeClip', clip: queuedClip.clip });
  return clipQueue.length === 1 ? chainTransitions(transition, submitFirstClip) : transition;
}

function dequeueClip(state: VoiceState): Transition {
  const [first, ...clipQueue] = state.clipQueue;
  if (first === undefined) return createTransition(state, {});
  const transition = createTransition(state, { clipQueue }, { type: 'removeClip', clipId: first.clip.id });
  return chainTransitions(transition, submitFirstClip);
}

/** The user may have typed the same entries since, so each restored clip waits for a decision. */
function handleRestoredClips(state: VoiceState, clips: readonly Clip[]): Transition {
  const restoredClips = clips.map((clip): QueuedClip => ({ clip, unsentReason: 'restored' }));
  return createTransition(state, { clipQueue: [...state.clipQueue, ...restoredClips] });
}

function handleRetry(state: VoiceState): Transition {
  const [first, ...laterClips] = state.clipQueue;
  if (first === undefined || isSubmittingClip(state)) return createTransition(state, {});
  return submitFirstClip({ ...state, clipQueue: [{ ...first, unsentReason: null }, ...laterClips], hint: null });
}

function handleSubmitResult(state: VoiceState, result: SubmitResult): Transition {
  if (!isSubmittingClip(state)) return createTransition(state, {});
  switch (result.status) {
    case 'enqueued':
      return dequeueClip(state);
    case 'rejected':
      return chainTransitions(createTransition(state, { hint: result.hint }, WARNING_HAPTIC), dequeueClip);
    case 'unsent': {
      const clipQueue = [{ clip: result.clip, unsentReason: result.reason }, ...state.clipQueue.slice(1)];
      return createTransition(state, { clipQueue }, WARNING_HAPTIC);
    }
  }
}

function handleReply(state: VoiceState, text: string, language: Language): Transition {
  // The microphone would record the reply.
  if (state.capture.status !== 'idle') return createTransition(state, {});
  return chainTransitions(stopSpeech(state), (next) =>
    createTransition(next, { speech: 'preparing' }, { type: 'playSpeech', text, language })
  );
}

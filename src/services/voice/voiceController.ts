import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyVoiceEvent } from '../../../domain/voice/voiceMachine';
import {
  INITIAL_VOICE_STATE,
  type Clip,
  type InputMode,
  type VoiceEffect,
  type VoiceEvent,
  type VoiceState,
} from '../../../domain/voice/voiceState';
import { formatSpeech } from '../../locales/formatSpeech';
import type { Microphone } from '../../ports/recorder';
import type { MessageQueue, ReplyEvent } from '../chat/messageQueue';
import type { Session } from '../session';
import { getClipStore } from './clipStore';
import { loadUnsentClips } from './loadUnsentClips';
import { createSpeechPlayer } from './speechPlayer';
import { submitRecording } from './submitRecording';

/** Also the most by which a clip exceeds the recording limit. The server allows 1 s more. */
export const POLL_INTERVAL_MS = 100;

export interface VoiceController {
  store: Omit<StoreApi<VoiceState>, 'setState'>;
  dispatch(event: VoiceEvent): void;
  press(inputMode: InputMode): void;
  /**
   * Subscribes to replies, settings and the app state while Chat is visible. The first call also restores the stored
   * clips. The returned function unsubscribes, and stops recording and speech.
   */
  activateVoice(): () => void;
}

/** Runs the effects of the voice state machine, and feeds their results back to it as events. */
export function createVoiceController(
  session: Session,
  microphone: Microphone,
  messageQueue: Pick<MessageQueue, 'send' | 'subscribeToReplies'>
): VoiceController {
  const { recorder, speaker, device, clock, isOnline, isForeground, createId } = session.dependencies;
  const { setState, ...store } = createStore<VoiceState>(() => INITIAL_VOICE_STATE);
  const speechPlayer = createSpeechPlayer(speaker, dispatch);
  const clipStore = getClipStore(session);
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let restorePromise: Promise<void> | undefined;
  let previousClipId: string | null = null;

  function dispatch(event: VoiceEvent): void {
    const { state, effects } = applyVoiceEvent(store.getState(), event);
    setState(state);
    effects.forEach(runEffect);
  }

  function runRecorderStep(step: () => Promise<VoiceEvent>): void {
    step().then(dispatch, () => dispatch({ type: 'recorderFailed' }));
  }

  async function startRecorder(): Promise<VoiceEvent> {
    // Restored clips must precede the new clip in the queue.
    await restorePromise;
    previousClipId = store.getState().clipQueue.at(-1)?.clip.id ?? null;
    await microphone.start();
    return { type: 'recorderStarted' };
  }

  async function stopRecorder(): Promise<VoiceEvent> {
    const clipMetadata = { id: createId(), recordedAt: clock.getNow().toISOString(), tz: clock.getTimeZone() };
    return { type: 'recorderStopped', clip: { ...(await microphone.stop()), ...clipMetadata, previousClipId } };
  }

  async function submitClip(clip: Clip): Promise<void> {
    await clipStore.waitForWrites();
    dispatch({ type: 'clipSubmitted', result: await submitRecording(session, messageQueue.send, clip) });
  }

  function runEffect(effect: VoiceEffect): void {
    switch (effect.type) {
      case 'checkPermission':
        return runRecorderStep(async () => ({ type: 'permissionChecked', permission: await recorder.getPermission() }));
      case 'requestPermission':
        return runRecorderStep(async () => ({
          type: 'permissionAnswered',
          isGranted: await recorder.requestPermission(),
        }));
      case 'startRecorder':
        return runRecorderStep(startRecorder);
      case 'pollRecorder':
        pollTimer = setTimeout(
          () => dispatch({ type: 'recorderPolled', status: microphone.getStatus() }),
          POLL_INTERVAL_MS
        );
        return;
      case 'stopRecorder':
        clearTimeout(pollTimer);
        return runRecorderStep(stopRecorder);
      case 'storeClip':
        return clipStore.addClip(effect.clip);
      case 'submitClip':
        return void submitClip(effect.clip);
      case 'removeClip':
        return clipStore.removeClip(effect.clipId);
      case 'playSpeech':
        return speechPlayer.playSpeech(effect.text, effect.language);
      case 'stopSpeech':
        return speechPlayer.stopSpeech();
      case 'playHaptic':
        return device.playHaptic(effect.pattern);
    }
  }

  function handleReply({ isVoice, text, language }: ReplyEvent): void {
    const { spokenReplies, currency } = session.settingsStore.getState();
    if (!isVoice || !spokenReplies || !isForeground.getValue()) return;
    const speech = formatSpeech(text, language, currency);
    if (speech !== '') dispatch({ type: 'replyReceived', text: speech, language });
  }

  function interruptVoice(): void {
    dispatch({ type: 'end', reason: 'interrupt' });
    dispatch({ type: 'dismissHint' });
  }

  function activateVoice(): () => void {
    restorePromise ??= loadUnsentClips(session).then((clips) => dispatch({ type: 'clipsRestored', clips }));
    const unsubscribeFunctions = [
      messageQueue.subscribeToReplies(handleReply),
      session.settingsStore.subscribe(({ spokenReplies }) => {
        if (!spokenReplies) dispatch({ type: 'mute' });
      }),
      isForeground.subscribe((isInForeground) => {
        if (!isInForeground) interruptVoice();
      }),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      interruptVoice();
    };
  }

  return {
    store,
    dispatch,
    press: (inputMode) => dispatch({ type: 'press', inputMode, isOnline: isOnline.getValue() }),
    activateVoice,
  };
}

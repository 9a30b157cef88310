import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyVoiceEvent } from '../../../domain/voice/voiceMachine';
import {
  INITIAL_VOICE_STATE,
  type InputMode,
  type VoiceEffect,
  type VoiceEvent,
  type VoiceState,
} from '../../../domain/voice/voiceState';
import { formatSpeech } from '../../locales/formatSpeech';
import type { Microphone } from '../../ports/recorder';
import type { MessageQueue, ReplyEvent } from '../chat/messageQueue';
import type { Session } from '../session';
import { createSpeechPlayer } from './speechPlayer';
import { submitRecording } from './submitRecording';

/** Also the most by which a clip exceeds the recording limit. The server allows 1 s more. */
export const POLL_INTERVAL_MS = 100;

export interface VoiceController {
  store: Omit<StoreApi<VoiceState>, 'setState'>;
  dispatch(event: VoiceEvent): void;
  press(inputMode: InputMode): void;
  /** Follows replies, settings and the app state while Chat is visible. The returned function stops recording and speech. */
  activate(): () => void;
}

/** Runs the effects of the voice state machine, and feeds their results back to it as events. */
export function createVoiceController(
  session: Session,
  microphone: Microphone,
  messageQueue: Pick<MessageQueue, 'send' | 'subscribeToReplies'>
): VoiceController {
  const { recorder, speaker, device, clock, isOnline, isForeground } = session.dependencies;
  const { setState, ...store } = createStore<VoiceState>(() => INITIAL_VOICE_STATE);
  const speechPlayer = createSpeechPlayer(speaker, dispatch);
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function dispatch(event: VoiceEvent): void {
    const { state, effects } = applyVoiceEvent(store.getState(), event);
    setState(state);
    effects.forEach(runEffect);
  }

  function runRecorderStep(step: () => Promise<VoiceEvent>): void {
    step().then(dispatch, () => dispatch({ type: 'recorderFailed' }));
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
        return runRecorderStep(async () => {
          await microphone.start();
          return { type: 'recorderStarted' };
        });
      case 'pollRecorder':
        pollTimer = setTimeout(
          () => dispatch({ type: 'recorderPolled', status: microphone.getStatus() }),
          POLL_INTERVAL_MS
        );
        return;
      case 'stopRecorder':
        clearTimeout(pollTimer);
        return runRecorderStep(async () => {
          const recordedAt = clock.getNow().toISOString();
          return { type: 'recorderStopped', clip: { ...(await microphone.stop()), recordedAt } };
        });
      case 'submitClip':
        return void submitRecording(session, messageQueue.send, effect.clip).then((result) =>
          dispatch({ type: 'clipSubmitted', result })
        );
      case 'speak':
        return speechPlayer.play(effect.text, effect.language);
      case 'stopSpeech':
        return speechPlayer.stop();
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

  function activate(): () => void {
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
    activate,
  };
}

import type { Language } from '../../../domain/text';
import type { VoiceEvent } from '../../../domain/voice/voiceState';
import type { Speaker } from '../../ports/speaker';

const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 150;

export interface SpeechPlayer {
  /** Dispatches `speechStarted` if the device has a voice, then `speechEnded`. No other speech may be playing. */
  playSpeech(text: string, language: Language): void;
  /** The stopped utterance dispatches nothing further. */
  stopSpeech(): void;
}

export function createSpeechPlayer(speaker: Speaker, dispatch: (event: VoiceEvent) => void): SpeechPlayer {
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopSpeech(): void {
    controller.abort();
    clearTimeout(timer);
    // An engine that cannot be stopped is not speaking either.
    speaker.stop().catch(() => undefined);
  }

  async function speakIfVoiceExists(text: string, language: Language, signal: AbortSignal): Promise<void> {
    if (!(await speaker.hasVoice(language)) || signal.aborted) return;
    dispatch({ type: 'speechStarted' });
    await speaker.speak(text, language);
  }

  function playSpeech(text: string, language: Language): void {
    controller = new AbortController();
    const { signal } = controller;

    function finishSpeech(): void {
      if (signal.aborted) return;
      stopSpeech();
      dispatch({ type: 'speechEnded' });
    }

    // The timeout covers engines that never report the end. After a failure, the reply is text only.
    timer = setTimeout(finishSpeech, BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS);
    speakIfVoiceExists(text, language, signal).then(finishSpeech, finishSpeech);
  }

  return { playSpeech, stopSpeech };
}

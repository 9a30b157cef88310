import type { Language } from '../../../domain/text';
import type { VoiceEvent } from '../../../domain/voice/voiceState';
import type { Speaker } from '../../ports/speaker';

const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 150;

export interface SpeechPlayer {
  /** Dispatches `speechStarted` when the device has a voice, then `speechEnded`. Call `stop` before the next one. */
  play(text: string, language: Language): void;
  /** The stopped utterance dispatches nothing further. */
  stop(): void;
}

export function createSpeechPlayer(speaker: Speaker, dispatch: (event: VoiceEvent) => void): SpeechPlayer {
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    controller.abort();
    clearTimeout(timer);
    // An engine that cannot be stopped is not speaking either.
    speaker.stop().catch(() => undefined);
  }

  async function speak(text: string, language: Language, signal: AbortSignal): Promise<void> {
    if (!(await speaker.hasVoice(language)) || signal.aborted) return;
    dispatch({ type: 'speechStarted' });
    await speaker.speak(text, language);
  }

  function play(text: string, language: Language): void {
    controller = new AbortController();
    const { signal } = controller;

    function finishSpeech(): void {
      if (signal.aborted) return;
      stop();
      dispatch({ type: 'speechEnded' });
    }

    // The timeout covers engines that never report the end. After a failure, the reply is text only.
    timer = setTimeout(finishSpeech, BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS);
    speak(text, language, signal).then(finishSpeech, finishSpeech);
  }

  return { play, stop };
}

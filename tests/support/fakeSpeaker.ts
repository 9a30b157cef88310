import type { Language } from '../../domain/text';
import type { Speaker } from '../../src/ports/speaker';

export interface FakeSpeaker extends Speaker {
  voiceLanguages: Language[];
  utterances: { text: string; language: Language }[];
  isSpeaking: boolean;
  /** Ends the current utterance. Until then, or until `stop`, it keeps speaking. */
  finishUtterance(): void;
}

export function createFakeSpeaker(): FakeSpeaker {
  let resolveUtterance = (): void => {};
  const speaker: FakeSpeaker = {
    voiceLanguages: ['en', 'ar'],
    utterances: [],
    isSpeaking: false,
    finishUtterance() {
      speaker.isSpeaking = false;
      resolveUtterance();
    },
    hasVoice: async (language) => speaker.voiceLanguages.includes(language),
    speak(text, language) {
      speaker.utterances.push({ text, language });
      speaker.isSpeaking = true;
      return new Promise((resolve) => {
        resolveUtterance = resolve;
      });
    },
    stop: async () => speaker.finishUtterance(),
  };
  return speaker;
}

import { createSpeaker } from '../../src/adapters/speaker';
import type { Speaker } from '../../src/ports/speaker';

/** expo-speech waits forever for the voice list of a browser that has no voices, so this reads the current list. */
export function createBrowserSpeaker(): Speaker {
  return {
    ...createSpeaker(),
    hasVoice: async (language) => speechSynthesis.getVoices().some((voice) => voice.lang.startsWith(language)),
  };
}

import * as Speech from 'expo-speech';

import type { Speaker } from '../ports/speaker';

export function createSpeaker(): Speaker {
  return {
    /** Without this check, both platforms read the text with a voice of another language. */
    async hasVoice(language) {
      const voices = await Speech.getAvailableVoicesAsync();
      return voices.some((voice) => voice.language.split('-')[0] === language);
    },
    speak: (text, language) =>
      new Promise((resolve) => {
        const onEnd = (): void => resolve();
        // `language` has no region: Android passes it to Locale(String), which reads "ar-SA" as an unknown language.
        Speech.speak(text, { language, onDone: onEnd, onStopped: onEnd, onError: onEnd });
      }),
    stop: () => Speech.stop(),
  };
}

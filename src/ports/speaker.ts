import type { Language } from '../../domain/text';

export interface Speaker {
  hasVoice(language: Language): Promise<boolean>;
  /** Resolves when the speech ends, fails or is stopped. Some engines never report that, so callers need a timeout. */
  speak(text: string, language: Language): Promise<void>;
  stop(): Promise<void>;
}

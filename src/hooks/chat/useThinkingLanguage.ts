import type { Language } from '../../../domain/text';
import { useSettings } from '../useSettings';
import { useVoicePhase } from '../voice/useVoicePhase';
import { useMessageQueueState } from './useMessageQueueState';

/** Returns the language in which to show the thinking state, or null when idle. A background retry shows none. */
export function useThinkingLanguage(): Language | null {
  const interfaceLanguage = useSettings((settings) => settings.language);
  const isTranscribing = useVoicePhase() === 'thinking';
  const messageLanguage = useMessageQueueState(({ processingLanguage, failure, liveMessageIds }) =>
    failure === null || liveMessageIds.length > 0 ? processingLanguage : null
  );
  return messageLanguage ?? (isTranscribing ? interfaceLanguage : null);
}

import { useEffect, useState } from 'react';

import type { Language } from '../../../domain/text';
import { useSettings } from '../useSettings';
import { useVoicePhase } from '../voice/useVoicePhase';
import { useMessageQueueState } from './useMessageQueueState';

/** A faster reply appears directly, without a thinking state that would only flash. */
const THINKING_DELAY_MS = 180;

/** Returns the language in which to show the thinking state, or null when idle. A background retry shows none. */
export function useThinkingLanguage(): Language | null {
  const interfaceLanguage = useSettings((settings) => settings.language);
  const isTranscribing = useVoicePhase() === 'thinking';
  const messageLanguage = useMessageQueueState(({ processingLanguage, failure, liveMessageIds }) =>
    failure === null || liveMessageIds.length > 0 ? processingLanguage : null
  );
  const language = messageLanguage ?? (isTranscribing ? interfaceLanguage : null);
  const isBusy = language !== null;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  // The flag also clears after the delay, so the state stays visible between transcribing and parsing.
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(isBusy), THINKING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);

  return hasDelayElapsed ? language : null;
}

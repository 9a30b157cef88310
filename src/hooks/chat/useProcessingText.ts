import { useEffect, useState } from 'react';

import type { Language } from '../../../domain/text';
import { selectProcessingText } from '../../services/chat/replyTemplates';
import { useSession } from '../useSession';

/** Selects one line for as long as the component is mounted. It is null until then. */
export function useProcessingText(language: Language): string | null {
  const session = useSession();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    void selectProcessingText(session, language).then(setText);
  }, [session, language]);

  return text;
}

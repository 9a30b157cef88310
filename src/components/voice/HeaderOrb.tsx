import type { ReactNode } from 'react';

import { useVoicePhase } from '../../hooks/voice/useVoicePhase';
import { Orb } from './Orb';

const SIZE = 40;

/** `isThinking` is true while a message is being parsed, typed or spoken. */
export function HeaderOrb({ isThinking }: { isThinking: boolean }): ReactNode {
  const phase = useVoicePhase();
  return <Orb size={SIZE} phase={phase === 'idle' && isThinking ? 'thinking' : phase} />;
}

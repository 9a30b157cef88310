import { useStore } from 'zustand';

import type { VoiceState } from '../../../domain/voice/voiceState';
import { useVoiceController } from './useVoiceController';

/** The state changes ten times a second while recording, so `selector` must return a primitive or a stored value. */
export function useVoiceState<Value>(selector: (state: VoiceState) => Value): Value {
  return useStore(useVoiceController().store, selector);
}

import { getVoicePhase, type VoicePhase } from '../../../domain/voice/voiceState';
import { useVoiceState } from './useVoiceState';

export function useVoicePhase(): VoicePhase {
  return useVoiceState(getVoicePhase);
}

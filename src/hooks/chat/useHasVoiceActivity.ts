import { useVoiceState } from '../voice/useVoiceState';

/** Whether a voice hint shows, or a clip is uploading or unsent. */
export function useHasVoiceActivity(): boolean {
  return useVoiceState(({ hint, clipQueue }) => hint !== null || clipQueue.length > 0);
}

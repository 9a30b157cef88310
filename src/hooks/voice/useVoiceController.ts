import { createContext, useContext } from 'react';

import type { VoiceController } from '../../services/voice/voiceController';

export const VoiceControllerContext = createContext<VoiceController | null>(null);

export function useVoiceController(): VoiceController {
  const controller = useContext(VoiceControllerContext);
  if (controller === null) throw new Error('useVoiceController requires a VoiceProvider');
  return controller;
}

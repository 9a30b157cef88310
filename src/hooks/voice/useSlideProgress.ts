import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export const SlideProgressContext = createContext<SharedValue<number> | null>(null);

/** Returns how far the finger has slid from the microphone button: 0 at the button, 1 where it cancels. */
export function useSlideProgress(): SharedValue<number> {
  const slideProgress = useContext(SlideProgressContext);
  if (slideProgress === null) throw new Error('useSlideProgress requires a VoiceProvider');
  return slideProgress;
}

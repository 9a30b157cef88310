import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { POLL_INTERVAL_MS } from '../../services/voice/voiceController';
import { useVoiceController } from './useVoiceController';

/** Follows a measurement of the current recording without re-rendering. The UI thread interpolates between polls. */
export function useRecordingValue(measurement: 'level' | 'durationMs'): SharedValue<number> {
  const { store } = useVoiceController();
  const sharedValue = useSharedValue(0);

  useEffect(
    () =>
      store.subscribe(({ capture }) => {
        const target = capture.status === 'recording' ? capture[measurement] : 0;
        sharedValue.set(withTiming(target, { duration: POLL_INTERVAL_MS, easing: Easing.linear }));
      }),
    [store, sharedValue, measurement]
  );

  return sharedValue;
}

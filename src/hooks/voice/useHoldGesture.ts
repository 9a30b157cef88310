import { useMemo } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';

import { useTheme } from '../../theme/theme';
import { useSlideProgress } from './useSlideProgress';
import { useVoiceController } from './useVoiceController';

const CANCEL_DISTANCE = 110;

/** Hold to record, release to send, and slide towards the text field to cancel. */
export function useHoldGesture(): PanGesture {
  const { press, dispatch } = useVoiceController();
  const slideProgress = useSlideProgress();
  const { isRtl } = useTheme();

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('microphone')
        .minDistance(0)
        .runOnJS(true)
        .onBegin(() => press('hold'))
        .onUpdate(({ translationX }) => {
          const progress = (isRtl ? translationX : -translationX) / CANCEL_DISTANCE;
          slideProgress.set(Math.min(1, Math.max(0, progress)));
          if (progress >= 1) dispatch({ type: 'end', reason: 'cancel' });
        })
        .onFinalize(({ state }) => {
          slideProgress.set(0);
          // A finger that lifts without moving finalizes as FAILED. CANCELLED means that the system took the touch.
          dispatch({ type: 'end', reason: state === State.CANCELLED ? 'interrupt' : 'release' });
        }),
    [press, dispatch, slideProgress, isRtl]
  );
}

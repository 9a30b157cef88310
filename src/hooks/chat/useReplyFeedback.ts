import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDependencies } from '../useDependencies';
import { useMessageQueue } from './useMessageQueue';

const HAPTIC_BY_MOOD = { happy: 'success', celebrate: 'success', concerned: 'warning', neutral: 'tap' } as const;

/** While the screen is focused, gives each reply a haptic and announces it to screen readers. */
export function useReplyFeedback(): void {
  const { device } = useDependencies();
  const messageQueue = useMessageQueue();

  useFocusEffect(
    useCallback(
      () =>
        messageQueue.subscribeToReplies(({ text, mood }) => {
          device.playHaptic(HAPTIC_BY_MOOD[mood]);
          AccessibilityInfo.announceForAccessibility(text);
        }),
      [device, messageQueue]
    )
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDependencies } from '../useDependencies';
import { useMessageQueue } from './useMessageQueue';

const HAPTIC_BY_MOOD = { happy: 'success', celebrate: 'success', concerned: 'warning', neutral: 'tap' } as const;

/**
 * While the screen is focused, gives each reply a haptic and announces it to screen readers.
 * Returns the id of the user message that was answered last, so that its reply can animate.
 */
export function useReplyFeedback(): string | undefined {
  const { device } = useDependencies();
  const messageQueue = useMessageQueue();
  const [answeredMessageId, setAnsweredMessageId] = useState<string>();

  useFocusEffect(
    useCallback(
      () =>
        messageQueue.subscribeToReplies(({ userMessageId, text, mood }) => {
          setAnsweredMessageId(userMessageId);
          device.playHaptic(HAPTIC_BY_MOOD[mood]);
          AccessibilityInfo.announceForAccessibility(text);
        }),
      [device, messageQueue]
    )
  );

  return answeredMessageId;
}

import { useMutation } from '@tanstack/react-query';

import { useMessageQueue } from './useMessageQueue';

/** `messageId` is a queued message or a reply with Retry. The query client shows a toast when a write fails. */
export function useMessageActions(messageId: string): { retry: () => void; discard: () => void } {
  const messageQueue = useMessageQueue();
  const { mutate } = useMutation({ mutationFn: (action: 'retry' | 'discard') => messageQueue[action](messageId) });
  return { retry: () => mutate('retry'), discard: () => mutate('discard') };
}

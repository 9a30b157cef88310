import { createContext, useContext } from 'react';

import type { MessageQueue } from '../../services/chat/messageQueue';

export const MessageQueueContext = createContext<MessageQueue | null>(null);

export function useMessageQueue(): MessageQueue {
  const messageQueue = useContext(MessageQueueContext);
  if (messageQueue === null) throw new Error('useMessageQueue requires a MessageQueueContext provider');
  return messageQueue;
}

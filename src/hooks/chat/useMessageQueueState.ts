import { useStore } from 'zustand';

import type { MessageQueueState } from '../../services/chat/messageQueue';
import { useMessageQueue } from './useMessageQueue';

/** `selector` must return a primitive or a stored value, not a new object. */
export function useMessageQueueState<Value>(selector: (state: MessageQueueState) => Value): Value {
  return useStore(useMessageQueue().store, selector);
}

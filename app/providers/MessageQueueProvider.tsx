import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { MessageQueueContext } from '../../src/hooks/chat/useMessageQueue';
import { useSession } from '../../src/hooks/useSession';
import { createMessageQueue } from '../../src/services/chat/messageQueue';

/** Runs the signed-in user's queue on every screen, so that pending messages are logged without opening Chat. */
export function MessageQueueProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const messageQueue = useMemo(() => createMessageQueue(session), [session]);

  useEffect(() => messageQueue.start(), [messageQueue]);

  return <MessageQueueContext value={messageQueue}>{children}</MessageQueueContext>;
}

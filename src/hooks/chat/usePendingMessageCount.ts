import { countPendingMessages } from '../../../db/queries/queuedMessages';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Returns the number of messages that wait to be parsed, and 0 while that number loads. */
export function usePendingMessageCount(): number {
  return useDatabaseQuery(['pendingMessageCount'], countPendingMessages).data ?? 0;
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { CHAT_PAGE_SIZE, loadGrowingChatPage, type ChatPage } from '../../services/chat/chatPage';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Holds the newest messages. `loadOlderRows` adds one page of older ones. */
export function useChatPage(): { query: UseQueryResult<ChatPage>; loadOlderRows: () => void } {
  const [minRowCount, setMinRowCount] = useState(CHAT_PAGE_SIZE);
  const query = useDatabaseQuery(['chatPage', minRowCount], (executor) => loadGrowingChatPage(executor, minRowCount));

  function loadOlderRows(): void {
    if (query.data?.hasOlderRows) setMinRowCount(query.data.rows.length + CHAT_PAGE_SIZE);
  }

  return { query, loadOlderRows };
}

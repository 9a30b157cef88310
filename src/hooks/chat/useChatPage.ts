import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { loadChatPage, type ChatPage } from '../../services/chat/chatPage';
import { useDatabaseQuery } from '../useDatabaseQuery';

const PAGE_SIZE = 50;

/** Holds the newest messages. `loadOlderRows` adds one page of older ones. */
export function useChatPage(): { query: UseQueryResult<ChatPage>; loadOlderRows: () => void } {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(['chatPage', rowLimit], (executor) => loadChatPage(executor, rowLimit));

  function loadOlderRows(): void {
    if (query.data?.hasOlderRows) setRowLimit(query.data.rows.length + PAGE_SIZE);
  }

  return { query, loadOlderRows };
}

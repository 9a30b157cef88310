import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import { MAX_CONTEXT_NAME_COUNT, type ParseRequest } from '../../../domain/api/parseMessage';
import type { QueuedMessage } from '../../../domain/chat';
import { listDraftNames } from '../../../domain/groupChat';
import { loadGroupContext } from '../groupChat/groupContext';
import type { Session } from '../session';
import { loadConversationState } from './conversationState';

/** The request holds the text and the names that parsing needs, and never an amount or entry from the database. */
export async function buildParseRequest(
  session: Session,
  executor: Executor,
  { message, nowIso, tz }: QueuedMessage
): Promise<ParseRequest> {
  const { openQuestion, openSplitDrafts } = await loadConversationState(executor, message);
  const categoryNames = (await listCategories(executor)).flatMap(({ name }) => name ?? []);
  return {
    text: message.text,
    nowIso,
    tz,
    currency: session.settingsStore.getState().currency,
    ...(await loadGroupContext(executor, openSplitDrafts.flatMap(listDraftNames))),
    categoryNames: categoryNames.slice(0, MAX_CONTEXT_NAME_COUNT),
    previousMessage: openQuestion === null ? undefined : { text: openQuestion.text, nowIso: openQuestion.nowIso },
  };
}

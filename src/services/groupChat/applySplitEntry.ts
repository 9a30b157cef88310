import type { Executor } from '../../../db/database';
import { listGroups } from '../../../db/queries/groups';
import { getEntryDate, SELF_NAME, type ParsedEntry } from '../../../domain/api/parseMessage';
import type { ReplyDraft } from '../../../domain/chat';
import type { SplitDraft } from '../../../domain/groupChat';
import { findByName } from '../../../domain/groupNames';
import { createAmount } from '../../../domain/money';
import type { Language } from '../../../domain/text';
import { createReplyContext } from '../chat/replyContext';
import type { Session } from '../session';
import { processSplitDraft } from './processSplitDraft';

interface SplitEntryInput {
  entry: ParsedEntry;
  categoryId: string;
  /** The user's message. */
  messageId: string;
  language: Language;
}

/** Logs a parsed split, or returns a question with buttons. */
export async function applySplitEntry(
  session: Session,
  executor: Executor,
  { entry, categoryId, messageId, language }: SplitEntryInput
): Promise<ReplyDraft> {
  const namedGroup = entry.groupName === null ? undefined : findByName(await listGroups(executor), entry.groupName);
  const draft: SplitDraft = {
    messageId,
    groupId: namedGroup?.id ?? null,
    amount: createAmount(entry.amount),
    description: entry.note,
    categoryId,
    occurredAt: entry.occurredAt,
    localDate: getEntryDate(entry),
    excluded: entry.excluded,
    payerName: entry.payer ?? SELF_NAME,
    sharedByNames: entry.sharedBy,
    excludeNames: entry.excludeNames,
    confirmedNames: [],
  };
  return processSplitDraft(await createReplyContext(session, executor, language), draft);
}

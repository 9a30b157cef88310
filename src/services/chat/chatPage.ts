import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import { findLastSequence, listChatHistory } from '../../../db/queries/chatMessages';
import { listTransactionsByIds } from '../../../db/queries/transactions';
import { toLocalDate, type LocalDate } from '../../../domain/calendar';
import type { Category } from '../../../domain/category';
import type { ChatAttachment, ChatMessage, QueueStatus } from '../../../domain/chat';
import type { Transaction } from '../../../domain/transaction';

export const CHAT_PAGE_SIZE = 30;

export interface CardEntry {
  transaction: Transaction;
  category: Category;
}

export interface ChatRow {
  message: ChatMessage;
  queueStatus: QueueStatus | null;
  /** Set on the first message of a day. */
  separatorDate: LocalDate | null;
  /** The message that a reply answers, unless that message is directly above it. */
  quotedText: string | null;
  /** The current state of the entries that the attachments refer to. A deleted entry is absent. */
  entries: CardEntry[];
  /** The attachments whose entry or split has a newer card, after a correction or an undo. */
  supersededIndexes: number[];
}

export interface ChatPage {
  /** Oldest first. */
  rows: ChatRow[];
  hasOlderRows: boolean;
}

function listTransactionIds({ attachments }: ChatMessage): string[] {
  return attachments.flatMap((attachment) => (attachment.kind === 'entry' ? attachment.transactionId : []));
}

function getCardSubjectId(attachment: ChatAttachment): string | null {
  if (attachment.kind === 'entry') return attachment.transactionId;
  return attachment.kind === 'splitExpense' ? attachment.splitExpenseId : null;
}

/** `messages` is ordered oldest first, so the last write for each subject is its newest card. */
function mapSubjectsToNewestMessage(messages: readonly ChatMessage[]): Map<string | null, string> {
  return new Map(
    messages.flatMap(({ id, attachments }) =>
      attachments.map((attachment) => [getCardSubjectId(attachment), id] as const)
    )
  );
}

function listSupersededIndexes(
  { id, attachments }: ChatMessage,
  newestMessageIds: Map<string | null, string>
): number[] {
  return attachments
    .map(getCardSubjectId)
    .flatMap((subjectId, index) => (subjectId !== null && newestMessageIds.get(subjectId) !== id ? index : []));
}

/** Returns the day of each of `messages` (oldest first). A voice note that was sent late takes the day above it. */
function listMessageDates(messages: readonly ChatMessage[]): LocalDate[] {
  let previousDate = '';
  return messages.map(({ createdAt, audioDurationSec }) => {
    const date = toLocalDate(new Date(createdAt));
    if (audioDurationSec === null || date > previousDate) previousDate = date;
    return previousDate;
  });
}

async function loadCardEntries(executor: Executor, messages: ChatMessage[]): Promise<Map<string, CardEntry>> {
  const categories = await listCategories(executor);
  const entryById = new Map<string, CardEntry>();
  for (const transaction of await listTransactionsByIds(executor, messages.flatMap(listTransactionIds))) {
    const category = categories.find(({ id }) => id === transaction.categoryId);
    if (category !== undefined) entryById.set(transaction.id, { transaction, category });
  }
  return entryById;
}

/** Loads the newest `rowLimit` messages. Its cost does not depend on the length of the history. */
export async function loadChatPage(executor: Executor, rowLimit: number): Promise<ChatPage> {
  // The extra row precedes the page: it decides the first row's separator and quote.
  const history = await listChatHistory(executor, rowLimit + 1);
  const messages = history.map(({ message }) => message).reverse();
  const entryById = await loadCardEntries(executor, messages);
  const newestMessageIds = mapSubjectsToNewestMessage(messages);
  const dates = listMessageDates(messages).reverse();

  const rows = history.slice(0, rowLimit).map(({ message, queueStatus, replyToText }, index): ChatRow => {
    const previousMessage = history[index + 1]?.message;
    return {
      message,
      queueStatus,
      separatorDate: dates[index] === dates[index + 1] ? null : (dates[index] ?? null),
      quotedText: previousMessage?.id === message.replyToId ? null : replyToText,
      entries: listTransactionIds(message).flatMap((id) => entryById.get(id) ?? []),
      supersededIndexes: listSupersededIndexes(message, newestMessageIds),
    };
  });
  return { rows: rows.reverse(), hasOlderRows: history.length > rowLimit };
}

/**
 * Loads at least the newest `minRowCount` messages. A new message extends the page, which keeps its first row except
 * once in CHAT_PAGE_SIZE messages, because a list whose rows change their indexes has to lay all of them out again.
 */
export async function loadGrowingChatPage(executor: Executor, minRowCount: number): Promise<ChatPage> {
  return loadChatPage(executor, minRowCount + ((await findLastSequence(executor)) % CHAT_PAGE_SIZE));
}

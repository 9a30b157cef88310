import { getEntryDate, type ParsedEntry } from '../../../domain/api/parseMessage';
import type { ChatAttachment, ReplyDraft } from '../../../domain/chat';
import { createAmount } from '../../../domain/money';
import { selectDominantMood } from '../../../domain/mood';
import type { TransactionType } from '../../../domain/transaction';
import { applySplitEntry } from '../groupChat/applySplitEntry';
import { createTransaction } from '../transaction/writeTransaction';
import { describeEntryEffect, joinReplySentences } from './budgetSentences';
import { selectCategoryId } from './entryCategory';
import { classifyEntry, renderComment, type LoggedEntry } from './entryComment';
import type { MessageContext, ReplyContext } from './replyContext';

type PersonalEntry = Pick<ParsedEntry, 'amount' | 'category' | 'occurredAt' | 'note' | 'excluded'>;

async function logEntry(context: MessageContext, type: TransactionType, entry: PersonalEntry): Promise<LoggedEntry> {
  const { session, executor } = context;
  const { message } = context.queued;
  const transaction = await createTransaction(session, executor, {
    type,
    amount: createAmount(entry.amount),
    categoryId: await selectCategoryId(context, entry, type),
    occurredAt: entry.occurredAt,
    localDate: getEntryDate(entry),
    note: entry.note,
    excluded: entry.excluded,
    source: message.audioDurationSec === null ? 'text' : 'voice',
    messageId: message.id,
  });
  return classifyEntry(context, transaction, entry.category);
}

/** Comments on the entry that sets the mood. Returns null when `loggedEntries` is empty. */
async function confirmEntries(context: ReplyContext, loggedEntries: readonly LoggedEntry[]): Promise<string | null> {
  const mood = selectDominantMood(loggedEntries.map((logged) => logged.mood));
  const mainEntry = loggedEntries.find((logged) => logged.mood === mood);
  if (mainEntry === undefined) return null;

  return joinReplySentences([
    await renderComment(context, mainEntry),
    loggedEntries.length > 1 ? context.t('chat.reply.entryCount', { count: loggedEntries.length }) : null,
    await describeEntryEffect(context, mainEntry.transaction),
  ]);
}

/** Logs every entry and returns one reply, with a card for each entry in text order. */
export async function logEntries(
  context: MessageContext,
  entries: readonly (ParsedEntry | (PersonalEntry & { intent: TransactionType }))[]
): Promise<ReplyDraft> {
  const { session, executor, language, queued } = context;
  const loggedEntries: LoggedEntry[] = [];
  const splitReplies: ReplyDraft[] = [];
  const attachments: ChatAttachment[] = [];

  for (const entry of entries) {
    if (entry.intent === 'split') {
      const categoryId = await selectCategoryId(context, entry, 'expense');
      const messageId = queued.message.id;
      const splitReply = await applySplitEntry(session, executor, { entry, categoryId, messageId, language });
      splitReplies.push(splitReply);
      attachments.push(...splitReply.attachments);
    } else {
      const logged = await logEntry(context, entry.intent, entry);
      loggedEntries.push(logged);
      attachments.push({ kind: 'entry', transactionId: logged.transaction.id });
    }
  }

  const paragraphs = [await confirmEntries(context, loggedEntries), ...splitReplies.map(({ text }) => text)];
  return {
    text: paragraphs.filter((paragraph) => paragraph !== null).join('\n'),
    mood: selectDominantMood([...loggedEntries, ...splitReplies].map(({ mood }) => mood)),
    attachments,
  };
}

import type { SeededCategoryId } from '../../../domain/category';
import type { Mood } from '../../../domain/chat';
import { classifyMood } from '../../../domain/mood';
import type { Transaction } from '../../../domain/transaction';
import { getToday } from '../session';
import { loadTodayStatus } from './budgetSentences';
import { createReplyValues, type ReplyContext } from './replyContext';
import { renderReplyTemplate } from './replyTemplates';

const HEALTH_CATEGORY_ID: SeededCategoryId = 'health';

export interface LoggedEntry {
  transaction: Transaction;
  mood: Mood;
  isHealthCost: boolean;
}

/** Call it right after logging the entry. `parsedCategory` detects a health cost that is filed under another category. */
export async function classifyEntry(
  context: ReplyContext,
  transaction: Transaction,
  parsedCategory = transaction.categoryId
): Promise<LoggedEntry> {
  return {
    transaction,
    mood: classifyMood(transaction, await loadTodayStatus(context), getToday(context.session)),
    isHealthCost:
      transaction.type === 'expense' && [transaction.categoryId, parsedCategory].includes(HEALTH_CATEGORY_ID),
  };
}

export function renderComment(
  context: ReplyContext,
  { transaction, mood, isHealthCost }: LoggedEntry
): Promise<string> {
  const values = createReplyValues(context, transaction);
  return renderReplyTemplate(context.session, context.language, isHealthCost ? 'health' : mood, values);
}

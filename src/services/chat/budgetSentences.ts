import type { BudgetSource, BudgetStatus } from '../../../domain/budget';
import { removeInvisibleCharacters } from '../../../domain/text';
import type { Transaction } from '../../../domain/transaction';
import { MAX_SPEECH_LENGTH } from '../../locales/formatSpeech';
import { loadBudgetStatus } from '../budgetStatus';
import { getToday } from '../session';
import type { ReplyContext } from './replyContext';

export function loadTodayStatus({ session, executor }: ReplyContext): Promise<BudgetStatus> {
  return loadBudgetStatus(executor, session.settingsStore.getState(), getToday(session));
}

/** Users expect income, such as a refund, to raise the budget, so the reply says when it does not. */
function describeIncomeEffect({ t }: ReplyContext, source: BudgetSource): string | null {
  if (source === 'loggedIncome') return null;
  return t(source === 'dailyCap' ? 'chat.reply.capUnchanged' : 'chat.reply.belowExpectedIncome');
}

/** Returns a sentence on what the logged entry means for the budget, or null when there is nothing to add. */
export async function describeEntryEffect(context: ReplyContext, transaction: Transaction): Promise<string | null> {
  const { t, formatMoney } = context;
  if (transaction.excluded) return t('chat.reply.excluded');
  if (transaction.savedPortion > 0) {
    return t('chat.reply.savedPortion', { amount: formatMoney(transaction.savedPortion) });
  }

  const status = await loadTodayStatus(context);
  if (status.kind !== 'active') return null;
  if (transaction.type === 'income') return describeIncomeEffect(context, status.source);
  if (status.level === 'overBudget') return t('chat.reply.overBudget', { amount: formatMoney(-status.remainingMonth) });
  if (status.level === 'stopSpending') {
    return t('chat.reply.overspentToday', { amount: formatMoney(-status.remainingToday) });
  }
  return t('chat.reply.remainingToday', { amount: formatMoney(status.remainingToday) });
}

export function isSpeakable(text: string): boolean {
  return removeInvisibleCharacters(text).length <= MAX_SPEECH_LENGTH;
}

/** Joins the sentences, omitting any that would make the reply too long to be spoken whole. */
export function joinReplySentences([firstSentence, ...otherSentences]: [string, ...(string | null)[]]): string {
  return otherSentences.reduce<string>((text, sentence) => {
    const extendedText = sentence === null ? text : `${text} ${sentence}`;
    return isSpeakable(extendedText) ? extendedText : text;
  }, firstSentence);
}

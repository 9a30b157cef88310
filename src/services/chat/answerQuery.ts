import { listTransactions } from '../../../db/queries/transactions';
import type { ChatAction } from '../../../domain/api/parseMessage';
import type { ActiveBudgetStatus } from '../../../domain/budget';
import { toLocalDate } from '../../../domain/calendar';
import { OTHER_CATEGORY_ID } from '../../../domain/category';
import type { ReplyDraft } from '../../../domain/chat';
import { matchesNote } from '../../../domain/conversation';
import { createAmount, sumAmounts, type Amount } from '../../../domain/money';
import { getPeriodRange } from '../../../domain/queryPeriod';
import type { Transaction } from '../../../domain/transaction';
import { getCategoryName } from '../../locales/categoryName';
import { loadTodayStatus } from './budgetSentences';
import { findCategoryByKey } from './entryCategory';
import { createNeutralReply } from './replies';
import type { MessageContext, ReplyContext } from './replyContext';

type RemainingQuery = Extract<ChatAction, { kind: 'remainingQuery' }>;
type TotalQuery = Extract<ChatAction, { kind: 'totalQuery' }>;

function describeRemaining(
  context: ReplyContext,
  status: ActiveBudgetStatus,
  period: RemainingQuery['period']
): string {
  const { t, formatMoney } = context;
  const { level, remainingToday, remainingMonth, allowance, monthBudget, tomorrowAllowance } = status;
  if (period === 'tomorrow' && tomorrowAllowance === null) return t('chat.answer.newMonthTomorrow');
  if (level === 'overBudget') return t('chat.answer.overBudget', { amount: formatMoney(-remainingMonth) });
  if (period === 'tomorrow') return t('chat.answer.allowanceTomorrow', { amount: formatMoney(tomorrowAllowance ?? 0) });
  if (period === 'month') {
    return t('chat.answer.remainingMonth', {
      amount: formatMoney(remainingMonth),
      monthBudget: formatMoney(monthBudget),
    });
  }
  if (level === 'stopSpending') {
    return t('chat.answer.overspentToday', {
      amount: formatMoney(-remainingToday),
      remainingMonth: formatMoney(remainingMonth),
    });
  }
  return t('chat.answer.remainingToday', { amount: formatMoney(remainingToday), allowance: formatMoney(allowance) });
}

function answerAffordability({ t, formatMoney }: ReplyContext, status: ActiveBudgetStatus, amount: Amount): ReplyDraft {
  const todayAfter = status.remainingToday - amount;
  const monthAfter = status.remainingMonth - amount;
  if (monthAfter < 0) {
    const text = t('chat.answer.unaffordable', { amount: formatMoney(amount), excess: formatMoney(-monthAfter) });
    return { text, mood: 'concerned', attachments: [] };
  }
  if (todayAfter < 0) {
    return createNeutralReply(
      t('chat.answer.affordableThisMonth', { excess: formatMoney(-todayAfter), remainder: formatMoney(monthAfter) })
    );
  }
  const text = t('chat.answer.affordableToday', { amount: formatMoney(amount), remainder: formatMoney(todayAfter) });
  return { text, mood: 'happy', attachments: [] };
}

export async function answerBudgetQuery(
  context: ReplyContext,
  query: Extract<ChatAction, { kind: 'remainingQuery' | 'affordabilityQuery' }>
): Promise<ReplyDraft> {
  const status = await loadTodayStatus(context);
  if (status.kind !== 'active') return createNeutralReply(context.t(`chat.answer.${status.kind}`));
  if (query.kind === 'affordabilityQuery') return answerAffordability(context, status, createAmount(query.amount));

  const mood = status.level === 'green' ? 'happy' : 'concerned';
  return { text: describeRemaining(context, status, query.period), mood, attachments: [] };
}

/** Includes excluded entries, as reports do. `period` is relative to the day on which the question was typed. */
function listPeriodTransactions(
  { session, executor, queued }: MessageContext,
  period: TotalQuery['period']
): Promise<Transaction[]> {
  const { firstWeekday } = session.dependencies.device.getLocale();
  return listTransactions(executor, getPeriodRange(period, toLocalDate(new Date(queued.nowIso)), firstWeekday));
}

/** Totals the entries of every category whose note has the words of `note`. */
async function answerNoteTotal(
  context: MessageContext,
  { type, period }: TotalQuery,
  note: string
): Promise<ReplyDraft> {
  const { t, formatMoney } = context;
  const amounts = (await listPeriodTransactions(context, period))
    .filter((entry) => entry.type === type && matchesNote(note, entry.note))
    .map(({ amount }) => amount);
  const values = { note, amount: formatMoney(sumAmounts(amounts)), period: t(`chat.answer.periods.${period}`) };
  return createNeutralReply(t(amounts.length > 0 ? `chat.answer.${type}NoteTotal` : 'chat.answer.noNoteMatch', values));
}

export async function answerTotalQuery(context: MessageContext, query: TotalQuery): Promise<ReplyDraft> {
  const { type, period, category: categoryKey, note } = query;
  if (note) return answerNoteTotal(context, query, note);

  const { categories, language, t } = context;
  // The entries of a removed category are in "other".
  const category =
    categoryKey === null
      ? undefined
      : (findCategoryByKey(categories, categoryKey) ?? categories.find(({ id }) => id === OTHER_CATEGORY_ID));

  const amounts = (await listPeriodTransactions(context, period))
    .filter((entry) => entry.type === type && (category === undefined || entry.categoryId === category.id))
    .map(({ amount }) => amount);
  const values = { amount: context.formatMoney(sumAmounts(amounts)), period: t(`chat.answer.periods.${period}`) };
  return createNeutralReply(
    category === undefined
      ? t(`chat.answer.${type}Total`, values)
      : t(`chat.answer.${type}CategoryTotal`, { ...values, category: getCategoryName(category, language) })
  );
}

/** Gives the saved portion of the period's income, or, when there is none, the income that is not spent. */
export async function answerSavingsQuery(
  context: MessageContext,
  { period }: Extract<ChatAction, { kind: 'savingsQuery' }>
): Promise<ReplyDraft> {
  const { t, formatMoney } = context;
  const transactions = await listPeriodTransactions(context, period);
  const createAnswer = (
    key: 'savedPortion' | 'unspentIncome' | 'noSavings' | 'noIncomeToSave',
    amount: Amount
  ): ReplyDraft =>
    createNeutralReply(
      t(`chat.answer.${key}`, { amount: formatMoney(amount), period: t(`chat.answer.periods.${period}`) })
    );

  const savedIncome = sumAmounts(transactions.map(({ savedPortion }) => savedPortion));
  if (savedIncome > 0) return createAnswer('savedPortion', savedIncome);
  if (!transactions.some(({ type }) => type === 'income')) return createAnswer('noIncomeToSave', 0);
  const net = sumAmounts(transactions.map(({ type, amount }) => (type === 'income' ? amount : -amount)));
  return createAnswer(net > 0 ? 'unspentIncome' : 'noSavings', net);
}

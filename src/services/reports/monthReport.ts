import type { Executor } from '../../../db/database';
import { sumByCategory, sumCashFlowByDay } from '../../../db/queries/totals';
import { getDaysInMonth, getMonth, getMonthRange, type LocalDate, type Month } from '../../../domain/calendar';
import { divideAmount, type Amount } from '../../../domain/money';
import { calculateMonthReport, getTrendRange, type MonthReport } from '../../../domain/report';
import type { Settings } from '../../../domain/settings';
import { loadBudgetStatus } from '../budgetStatus';

export interface MonthReportQuery extends Pick<Settings, 'budget' | 'startDate' | 'currency'> {
  month: Month;
  today: LocalDate;
}

export interface BudgetedMonthReport extends MonthReport {
  /** The month's budget spread evenly over its days. Null for other months, whose budget settings are not stored. */
  dailyBudget: Amount | null;
}

async function loadDailyBudget(executor: Executor, query: MonthReportQuery): Promise<Amount | null> {
  if (query.month !== getMonth(query.today)) return null;
  const status = await loadBudgetStatus(executor, query, query.today);
  if (status.kind !== 'active' || status.monthBudget === 0) return null;
  return divideAmount(status.monthBudget, getDaysInMonth(query.month), query.currency);
}

export async function loadMonthReport(executor: Executor, query: MonthReportQuery): Promise<BudgetedMonthReport> {
  const categoryTotals = await sumByCategory(executor, getMonthRange(query.month));
  const dayTotals = await sumCashFlowByDay(executor, getTrendRange(query.month));
  const dailyBudget = await loadDailyBudget(executor, query);
  return { ...calculateMonthReport({ ...query, categoryTotals, dayTotals }), dailyBudget };
}

import type { Executor } from '../../db/database';
import { sumBudgetTotals } from '../../db/queries/totals';
import { calculateBudgetStatus, type BudgetStatus } from '../../domain/budget';
import type { LocalDate } from '../../domain/calendar';
import type { Settings } from '../../domain/settings';

export async function loadBudgetStatus(
  executor: Executor,
  { budget, startDate, currency }: Pick<Settings, 'budget' | 'startDate' | 'currency'>,
  today: LocalDate
): Promise<BudgetStatus> {
  const totals = await sumBudgetTotals(executor, today, startDate);
  return calculateBudgetStatus({ budget, totals, today, startDate, currency });
}

import type { BudgetStatus } from './budget';
import type { LocalDate } from './calendar';
import type { SeededCategoryId } from './category';
import type { Mood } from './chat';
import type { Transaction } from './transaction';

const NECESSITY_CATEGORY_IDS: readonly string[] = ['groceries', 'bills', 'health'] satisfies SeededCategoryId[];
const LARGE_EXPENSE_PERCENT = 30;

/** When a message holds several entries, the reply takes the first of these moods that one of them has. */
const MOOD_PRIORITY: readonly Mood[] = ['celebrate', 'concerned', 'happy', 'neutral'];

/** `status` is today's budget status with the entry already counted. */
export function classifyMood(
  entry: Pick<Transaction, 'type' | 'amount' | 'categoryId' | 'localDate' | 'excluded'>,
  status: BudgetStatus,
  today: LocalDate
): Mood {
  if (entry.type === 'income') return 'celebrate';
  if (entry.excluded || entry.localDate !== today || status.kind !== 'active') return 'happy';

  const usesRemainingAllowance = status.remainingToday <= 0;
  const isLarge = entry.amount * 100 >= status.allowance * LARGE_EXPENSE_PERCENT;
  const isNecessity = NECESSITY_CATEGORY_IDS.includes(entry.categoryId);
  return usesRemainingAllowance || (isLarge && !isNecessity) ? 'concerned' : 'happy';
}

export function selectDominantMood(moods: readonly Mood[]): Mood {
  return MOOD_PRIORITY.find((mood) => moods.includes(mood)) ?? 'neutral';
}

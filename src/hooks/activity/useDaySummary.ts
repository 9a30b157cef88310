import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../domain/calendar';
import type { CashFlow } from '../../../domain/transaction';
import { useFormatters } from '../useFormatters';

/** Returns a day's date and totals as one sentence for screen readers. */
export function useDaySummary({ date, income, expense }: CashFlow & { date: LocalDate }): string {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const dateText = formatDate(date, 'full');
  if (income === 0 && expense === 0) return t('activity.dayWithoutEntries', { date: dateText });
  return t('activity.daySummary', { date: dateText, income: formatAmount(income), expense: formatAmount(expense) });
}

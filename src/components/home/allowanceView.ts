import type { TFunction } from 'i18next';

import type { ActiveBudgetStatus } from '../../../domain/budget';
import type { Amount } from '../../../domain/money';
import type { Formatters } from '../../locales/formatters';
import type { MascotMood } from '../ui/MascotArt';

export const LEVEL_COLORS = {
  green: 'positive',
  amber: 'warning',
  stopSpending: 'negative',
  overBudget: 'negative',
} as const;

interface AllowanceView {
  headline: string;
  /** Follows a headline that does not itself say what `amount` is. */
  qualifier?: string;
  /** Never negative: the headline says whether it is remaining or exceeded. */
  amount: Amount;
  progress: number;
  mood: MascotMood;
  caption: string;
  monthCaption: string;
}

/** Returns what the allowance card shows at each budget level. */
export function createAllowanceView(
  status: ActiveBudgetStatus,
  t: TFunction,
  formatAmount: Formatters['formatAmount']
): AllowanceView {
  function formatCaption(
    key: 'ofToday' | 'allowedToday' | 'remainingMonth' | 'monthBudget' | 'monthSpending',
    amount: Amount
  ): string {
    return t(`home.allowance.${key}`, { amount: formatAmount(amount, { trimZeros: true }) });
  }
  const exceededView = { progress: 1, mood: 'concerned' } as const;

  if (status.level === 'overBudget') {
    return {
      ...exceededView,
      headline: t('home.allowance.overBudget'),
      amount: -status.remainingMonth,
      caption: formatCaption('monthBudget', status.monthBudget),
      monthCaption: formatCaption('monthSpending', status.monthSpending),
    };
  }

  const monthCaption = formatCaption('remainingMonth', status.remainingMonth);
  if (status.level === 'stopSpending') {
    return {
      ...exceededView,
      headline: t('home.allowance.stopSpending'),
      qualifier: t('home.allowance.overBy'),
      amount: -status.remainingToday,
      caption: formatCaption('allowedToday', status.allowance),
      monthCaption,
    };
  }

  return {
    headline: t('home.allowance.remaining'),
    amount: status.remainingToday,
    progress: status.allowance > 0 ? status.remainingToday / status.allowance : 0,
    mood: status.level === 'green' ? 'happy' : 'concerned',
    caption: formatCaption('ofToday', status.allowance),
    monthCaption,
  };
}

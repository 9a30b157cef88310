import type { Amount } from '../../../domain/money';
import type { ColorName } from '../../theme/colors';

type BalanceStatus = 'credit' | 'debt' | 'settled';

export const BALANCE_COLORS: Record<BalanceStatus, ColorName> = {
  credit: 'positive',
  debt: 'negative',
  settled: 'textSecondary',
};

export function getBalanceStatus(balance: Amount): BalanceStatus {
  if (balance === 0) return 'settled';
  return balance > 0 ? 'credit' : 'debt';
}

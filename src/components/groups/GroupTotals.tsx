import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumSelfBalances, type GroupSummary } from '../../../domain/groupOverview';
import { useFormatters } from '../../hooks/useFormatters';
import { FigureCards } from '../common/FigureCards';
import { BALANCE_COLORS } from './balanceStatus';

/** What the user is owed and owes across all groups. */
export function GroupTotals({ groups }: { groups: readonly GroupSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const totals = sumSelfBalances(groups);
  const figures = (['credit', 'debt'] as const).map((status) => ({
    label: t(`groups.balance.${status}`),
    value: formatAmount(totals[status], { trimZeros: totals[status] === 0 }),
    color: BALANCE_COLORS[totals[status] === 0 ? 'settled' : status],
  }));

  return <FigureCards figures={figures} />;
}

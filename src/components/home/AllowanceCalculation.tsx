import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ActiveBudgetStatus } from '../../../domain/budget';
import type { Amount } from '../../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { isolateLtr } from '../../locales/bidi';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import type { TextProps } from '../ui/Text';
import { LEVEL_COLORS } from './allowanceView';

interface FigureRowProps extends Pick<TextProps, 'color'> {
  title: string;
  subtitle?: string;
  value: string;
}

/** A row with a `color` is the result of the calculation. */
function FigureRow({ color, ...rowProps }: FigureRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      valueProps={{ variant: color ? 'section' : 'label', color: color ?? 'text', style: styles.figure }}
    />
  );
}

/** The arithmetic that ends in the card's figure: what is left today, or the amount over the month's budget. */
export function AllowanceCalculation({ status }: { status: ActiveBudgetStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const budget = useSettings((settings) => settings.budget);
  const isOverBudget = status.level === 'overBudget';
  const loggedBeforeToday = status.spentBeforeToday - status.openingSpend;
  const hasSavings = budget.mode === 'savingsGoal' || (budget.mode === 'auto' && budget.spendablePct < 100);
  const source = t(`home.explanation.sources.${status.source}`, {
    amount: formatAmount(budget.dailyCap ?? 0, { trimZeros: true }),
  });

  function formatFigure(amount: Amount): string {
    return formatAmount(amount, { symbol: 'short' });
  }

  const spentTodayRow = <FigureRow title={t('home.explanation.spentToday')} value={formatFigure(-status.spentToday)} />;

  return (
    <>
      <ListGroup>
        <FigureRow
          title={t('home.explanation.monthBudget')}
          subtitle={hasSavings ? t('home.explanation.afterSavings', { source }) : source}
          value={formatFigure(status.monthBudget)}
        />
        {status.openingSpend > 0 && (
          <FigureRow
            title={t('home.explanation.openingSpend')}
            subtitle={budget.openingSpendAmount === null ? t('home.explanation.openingSpendAssumed') : undefined}
            value={formatFigure(-status.openingSpend)}
          />
        )}
        {loggedBeforeToday !== 0 && (
          <FigureRow title={t('home.explanation.spentBeforeToday')} value={formatFigure(-loggedBeforeToday)} />
        )}
        {isOverBudget && spentTodayRow}
        {isOverBudget && (
          <FigureRow
            title={t('home.explanation.overMonth')}
            value={formatFigure(-status.remainingMonth)}
            color={LEVEL_COLORS.overBudget}
          />
        )}
        <FigureRow
          title={t('home.explanation.remainingDays')}
          value={isOverBudget ? String(status.remainingDayCount) : isolateLtr(`÷ ${status.remainingDayCount}`)}
        />
      </ListGroup>
      {!isOverBudget && (
        <ListGroup>
          <FigureRow title={t('home.explanation.allowance')} value={formatFigure(status.allowance)} />
          {spentTodayRow}
          <FigureRow
            title={t(status.remainingToday < 0 ? 'home.explanation.overToday' : 'home.explanation.remainingToday')}
            value={formatFigure(Math.abs(status.remainingToday))}
            color={LEVEL_COLORS[status.level]}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps a figure that wraps to its own line in the column of figures.
  figure: { marginStart: 'auto' },
});

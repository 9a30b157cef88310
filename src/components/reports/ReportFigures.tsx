import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayOfMonth, getMonth } from '../../../domain/calendar';
import type { Amount } from '../../../domain/money';
import { roundHeadlineFigures, type MonthReport } from '../../../domain/report';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import type { AmountStyle } from '../../locales/formatAmount';
import { FigureCards } from '../common/FigureCards';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const FIGURE_STYLE = { symbol: 'short', trimZeros: true } as const;

export function ReportFigures({ report }: { report: MonthReport }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const startDate = useSettings((settings) => settings.startDate);
  const isPartialMonth = getMonth(startDate) === report.month && getDayOfMonth(startDate) > 1;
  const { expense, income, net, savedIncome, excludedExpense } = report;
  const headline = roundHeadlineFigures(report);

  function formatFigure(
    amount: Amount,
    headlineAmount: Amount,
    sign?: AmountStyle['sign']
  ): { value: string; exactValue: string } {
    return {
      value: formatAmount(headlineAmount, { ...FIGURE_STYLE, sign }),
      exactValue: formatAmount(amount, { trimZeros: true, sign }),
    };
  }

  return (
    <>
      <FigureCards
        figures={[
          {
            label: t('reports.expenses'),
            ...formatFigure(expense, headline.expense),
            color: expense > 0 ? 'negative' : 'textSecondary',
          },
          {
            label: t('reports.income'),
            ...formatFigure(income, headline.income),
            color: income > 0 ? 'positive' : 'textSecondary',
          },
          { label: t('reports.net'), ...formatFigure(net, headline.net, 'always'), color: 'text' },
        ]}
      />
      {isPartialMonth && (
        <Text variant="caption" color="textSecondary">
          {t('reports.firstMonth', { date: formatDate(startDate, 'long') })}
        </Text>
      )}
      {(savedIncome > 0 || excludedExpense > 0) && (
        <ListGroup>
          {savedIncome > 0 && (
            <ListRow icon="leaf-outline" title={t('reports.saved')} value={formatAmount(savedIncome, FIGURE_STYLE)} />
          )}
          {excludedExpense > 0 && (
            <ListRow
              icon="briefcase-outline"
              title={t('reports.excluded')}
              value={formatAmount(excludedExpense, FIGURE_STYLE)}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}

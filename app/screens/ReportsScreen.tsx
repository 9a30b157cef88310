import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthPicker } from '../../src/components/common/MonthPicker';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { CategoryBreakdown } from '../../src/components/reports/CategoryBreakdown';
import { DailyChart } from '../../src/components/reports/DailyChart';
import { ReportFigures } from '../../src/components/reports/ReportFigures';
import { ReportSkeleton } from '../../src/components/reports/ReportSkeleton';
import { TrendChart } from '../../src/components/reports/TrendChart';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useMonthReport } from '../../src/hooks/reports/useMonthReport';
import { useAddEntryInMonth } from '../../src/hooks/transaction/useAddEntryInMonth';
import { useFormatters } from '../../src/hooks/useFormatters';
import { useSelectedMonth } from '../../src/hooks/useSelectedMonth';
import type { BudgetedMonthReport } from '../../src/services/reports/monthReport';

function EmptyReport({ report }: { report: BudgetedMonthReport }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const addEntry = useAddEntryInMonth(report.month);
  const hasTrend = report.trend.some(({ income, expense }) => income > 0 || expense > 0);
  return (
    <>
      <EmptyState
        title={t('reports.empty.title', { month: formatMonth(report.month, 'name') })}
        message={t('reports.empty.message')}
        action={{ label: t('activity.addEntry'), onPress: addEntry }}
        isCompact={hasTrend}
      />
      {hasTrend && <TrendChart trend={report.trend} />}
    </>
  );
}

function FullReport({ report }: { report: BudgetedMonthReport }): ReactNode {
  return (
    <>
      <ReportFigures report={report} />
      <CategoryBreakdown report={report} />
      {report.expense > 0 && <DailyChart report={report} />}
      <TrendChart trend={report.trend} />
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { month, selectMonth } = useSelectedMonth();
  const reportQuery = useMonthReport(month);

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.tabs.Reports')} action={<MonthPicker month={month} onChange={selectMonth} />} />
      }
    >
      <QueryBoundary query={reportQuery} fallback={<ReportSkeleton />}>
        {(report) => (
          // The key clears the charts' selections when the month changes.
          <Fragment key={report.month}>
            {report.hasEntries ? <FullReport report={report} /> : <EmptyReport report={report} />}
          </Fragment>
        )}
      </QueryBoundary>
    </Screen>
  );
}

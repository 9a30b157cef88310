import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect } from 'react-native-svg';

import { getDayOfMonth, type LocalDate } from '../../../domain/calendar';
import { calculateExpenseScale } from '../../../domain/expenseScale';
import type { Amount } from '../../../domain/money';
import type { DailyExpense } from '../../../domain/report';
import { useFormatters } from '../../hooks/useFormatters';
import type { BudgetedMonthReport } from '../../services/reports/monthReport';
import { DirectionRoot } from '../../theme/DirectionRoot';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ChartCard } from './ChartCard';
import { formatEmptyLabel, useChartTheme } from './chartTheme';

const CHART_HEIGHT = 150;
/** The padding that the library puts around the plot. */
const PLOT_INSET = { left: 10, right: 14 };
const AXIS_HEADROOM_RATIO = 1.02;
const MIN_BAR_HEIGHT = 3;
const LABEL_INTERVAL_DAYS = 7;
const DASH_HEIGHT = 1.2;
/** The gap that marks a truncated bar. */
const BAR_BREAK = { top: 14, height: 3 };

/** `headroom` fills the column above the bar. It is invisible, and makes the whole column a touch target. */
type Column = { date: LocalDate; amount: Amount; headroom: Amount };

function findHighestDay(dailyExpenses: DailyExpense[]): DailyExpense {
  return dailyExpenses.reduce((highest, day) => (day.amount > highest.amount ? day : highest));
}

export function DailyChart({ report }: { report: BudgetedMonthReport }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatDate } = useFormatters();
  const chartTheme = useChartTheme();
  const [selectedIndex, setSelectedIndex] = useState<number>();

  const { dailyExpenses, dailyBudget, averageDailyExpense } = report;
  const selectedDay = selectedIndex === undefined ? undefined : dailyExpenses[selectedIndex];
  const highestDay = findHighestDay(dailyExpenses);
  const { maximum, outliers } = calculateExpenseScale(dailyExpenses, dailyBudget);
  const axisMaximum = maximum * AXIS_HEADROOM_RATIO;
  const columns = dailyExpenses.map((day): Column => {
    const amount = Math.min(day.amount, maximum);
    return { date: day.date, amount, headroom: axisMaximum - amount };
  });

  /** The headroom segment is drawn last and gives the column's scale, so it draws the bar and the budget dash. */
  function renderColumn({ bar }: BarChartRenderBarProps<Column>): ReactNode {
    if (bar.seriesKey !== 'headroom' || !bar.raw) return <G />;

    const { x, y, width, raw } = bar;
    const columnHeight = (bar.height * axisMaximum) / raw.headroom;
    const height = Math.max(MIN_BAR_HEIGHT, columnHeight - bar.height);
    const isSelected = bar.dataIndex === selectedIndex;
    return (
      <G>
        {isSelected && (
          <Rect x={x} y={y} width={width} height={columnHeight} rx={width / 2} fill={colors.primaryTint} />
        )}
        {dailyBudget !== null && (
          <Rect
            x={x + width / 6}
            y={y + columnHeight * (1 - dailyBudget / axisMaximum)}
            width={(width * 2) / 3}
            height={DASH_HEIGHT}
            fill={colors.textSecondary}
          />
        )}
        <Rect
          x={x}
          y={y + columnHeight - height}
          width={width}
          height={height}
          rx={Math.min(width, height) / 2}
          fill={raw.amount > 0 ? colors.primary : colors.border}
          opacity={selectedDay && !isSelected ? 0.45 : 1}
        />
        {outliers.some(({ date }) => date === raw.date) && (
          <Rect x={x} y={y + BAR_BREAK.top} width={width} height={BAR_BREAK.height} fill={colors.card} />
        )}
      </G>
    );
  }

  const caption = (
    <Text variant="caption" weight={selectedDay ? 'medium' : 'regular'} color={selectedDay ? 'text' : 'textSecondary'}>
      {selectedDay
        ? `${formatDate(selectedDay.date)} · ${formatAmount(selectedDay.amount)}`
        : t('reports.daily.average', { amount: formatAmount(averageDailyExpense, { trimZeros: true }) })}
    </Text>
  );

  return (
    <ChartCard title={t('reports.daily.title')} caption={caption}>
      {(width) => (
        <>
          <DirectionRoot isRtl={false}>
            <View style={styles.chart}>
              <BarChart
                data={columns}
                xKey="date"
                yKeys={['amount', 'headroom']}
                mode="stacked"
                width={width + PLOT_INSET.left + PLOT_INSET.right}
                height={CHART_HEIGHT}
                theme={chartTheme}
                yDomain={[0, axisMaximum]}
                legend={false}
                showHorizontalGridLines={false}
                showYAxisLabels={false}
                formatYLabel={formatEmptyLabel}
                labelStrategy="show"
                formatXLabel={(date, index) =>
                  index % LABEL_INTERVAL_DAYS === 0 ? String(getDayOfMonth(String(date))) : ''
                }
                renderBar={renderColumn}
                selectionAnimation={false}
                interaction={{
                  mode: 'tap',
                  onSelect: ({ dataIndex }) => setSelectedIndex(dataIndex === selectedIndex ? undefined : dataIndex),
                  onDeselect: () => setSelectedIndex(undefined),
                }}
                accessibilityLabel={t('reports.daily.summary', {
                  average: formatAmount(averageDailyExpense),
                  date: formatDate(highestDay.date, 'long'),
                  highest: formatAmount(highestDay.amount),
                })}
              />
            </View>
          </DirectionRoot>
          {dailyBudget !== null && <BudgetLineLegend dailyBudget={dailyBudget} />}
          {outliers.map((day) => (
            <OutlierLegend key={day.date} day={day} />
          ))}
        </>
      )}
    </ChartCard>
  );
}

function BudgetLineLegend({ dailyBudget }: { dailyBudget: Amount }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormatters();
  const dashStyle = [styles.dash, { backgroundColor: colors.textSecondary }];
  return (
    <View style={styles.legend}>
      <View style={dashStyle} />
      <View style={dashStyle} />
      <Text variant="tab" color="textSecondary" style={styles.legendText}>
        {t('reports.daily.budget', { amount: formatAmount(dailyBudget, { trimZeros: true }) })}
      </Text>
    </View>
  );
}

function OutlierLegend({ day }: { day: DailyExpense }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  return (
    <View style={styles.legend}>
      <Icon name="arrow-up" size={14} color="primary" />
      <Text variant="tab" color="textSecondary" style={styles.legendText}>
        {t('reports.daily.outlier', {
          date: formatDate(day.date),
          amount: formatAmount(day.amount, { trimZeros: true }),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginStart: -PLOT_INSET.left, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  dash: { width: 5, height: DASH_HEIGHT },
  legendText: { flexShrink: 1, marginStart: 2 },
});

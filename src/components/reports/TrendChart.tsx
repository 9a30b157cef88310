import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import type { MonthCashFlow } from '../../../domain/report';
import type { Language } from '../../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { DirectionRoot } from '../../theme/DirectionRoot';
import { useTheme } from '../../theme/theme';
import { SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { AmountText } from '../common/AmountText';
import { Text } from '../ui/Text';
import { ChartCard } from './ChartCard';
import { formatEmptyLabel, useChartTheme } from './chartTheme';
import { LegendDot } from './LegendDot';

const CHART_HEIGHT = 120;
/** The padding that the library puts around the plot. */
const PLOT_INSET = { left: 10, right: 18 };
const LINE_WIDTH = 2.5;
/** The widest month label, May or أغسطس, with a gap to its neighbour. */
const MAX_LABEL_WIDTHS_EM: Record<Language, number> = { en: 2.8, ar: 4.3 };

function SeriesLegend({ label, color }: { label: string; color: 'positive' | 'negative' }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.legendItem}>
      <LegendDot color={colors[color]} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** Shows the totals of the pressed month, and at first those of the last month. */
export function TrendChart({ trend }: { trend: MonthCashFlow[] }): ReactNode {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { language, formatAmount, formatMonth } = useFormatters();
  const chartTheme = useChartTheme();
  const [selectedIndex, setSelectedIndex] = useState(trend.length - 1);
  const selected = trend[selectedIndex];
  const monthSummaries = trend.map(({ month, income, expense }) =>
    t('reports.trend.monthSummary', {
      month: formatMonth(month, 'name'),
      income: formatAmount(income),
      expense: formatAmount(expense),
    })
  );

  // The lines span the months with entries: zeros outside them would claim that nothing was spent.
  const hasEntriesByIndex = trend.map(({ income, expense }) => income > 0 || expense > 0);
  const firstIndex = hasEntriesByIndex.indexOf(true);
  const lastIndex = hasEntriesByIndex.lastIndexOf(true);
  const points = trend.map(({ month, income, expense }, index) =>
    index < firstIndex || index > lastIndex ? { month, income: null, expense: null } : { month, income, expense }
  );

  function renderChart(width: number): ReactNode {
    const labelWidth = width / trend.length;
    const labelFontSize = Math.min(TEXT_VARIANTS.tab.fontSize * fontScale, labelWidth / MAX_LABEL_WIDTHS_EM[language]);
    return (
      <>
        <DirectionRoot isRtl={false}>
          <View style={{ marginStart: labelWidth / 2 - PLOT_INSET.left }}>
            <LineChart
              data={points}
              xKey="month"
              series={[
                { yKey: 'income', color: colors.positive, strokeWidth: LINE_WIDTH },
                { yKey: 'expense', color: colors.negative, strokeWidth: LINE_WIDTH },
              ]}
              width={width - labelWidth + PLOT_INSET.left + PLOT_INSET.right}
              height={CHART_HEIGHT}
              theme={chartTheme}
              curve="monotone"
              yDomain={{ includeZero: true, nice: false }}
              legend={false}
              showDots={firstIndex === lastIndex}
              activeDot={{ fill: colors.card, stroke: 'series', strokeWidth: LINE_WIDTH, radius: 4.5 }}
              showHorizontalGridLines={false}
              formatYLabel={formatEmptyLabel}
              labelStrategy="hide"
              crosshair={{ color: colors.border, opacity: 1 }}
              selectedIndex={selectedIndex}
              interaction={{ mode: 'tap', onSelect: ({ index }) => setSelectedIndex(index) }}
              accessibilityLabel={t('reports.trend.summary', { months: monthSummaries.join(' ') })}
            />
          </View>
          {firstIndex === trend.length - 1 && (
            <View style={[styles.notice, { width: width - labelWidth }]}>
              <DirectionRoot isRtl={isRtl}>
                <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
                  {t('reports.trend.noEarlierMonths')}
                </Text>
              </DirectionRoot>
            </View>
          )}
          {/* SVG text on Android does not join Arabic letters, so the month labels are native text. */}
          <View aria-hidden style={styles.labels}>
            {trend.map(({ month }, index) => (
              <Text
                key={month}
                variant="tab"
                weight={index === selectedIndex ? 'semibold' : 'regular'}
                color={index === selectedIndex ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
                onPress={() => setSelectedIndex(index)}
                style={{ width: labelWidth, fontSize: labelFontSize }}
              >
                {formatMonth(month, 'shortName')}
              </Text>
            ))}
          </View>
        </DirectionRoot>
        {selected && (
          <View aria-hidden style={[styles.totals, { borderColor: colors.border }]}>
            <Text variant="caption" color="textSecondary" style={styles.totalsMonth}>
              {formatMonth(selected.month)}
            </Text>
            {selected.income > 0 && <AmountText variant="caption" weight="medium" amount={selected.income} />}
            {selected.expense > 0 && <AmountText variant="caption" weight="medium" amount={-selected.expense} />}
            {!hasEntriesByIndex[selectedIndex] && (
              <Text variant="caption" color="textSecondary">
                {t('reports.trend.noEntries')}
              </Text>
            )}
          </View>
        )}
      </>
    );
  }

  return (
    <ChartCard
      title={t('reports.trend.title')}
      caption={
        <View aria-hidden style={styles.legend}>
          <SeriesLegend label={t('reports.trend.income')} color="positive" />
          <SeriesLegend label={t('reports.trend.expense')} color="negative" />
        </View>
      }
    >
      {renderChart}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  notice: {
    position: 'absolute',
    height: CHART_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  labels: { flexDirection: 'row' },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  totalsMonth: { flexGrow: 1 },
});

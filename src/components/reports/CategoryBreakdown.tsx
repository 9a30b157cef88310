import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { collapseCategoryShares, type MonthReport } from '../../../domain/report';
import { useFormatters } from '../../hooks/useFormatters';
import { getAccentColors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CategoryDonut } from './CategoryDonut';
import { CategoryLegendRow, type LegendItem } from './CategoryLegendRow';
import { ChartCard } from './ChartCard';

const MAX_COLLAPSED_ROW_COUNT = 6;
const SIDE_DONUT_SIZE = 148;
const STACKED_DONUT_SIZE = 180;
const MIN_SIDE_LEGEND_WIDTH = 145;

export function CategoryBreakdown({ report }: { report: MonthReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatAmount, formatPercent, getCategoryName } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { month, expense, categoryShares } = report;
  const { visibleShares, remainder } = collapseCategoryShares(
    categoryShares,
    isExpanded ? Infinity : MAX_COLLAPSED_ROW_COUNT
  );

  function formatShare(percentage: number): string {
    return percentage === 0 ? t('reports.categories.belowOnePercent') : formatPercent(percentage);
  }

  const items = visibleShares.map(({ category, amount, percentage }): LegendItem => ({
    id: category.id,
    label: getCategoryName(category),
    color: getAccentColors(category.color, isDark).icon,
    amount,
    percentageText: formatShare(percentage),
    icon: 'chevron-forward',
    onPress: () => navigation.navigate('CategoryEntries', { month, categoryId: category.id }),
  }));
  if (remainder) {
    items.push({
      id: 'remainder',
      label: t('reports.categories.remainder', { count: remainder.count }),
      color: colors.switchTrack,
      amount: remainder.amount,
      percentageText: formatShare(remainder.percentage),
      icon: 'chevron-down',
      onPress: () => setIsExpanded(true),
    });
  }

  function renderContent(width: number): ReactNode {
    const [largest] = items;
    if (!largest) return <EmptyState mood="celebrate" title={t('reports.categories.none')} isCompact />;

    const isSideBySide = !isExpanded && width >= SIDE_DONUT_SIZE + MIN_SIDE_LEGEND_WIDTH * fontScale;
    return (
      <View style={[styles.content, isSideBySide && styles.sideBySide]}>
        <CategoryDonut
          // The chart keeps its selection by index, which a change of slices invalidates.
          key={items.map(({ id }) => id).join()}
          slices={items}
          total={expense}
          size={isSideBySide ? SIDE_DONUT_SIZE : STACKED_DONUT_SIZE}
          summary={t('reports.categories.summary', {
            total: formatAmount(expense),
            category: largest.label,
            percentage: largest.percentageText,
          })}
        />
        <View style={isSideBySide && styles.sideLegend}>
          {items.map((item) => (
            <CategoryLegendRow key={item.id} item={item} />
          ))}
          {isExpanded && (
            <Button
              label={t('reports.categories.showFewer')}
              variant="text"
              size="small"
              onPress={() => setIsExpanded(false)}
            />
          )}
        </View>
      </View>
    );
  }

  return <ChartCard title={t('reports.categories.title')}>{renderContent}</ChartCard>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', marginStart: -SPACING.sm },
  sideLegend: { flex: 1 },
});

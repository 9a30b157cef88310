import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';

import type { Amount } from '../../../domain/money';
import { removeInvisibleCharacters } from '../../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { DirectionRoot } from '../../theme/DirectionRoot';
import { useTheme } from '../../theme/theme';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';
import { useChartTheme } from './chartTheme';

const INNER_RADIUS_RATIO = 0.72;
const LABEL_WIDTH_RATIO = 0.5;
const MAX_EXACT_LABEL_LENGTH = 10;
const MAX_WIDELY_SEPARATED_SLICE_COUNT = 8;

export type DonutSlice = { id: string; label: string; color: string; amount: Amount };

interface CategoryDonutProps {
  slices: DonutSlice[];
  total: Amount;
  size: number;
  summary: string;
}

/** The centre shows the total, or the slice that was pressed. */
export function CategoryDonut({ slices, total, size, summary }: CategoryDonutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormatters();
  const chartTheme = useChartTheme();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedSlice = slices.find(({ id }) => id === selectedId);
  const amount = selectedSlice?.amount ?? total;
  const separatorWidth = slices.length > MAX_WIDELY_SEPARATED_SLICE_COUNT ? 1 : 3;
  const exactText = formatAmount(amount, { symbol: 'short', trimZeros: true });

  return (
    <View style={styles.container}>
      <DirectionRoot isRtl={false}>
        <DonutChart
          data={slices}
          valueKey="amount"
          labelKey="label"
          colorKey="color"
          width={size}
          height={size}
          theme={chartTheme}
          innerRadiusRatio={INNER_RADIUS_RATIO}
          legend={false}
          sliceSeparator={slices.length > 1 && { color: colors.card, width: separatorWidth, opacity: 1 }}
          activeSlice={{ activeOffset: 0, activeScale: 1, inactiveOpacity: 0.3, strokeWidth: 0 }}
          interaction={{
            mode: 'tap',
            onSelect: ({ index }) => setSelectedId(slices[index]?.id),
            onDeselect: () => setSelectedId(undefined),
          }}
          accessibilityLabel={summary}
        />
      </DirectionRoot>
      <View aria-hidden style={[styles.label, { width: size * LABEL_WIDTH_RATIO }]}>
        <FittedText variant="heading" align="center">
          {removeInvisibleCharacters(exactText).length > MAX_EXACT_LABEL_LENGTH
            ? formatAmount(amount, { symbol: 'short', compact: true })
            : exactText}
        </FittedText>
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {selectedSlice?.label ?? t('reports.categories.spent')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', pointerEvents: 'none' },
});

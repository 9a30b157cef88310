import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import type { DonutSlice } from './CategoryDonut';
import { LegendDot } from './LegendDot';

export interface LegendItem extends DonutSlice {
  percentageText: string;
  icon: IconName;
  onPress: () => void;
}

export function CategoryLegendRow({ item }: { item: LegendItem }): ReactNode {
  const { formatAmount } = useFormatters();
  const { label, color, amount, percentageText, icon, onPress } = item;
  return (
    <Pressable
      accessibilityLabel={[label, formatAmount(amount), percentageText].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <LegendDot color={color} />
      <View style={styles.labels}>
        <Text numberOfLines={1} style={styles.name}>
          {label}
        </Text>
        <Text variant="tab" color="textSecondary">
          {formatAmount(amount, { symbol: 'short' })}
        </Text>
      </View>
      <Text variant="label" style={styles.name}>
        {percentageText}
      </Text>
      <Icon name={icon} size={12} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  labels: { flex: 1, marginStart: SPACING.xs, paddingVertical: SPACING.xs },
  name: { fontSize: 14, lineHeight: 20 },
});

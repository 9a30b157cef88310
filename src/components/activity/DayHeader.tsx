import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayGroup } from '../../../domain/dayGroups';
import { useDaySummary } from '../../hooks/activity/useDaySummary';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { AmountText } from '../common/AmountText';
import { Text } from '../ui/Text';

export function DayHeader({ day }: { day: DayGroup }): ReactNode {
  const { formatRelativeDay } = useFormatters();
  const summary = useDaySummary(day);
  return (
    <View accessible role="heading" accessibilityLabel={summary} style={styles.header}>
      <Text variant="section" style={styles.title}>
        {formatRelativeDay(day.date, 'long')}
      </Text>
      {day.income > 0 && <AmountText amount={day.income} />}
      {day.expense > 0 && <AmountText amount={-day.expense} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flexGrow: 1 },
});

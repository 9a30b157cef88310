import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekday, type Month } from '../../../domain/calendar';
import { buildCalendarGrid } from '../../../domain/calendarGrid';
import type { DayGroup } from '../../../domain/dayGroups';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { CalendarCell } from './CalendarCell';

const CELL_GAP = 3;

export function CalendarGrid({ month, days }: { month: Month; days: DayGroup[] }): ReactNode {
  const { device } = useDependencies();
  const { formatWeekday } = useFormatters();
  const { isNarrow } = useWindowSizeClass();
  const weeks = buildCalendarGrid(month, device.getLocale().firstWeekday, days);

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ date }) => (
          <Text key={date} variant="caption" color="textSecondary" align="center" style={styles.weekday}>
            {formatWeekday(getWeekday(date), 'narrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day) => (
            <CalendarCell key={day.date} day={day} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: CELL_GAP, padding: SPACING.sm, paddingTop: SPACING.md },
  narrowCard: { paddingHorizontal: CELL_GAP },
  week: { flexDirection: 'row', gap: CELL_GAP },
  weekday: { flex: 1, marginBottom: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getDayOfMonth } from '../../../domain/calendar';
import type { CalendarDay } from '../../../domain/calendarGrid';
import type { Amount } from '../../../domain/money';
import { useDaySummary } from '../../hooks/activity/useDaySummary';
import { useFormatters } from '../../hooks/useFormatters';
import { isolateLtr } from '../../locales/bidi';
import { formatAmount } from '../../locales/formatAmount';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';

const MIN_TINT_OPACITY = 0.03;
const TINT_OPACITY_RANGE = 0.11;
/** The height of a day number and two amounts, which grow by at most MAX_CELL_SCALE together. */
const CELL_HEIGHT = 59;
const MAX_CELL_SCALE = 1.15;

/** Both languages abbreviate with k, M and B, because an Arabic magnitude is a whole word that is as wide as a cell. */
function CellAmount({ amount }: { amount: Amount }): ReactNode {
  const { currency } = useFormatters();
  const styles = useStyles();
  const { isNarrow } = useWindowSizeClass();

  return (
    <Text
      variant="tab"
      color={amount < 0 ? 'onNegativeTint' : 'onPositiveTint'}
      align="center"
      maxFontSizeMultiplier={isNarrow ? 1 : 1.1}
      style={[styles.amount, isNarrow && styles.narrowAmount]}
    >
      {isolateLtr(formatAmount(amount, { language: 'en', currency, sign: 'always', symbol: 'never', compact: true }))}
    </Text>
  );
}

export function CalendarCell({ day }: { day: CalendarDay }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { today } = useFormatters();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const summary = useDaySummary(day);
  const { date, income, expense, expenseRatio } = day;
  if (!day.isInMonth) return <View style={styles.cell} />;

  const isEmptyFutureDay = date > today && income === 0 && expense === 0;
  const minHeight = CELL_HEIGHT * Math.min(fontScale, MAX_CELL_SCALE);
  const tint = applyOpacity(colors.negative, MIN_TINT_OPACITY + TINT_OPACITY_RANGE * expenseRatio);
  return (
    <Pressable
      accessibilityLabel={summary}
      onPress={() => navigation.navigate('DayDetail', { date })}
      style={[styles.cell, { minHeight }, expense > 0 && { backgroundColor: tint }, date === today && styles.today]}
    >
      <Text
        variant="caption"
        weight={isEmptyFutureDay ? 'medium' : 'semibold'}
        color={isEmptyFutureDay ? 'textSecondary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {getDayOfMonth(date)}
      </Text>
      {income > 0 && <CellAmount amount={income} />}
      {expense > 0 && <CellAmount amount={-expense} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, paddingVertical: 3, borderRadius: 12, borderWidth: 2, borderColor: 'transparent' },
  today: { borderColor: colors.primary },
  amount: { marginHorizontal: -SPACING.xs, fontSize: 10.5, lineHeight: 15 },
  narrowAmount: { fontSize: 9.5, letterSpacing: -0.3 },
}));

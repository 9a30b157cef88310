import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getDayOfMonth } from '../../../domain/calendar';
import type { CalendarDay } from '../../../domain/calendarGrid';
import type { Amount } from '../../../domain/money';
import { useDaySummary } from '../../hooks/activity/useDaySummary';
import { useFormatters } from '../../hooks/useFormatters';
import { isolateLtr } from '../../locales/bidi';
import { formatAmountParts } from '../../locales/formatAmount';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { Pressable } from '../ui/Pressable';
import { Text, type TextProps } from '../ui/Text';

const MIN_TINT_OPACITY = 0.03;
const TINT_OPACITY_RANGE = 0.11;
const NARROW_WINDOW_WIDTH = 360;

/** An Arabic magnitude suffix is a whole word, so it wraps under the number in a narrow cell. */
function CellAmount({ amount }: { amount: Amount }): ReactNode {
  const { language, currency } = useFormatters();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const parts = formatAmountParts(amount, { language, currency, sign: 'always', compact: true });
  const textProps: TextProps = {
    variant: 'tab',
    color: amount < 0 ? 'onNegativeTint' : 'onPositiveTint',
    maxFontSizeMultiplier: 1.1,
    style: [styles.amountText, isNarrow && styles.narrowAmountText],
  };

  return (
    <View style={styles.amount}>
      <Text {...textProps}>{isolateLtr(parts.sign + parts.integer + parts.fraction)}</Text>
      {parts.suffix !== '' && <Text {...textProps}>{parts.suffix}</Text>}
    </View>
  );
}

export function CalendarCell({ day }: { day: CalendarDay }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { today } = useFormatters();
  const styles = useStyles();
  const summary = useDaySummary(day);
  const { date, income, expense, expenseRatio } = day;
  if (!day.isInMonth) return <View style={styles.cell} />;

  const isEmptyFutureDay = date > today && income === 0 && expense === 0;
  const tint = applyOpacity(colors.negative, MIN_TINT_OPACITY + TINT_OPACITY_RANGE * expenseRatio);
  return (
    <Pressable
      accessibilityLabel={summary}
      onPress={() => navigation.navigate('DayDetail', { date })}
      style={[styles.cell, expense > 0 && { backgroundColor: tint }, date === today && styles.today]}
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

const useStyles = createStyles(({ colors, isRtl }) => ({
  cell: { flex: 1, minHeight: 59, paddingVertical: 3, borderRadius: 12, borderWidth: 2, borderColor: 'transparent' },
  today: { borderColor: colors.primary },
  amount: {
    flexDirection: 'row',
    flexWrap: isRtl ? 'wrap' : 'nowrap',
    justifyContent: 'center',
    columnGap: isRtl ? 2 : 0,
    marginHorizontal: -2,
  },
  amountText: { fontSize: 10.5, lineHeight: 15 },
  narrowAmountText: { fontSize: 9.5, letterSpacing: isRtl ? 0 : -0.3 },
}));

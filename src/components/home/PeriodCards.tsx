import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Amount } from '../../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAmountParts } from '../../locales/formatAmount';
import type { HomeSummary } from '../../services/home/homeSummary';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';

const PERIODS = ['today', 'yesterday', 'week'] as const;
const FLOWS = [
  { type: 'income', icon: 'arrow-down', color: 'positive' },
  { type: 'expense', icon: 'arrow-up', color: 'negative' },
] as const;
/** An amount with more digits and separators than this is abbreviated, to stay legible in a third of the screen. */
const MAX_FULL_LENGTH = 8;

export function PeriodCards({ cashFlows }: Pick<HomeSummary, 'cashFlows'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, language, currency } = useFormatters();
  const fontScaleLimit = useChromeFontScaleLimit();

  function formatFigure(amount: Amount): string {
    const { integer, fraction } = formatAmountParts(amount, { language, currency, trimZeros: true });
    const compact = integer.length + fraction.length > MAX_FULL_LENGTH;
    return formatAmount(amount, { symbol: 'short', trimZeros: true, compact });
  }
  const figures = PERIODS.flatMap((period) => FLOWS.map(({ type }) => formatFigure(cashFlows[period][type])));

  return (
    <View style={styles.row}>
      {PERIODS.map((period) => {
        const { income, expense } = cashFlows[period];
        const title = t(`home.periods.${period}`);
        const summary = { period: title, income: formatAmount(income), expense: formatAmount(expense) };
        return (
          <Card key={period} accessible accessibilityLabel={t('home.periodSummary', summary)} style={styles.card}>
            <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={fontScaleLimit}>
              {title}
            </Text>
            {FLOWS.map(({ type, icon, color }) => (
              <View key={type} style={styles.line}>
                <Icon name={icon} size={13} color={color} />
                <FittedText variant="label" color={color} siblingTexts={figures} style={styles.fill}>
                  {formatFigure(cashFlows[period][type])}
                </FittedText>
              </View>
            ))}
          </Card>
        );
      })}
    </View>
  );
}

export function PeriodCardsSkeleton(): ReactNode {
  return (
    <View style={styles.row}>
      {PERIODS.map((period) => (
        <Card key={period} style={[styles.card, styles.skeleton]}>
          <Skeleton width="55%" height={13} />
          <Skeleton width="75%" height={13} />
          <Skeleton width="75%" height={13} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, paddingVertical: 10, paddingStart: 11, paddingEnd: SPACING.xs, borderRadius: 18 },
  skeleton: { gap: SPACING.sm, paddingVertical: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  fill: { flex: 1 },
});

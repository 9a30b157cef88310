import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Amount } from '../../../domain/money';
import type { TransactionType } from '../../../domain/transaction';
import { useFormatters } from '../../hooks/useFormatters';
import type { HomeSummary } from '../../services/home/homeSummary';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Icon } from '../ui/Icon';

const PERIODS = ['today', 'yesterday', 'week'] as const;
const FLOW_STYLES = {
  income: { icon: 'arrow-down', color: 'positive' },
  expense: { icon: 'arrow-up', color: 'negative' },
} as const;
/** An amount with more digits and separators than this is abbreviated, to stay legible in a third of the screen. */
const MAX_FULL_LENGTH = 8;

function FlowLine({ type, amount }: { type: TransactionType; amount: Amount }): ReactNode {
  const { formatAmount } = useFormatters();
  const { icon, color } = FLOW_STYLES[type];
  const digits = formatAmount(amount, { trimZeros: true }).match(/[\d,.]+/)?.[0] ?? '';

  return (
    <View style={styles.line}>
      <Icon name={icon} size={13} color={color} />
      <FittedText variant="label" color={color} style={styles.fill}>
        {formatAmount(amount, { symbol: 'short', trimZeros: true, compact: digits.length > MAX_FULL_LENGTH })}
      </FittedText>
    </View>
  );
}

export function PeriodCards({ cashFlows }: Pick<HomeSummary, 'cashFlows'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  return (
    <View style={styles.row}>
      {PERIODS.map((period) => {
        const { income, expense } = cashFlows[period];
        const title = t(`home.periods.${period}`);
        const summary = { period: title, income: formatAmount(income), expense: formatAmount(expense) };
        return (
          <Card key={period} accessible accessibilityLabel={t('home.periodSummary', summary)} style={styles.card}>
            <FittedText variant="caption" color="textSecondary">
              {title}
            </FittedText>
            <FlowLine type="income" amount={income} />
            <FlowLine type="expense" amount={expense} />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, paddingVertical: 10, paddingStart: SPACING.md, paddingEnd: 6, borderRadius: 18 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  fill: { flex: 1 },
});

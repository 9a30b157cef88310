import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateCashFlow } from '../../../domain/dayGroups';
import type { Transaction } from '../../../domain/transaction';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { AmountText } from '../common/AmountText';
import { Text } from '../ui/Text';

/** One line with the count and the totals of search results. */
export function EntryTotals({ transactions }: { transactions: Transaction[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { income, expense } = calculateCashFlow(transactions);
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Text color="textSecondary" style={styles.count}>
        {t('activity.entryCount', { count: transactions.length })}
      </Text>
      {income > 0 && <AmountText amount={income} />}
      {expense > 0 && <AmountText amount={-expense} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  count: { flexGrow: 1 },
}));

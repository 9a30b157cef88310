import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../../domain/category';
import type { Transaction } from '../../../domain/transaction';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeFirstLetter } from '../../locales/capitalize';
import { SPACING } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { AmountLine } from './AmountLine';
import { AmountText, toSignedAmount } from './AmountText';
import { CategoryTile } from './CategoryTile';

const SOURCE_ICONS = { voice: 'mic', split: 'people' } as const;

interface TransactionRowProps {
  transaction: Transaction;
  category: Category;
  /** `relative` shows the time for today's entries and the day for others. `time` suits a list grouped by day. */
  timestamp?: 'relative' | 'time';
  onPress?: (transaction: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  category,
  timestamp = 'relative',
  onPress,
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatAmount, formatInstantTime, formatRelativeDay, getCategoryName } = useFormatters();
  const { note, localDate, occurredAt, excluded, source } = transaction;

  const categoryName = getCategoryName(category);
  const title = capitalizeFirstLetter(note) || categoryName;
  const isTimeShown = timestamp === 'time' || localDate === today;
  const timestampText = isTimeShown ? formatInstantTime(occurredAt) : formatRelativeDay(localDate);
  const subtitle = title === categoryName ? timestampText : `${categoryName} · ${timestampText}`;
  const markedSource = source === 'voice' || source === 'split' ? source : null;
  const amount = toSignedAmount(transaction);

  const accessibilityLabel = [
    title,
    formatAmount(amount, { sign: 'always' }),
    subtitle,
    excluded && t('common.marks.excluded'),
    markedSource && t(`common.marks.${markedSource}`),
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <CategoryTile category={category} />
      <View style={styles.labels}>
        <AmountLine title={title} amount={<AmountText amount={amount} maxFontSizeMultiplier={1.3} />} />
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
          {markedSource && <Icon name={SOURCE_ICONS[markedSource]} size={13} color="textSecondary" />}
        </View>
        {excluded && (
          <View style={styles.badgeLine}>
            <Badge size="small" icon="briefcase-outline" label={t('common.marks.excluded')} />
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible accessibilityLabel={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable accessibilityLabel={accessibilityLabel} onPress={() => onPress(transaction)} style={styles.row}>
      {content}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: LIST_ROW_INSET,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: 1 },
  badgeLine: { flexDirection: 'row', marginTop: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
});

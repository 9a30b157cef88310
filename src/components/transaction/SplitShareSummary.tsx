import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SplitExpense } from '../../../domain/group';
import type { Amount } from '../../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { HeroAmount } from '../common/HeroAmount';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface SplitShareSummaryProps {
  shareAmount: Amount;
  splitExpense: SplitExpense;
}

/** Shows the fields that a share takes from its split expense, and links to the form that edits them. */
export function SplitShareSummary({ shareAmount, splitExpense }: SplitShareSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatRelativeDay } = useFormatters();
  const { id, groupId, amount, localDate } = splitExpense;

  return (
    <>
      <View style={styles.amount}>
        <HeroAmount amount={shareAmount} color="negative" align="center" />
        <Text color="textSecondary" align="center">
          {t('transaction.split.share', { total: formatAmount(amount), date: formatRelativeDay(localDate) })}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="people" />}
          title={t('transaction.split.open')}
          subtitle={t('transaction.split.hint')}
          onPress={() => navigation.navigate('EditSplitExpense', { groupId, splitExpenseId: id })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ amount: { paddingVertical: SPACING.md } });

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Category } from '../../../domain/category';
import type { DayGroup } from '../../../domain/dayGroups';
import type { Transaction } from '../../../domain/transaction';
import { SPACING } from '../../theme/tokens';
import { TransactionRow } from '../common/TransactionRow';
import { ListGroupItem } from '../ui/ListGroupItem';
import { ADD_BUTTON_CLEARANCE } from './AddEntryButton';
import { DayHeader } from './DayHeader';

type ListItem =
  | { kind: 'day'; key: string; day: DayGroup }
  | { kind: 'entry'; key: string; transaction: Transaction; isFirst: boolean; isLast: boolean };

interface EntryListProps {
  days: DayGroup[];
  categoriesById: ReadonlyMap<string, Category>;
  header?: ReactElement;
  hasDayHeaders?: boolean;
}

function listItems(days: DayGroup[], hasDayHeaders: boolean): ListItem[] {
  return days.flatMap((day) => {
    const entries = day.transactions.map((transaction, index): ListItem => ({
      kind: 'entry',
      key: transaction.id,
      transaction,
      isFirst: index === 0,
      isLast: index === day.transactions.length - 1,
    }));
    return hasDayHeaders ? [{ kind: 'day', key: day.date, day }, ...entries] : entries;
  });
}

/** A virtualized list that draws each day's entries as one card. Pressing an entry opens its form. */
export function EntryList({ days, categoriesById, header, hasDayHeaders = true }: EntryListProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const items = useMemo(() => listItems(days, hasDayHeaders), [days, hasDayHeaders]);
  const openEntry = useCallback(
    ({ id }: Transaction) => navigation.navigate('EditTransaction', { transactionId: id }),
    [navigation]
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'day') return <DayHeader day={item.day} />;

    const { transaction, isFirst, isLast } = item;
    const category = categoriesById.get(transaction.categoryId);
    if (!category) throw new Error(`categoriesById has no categoryId=${transaction.categoryId}`);
    return (
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <TransactionRow transaction={transaction} category={category} timestamp="time" onPress={openEntry} />
      </ListGroupItem>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      // The default would keep a new first entry scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: ADD_BUTTON_CLEARANCE + insets.bottom }}
    />
  );
}

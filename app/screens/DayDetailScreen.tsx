import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekday } from '../../domain/calendar';
import { calculateCashFlow, groupByDay } from '../../domain/dayGroups';
import { EntriesBoundary } from '../../src/components/activity/EntriesBoundary';
import { EntryList } from '../../src/components/activity/EntryList';
import { ScrollContent } from '../../src/components/activity/ScrollContent';
import { FigureCards } from '../../src/components/common/FigureCards';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useDayEntries } from '../../src/hooks/activity/useEntries';
import { useFormatters } from '../../src/hooks/useFormatters';
import type { Entries } from '../../src/services/activity/entries';
import { SPACING } from '../../src/theme/tokens';
import type { RootScreenProps } from '../navigation/routes';

function DayEntryList({ transactions, categoriesById }: Entries): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { income, expense } = calculateCashFlow(transactions);
  const totals = (
    <View style={styles.totals}>
      <FigureCards
        figures={[
          {
            label: t('activity.moneyIn'),
            value: formatAmount(income, { sign: 'always', symbol: 'short' }),
            color: income > 0 ? 'positive' : 'textSecondary',
          },
          {
            label: t('activity.moneyOut'),
            value: formatAmount(-expense, { symbol: 'short' }),
            color: expense > 0 ? 'negative' : 'textSecondary',
          },
        ]}
      />
    </View>
  );
  return (
    <EntryList days={groupByDay(transactions)} categoriesById={categoriesById} header={totals} hasDayHeaders={false} />
  );
}

export function DayDetailScreen({ navigation, route }: RootScreenProps<'DayDetail'>): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate, formatWeekday } = useFormatters();
  const { date } = route.params;
  const entriesQuery = useDayEntries(date);
  const isFuture = date > today;
  const addAction = { label: t('activity.addEntry'), onPress: () => navigation.navigate('EditTransaction', { date }) };
  const hasAddButton = !isFuture && Boolean(entriesQuery.data?.transactions.length);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={formatDate(date, 'long')}
          subtitle={formatWeekday(getWeekday(date))}
          onBack={navigation.goBack}
          action={hasAddButton && <IconButton icon="add" {...addAction} />}
        />
      }
    >
      <EntriesBoundary query={entriesQuery}>
        {(entries) =>
          entries.transactions.length > 0 ? (
            <DayEntryList {...entries} />
          ) : (
            <ScrollContent>
              <EmptyState
                title={t(isFuture ? 'activity.futureDay.title' : 'activity.emptyDay.title')}
                message={t(isFuture ? 'activity.futureDay.message' : 'activity.emptyDay.message')}
                action={isFuture ? { label: t('activity.futureDay.action'), onPress: navigation.goBack } : addAction}
              />
            </ScrollContent>
          )
        }
      </EntriesBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ totals: { paddingBottom: SPACING.md } });

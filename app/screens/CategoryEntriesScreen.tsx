import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateCashFlow, groupByDay } from '../../domain/dayGroups';
import { EntriesBoundary } from '../../src/components/activity/EntriesBoundary';
import { EntryList } from '../../src/components/activity/EntryList';
import { ScrollContent } from '../../src/components/activity/ScrollContent';
import { CategoryTile } from '../../src/components/common/CategoryTile';
import { HeroAmount } from '../../src/components/common/HeroAmount';
import { Card } from '../../src/components/ui/Card';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { Text } from '../../src/components/ui/Text';
import { useCategoryEntries } from '../../src/hooks/activity/useEntries';
import { useFormatters } from '../../src/hooks/useFormatters';
import type { Entries } from '../../src/services/activity/entries';
import { SPACING } from '../../src/theme/tokens';
import type { RootScreenProps } from '../navigation/routes';

function CategoryEntryList({ transactions, categoriesById }: Entries): ReactNode {
  const { t } = useTranslation();
  const total = (
    <Card accessible style={styles.total}>
      <HeroAmount amount={calculateCashFlow(transactions).expense} align="center" />
      <Text color="textSecondary" align="center">
        {t('activity.entryCount', { count: transactions.length })}
      </Text>
    </Card>
  );
  return <EntryList days={groupByDay(transactions)} categoriesById={categoriesById} header={total} />;
}

export function CategoryEntriesScreen({ navigation, route }: RootScreenProps<'CategoryEntries'>): ReactNode {
  const { t } = useTranslation();
  const { formatMonth, getCategoryName } = useFormatters();
  const { month, categoryId } = route.params;
  const entriesQuery = useCategoryEntries(month, categoryId);
  const category = entriesQuery.data?.categoriesById.get(categoryId);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={category ? getCategoryName(category) : t('transaction.category')}
          subtitle={formatMonth(month)}
          onBack={navigation.goBack}
          action={category && <CategoryTile category={category} size={44} />}
        />
      }
    >
      <EntriesBoundary query={entriesQuery}>
        {(entries) =>
          entries.transactions.length > 0 ? (
            <CategoryEntryList {...entries} />
          ) : (
            <ScrollContent>
              <EmptyState
                title={t('activity.emptyCategory.title')}
                action={{ label: t('activity.emptyCategory.action'), onPress: navigation.goBack }}
              />
            </ScrollContent>
          )
        }
      </EntriesBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: SPACING.gutter } });

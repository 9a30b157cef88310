import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMonth } from '../../domain/calendar';
import { BudgetCard } from '../../src/components/home/BudgetCard';
import { ChatButton } from '../../src/components/home/ChatButton';
import { LatestEntries } from '../../src/components/home/LatestEntries';
import { PeriodCards, PeriodCardsSkeleton } from '../../src/components/home/PeriodCards';
import { Banner } from '../../src/components/ui/Banner';
import { Card } from '../../src/components/ui/Card';
import { ErrorState } from '../../src/components/ui/ErrorState';
import { GradientHeader, GradientOverlap } from '../../src/components/ui/GradientHeader';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { Skeleton, SkeletonList } from '../../src/components/ui/Skeleton';
import { usePendingMessageCount } from '../../src/hooks/chat/usePendingMessageCount';
import { useDayPeriod } from '../../src/hooks/home/useDayPeriod';
import { useHomeSummary } from '../../src/hooks/home/useHomeSummary';
import { useBudgetStatus } from '../../src/hooks/useBudgetStatus';
import { useFormatters } from '../../src/hooks/useFormatters';
import { SPACING } from '../../src/theme/tokens';
import type { TabScreenProps } from '../navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const dayPeriod = useDayPeriod();
  const statusQuery = useBudgetStatus();
  const summaryQuery = useHomeSummary();
  const pendingCount = usePendingMessageCount();

  function openChat(): void {
    navigation.navigate('Chat');
  }

  /** Early in a month, the latest entries belong to the previous one. */
  function openLatestMonth(): void {
    const latestDate = summaryQuery.data?.latestEntries[0]?.transaction.localDate ?? today;
    navigation.navigate('Activity', { month: getMonth(latestDate < today ? latestDate : today) });
  }

  function refetchQueries(): void {
    void statusQuery.refetch();
    void summaryQuery.refetch();
  }

  const header = (
    <GradientHeader
      overline={formatDate(today, 'full')}
      title={t(`home.greetings.${dayPeriod}`)}
      action={
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          variant="translucent"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );

  if (statusQuery.isError || summaryQuery.isError) {
    return (
      <Screen header={header}>
        <GradientOverlap>
          <Card variant="raised" style={styles.errorCard}>
            <ErrorState onRetry={refetchQueries} />
          </Card>
        </GradientOverlap>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<ChatButton onPress={openChat} />}>
      <GradientOverlap>
        <BudgetCard
          status={statusQuery.data}
          onEditBudget={() => navigation.navigate('BudgetSettings')}
          onAddIncome={() => navigation.navigate('EditTransaction', { type: 'income' })}
        />
      </GradientOverlap>
      {pendingCount > 0 && (
        <Banner
          icon="time-outline"
          message={t('home.pending', { count: pendingCount })}
          action={{ label: t('home.viewPending'), onPress: openChat }}
        />
      )}
      {summaryQuery.isPending ? (
        <>
          <PeriodCardsSkeleton />
          <Skeleton width="25%" height={25} />
          <SkeletonList />
        </>
      ) : (
        <>
          <PeriodCards cashFlows={summaryQuery.data.cashFlows} />
          <LatestEntries
            entries={summaryQuery.data.latestEntries}
            onOpenEntry={({ id }) => navigation.navigate('EditTransaction', { transactionId: id })}
            onSeeAll={openLatestMonth}
            onRestore={() => navigation.navigate('Backup')}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ errorCard: { paddingHorizontal: 0, paddingVertical: SPACING.lg } });

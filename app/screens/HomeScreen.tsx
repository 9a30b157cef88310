import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { BudgetCard } from '../../src/components/home/BudgetCard';
import { CHAT_BUTTON_CLEARANCE, ChatButton } from '../../src/components/home/ChatButton';
import { LatestEntries } from '../../src/components/home/LatestEntries';
import { PeriodCards } from '../../src/components/home/PeriodCards';
import { Banner } from '../../src/components/ui/Banner';
import { GradientHeader, GradientOverlap } from '../../src/components/ui/GradientHeader';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { usePendingMessageCount } from '../../src/hooks/chat/usePendingMessageCount';
import { useDayPeriod } from '../../src/hooks/home/useDayPeriod';
import { useHomeSummary } from '../../src/hooks/home/useHomeSummary';
import { useFormatters } from '../../src/hooks/useFormatters';
import type { TabScreenProps } from '../navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const dayPeriod = useDayPeriod();
  const summaryQuery = useHomeSummary();
  const pendingCount = usePendingMessageCount();

  function openChat(): void {
    navigation.navigate('Chat');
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

  return (
    <View style={styles.screen}>
      <Screen header={header} contentStyle={styles.content}>
        <GradientOverlap>
          <BudgetCard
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
        <QueryBoundary query={summaryQuery} isCompact>
          {({ cashFlows, latestEntries }) => (
            <>
              <PeriodCards cashFlows={cashFlows} />
              <LatestEntries
                entries={latestEntries}
                onOpenEntry={({ id }) => navigation.navigate('EditTransaction', { transactionId: id })}
                onSeeAll={() => navigation.navigate('Activity')}
              />
            </>
          )}
        </QueryBoundary>
      </Screen>
      <ChatButton onPress={openChat} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingBottom: CHAT_BUTTON_CLEARANCE },
});

import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntriesBoundary } from '../../src/components/activity/EntriesBoundary';
import { MonthActivity } from '../../src/components/activity/MonthActivity';
import { MonthPicker } from '../../src/components/common/MonthPicker';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { SearchField } from '../../src/components/ui/SearchField';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { useWindowSizeClass } from '../../src/components/ui/useWindowSizeClass';
import { useMonthEntries } from '../../src/hooks/activity/useEntries';
import { useAddEntryInMonth } from '../../src/hooks/transaction/useAddEntryInMonth';
import { useFormatters } from '../../src/hooks/useFormatters';
import { useSelectedMonth } from '../../src/hooks/useSelectedMonth';
import { SPACING } from '../../src/theme/tokens';
import type { TabScreenProps } from '../navigation/routes';

export function ActivityScreen({ route }: TabScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { isNarrow } = useWindowSizeClass();
  const { month, selectMonth } = useSelectedMonth();
  const entriesQuery = useMonthEntries(month);
  const addEntry = useAddEntryInMonth(month);
  const [view, setView] = useState<'list' | 'calendar'>('list');
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();

  if (route.params !== undefined && route.params !== appliedParams) {
    setAppliedParams(route.params);
    selectMonth(route.params.month);
    setSearchText('');
  }

  function selectView(selectedView: typeof view): void {
    setView(selectedView);
    if (selectedView === 'calendar') setSearchText('');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('common.tabs.Activity')} action={<MonthPicker month={month} onChange={selectMonth} />} />
      }
    >
      <View style={styles.toolbar}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={
            isNarrow ? t('activity.shortSearch') : t('activity.search', { month: formatMonth(month, 'name') })
          }
          style={styles.search}
        />
        <SegmentedControl
          options={[
            { value: 'list', label: t('activity.views.list'), icon: 'list' },
            { value: 'calendar', label: t('activity.views.calendar'), icon: 'calendar' },
          ]}
          value={view}
          onChange={selectView}
        />
      </View>
      <EntriesBoundary query={entriesQuery}>
        {(entries) => (
          <MonthActivity
            entries={entries}
            query={deferredSearchText}
            isCalendarSelected={view === 'calendar'}
            onClearQuery={() => setSearchText('')}
            onAddEntry={addEntry}
          />
        )}
      </EntriesBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  search: { flex: 1 },
});

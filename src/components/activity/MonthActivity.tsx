import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByDay } from '../../../domain/dayGroups';
import { useEntrySearch } from '../../hooks/activity/useEntrySearch';
import { useFormatters } from '../../hooks/useFormatters';
import type { MonthEntries } from '../../services/activity/entries';
import { EmptyState } from '../ui/EmptyState';
import { AddEntryButton } from './AddEntryButton';
import { CalendarGrid } from './CalendarGrid';
import { EntryList } from './EntryList';
import { EntryTotals } from './EntryTotals';
import { ScrollContent } from './ScrollContent';

interface MonthActivityProps {
  entries: MonthEntries;
  query: string;
  isCalendarSelected: boolean;
  onClearQuery: () => void;
  onAddEntry: () => void;
}

/**
 * A search replaces the calendar, which would push the matches behind the keyboard.
 * The floating button would cover calendar days, so there an entry is added from its day.
 */
export function MonthActivity(props: MonthActivityProps): ReactNode {
  const { entries, query, isCalendarSelected, onClearQuery, onAddEntry } = props;
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const matches = useEntrySearch(entries, query);
  const days = useMemo(() => groupByDay(matches), [matches]);
  const isSearching = query.trim() !== '';
  const calendar = isCalendarSelected ? <CalendarGrid month={entries.month} days={days} /> : undefined;
  // A count of 0 stays visible above the keyboard on a small phone, and screen readers announce it.
  const header = isSearching ? <EntryTotals transactions={matches} /> : calendar;
  const month = formatMonth(entries.month, 'name');

  if (matches.length === 0) {
    return (
      <ScrollContent>
        {header}
        {isSearching ? (
          <EmptyState
            title={t('activity.noMatches.title', { month })}
            message={t('activity.noMatches.message')}
            action={{ label: t('common.clearSearch'), onPress: onClearQuery }}
            isCompact
          />
        ) : (
          <EmptyState
            title={t('activity.emptyMonth.title', { month })}
            message={isCalendarSelected ? undefined : t('activity.emptyMonth.message')}
            action={{ label: t('activity.addEntry'), onPress: onAddEntry }}
            isCompact={isCalendarSelected}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <>
      <EntryList
        // A new key scrolls to the top.
        key={[entries.month, isCalendarSelected, isSearching].join()}
        days={days}
        categoriesById={entries.categoriesById}
        header={header}
      />
      {!isSearching && !isCalendarSelected && <AddEntryButton onPress={onAddEntry} />}
    </>
  );
}

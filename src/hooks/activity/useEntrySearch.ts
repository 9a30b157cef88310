import { useMemo } from 'react';

import { searchEntries } from '../../../domain/search';
import type { Transaction } from '../../../domain/transaction';
import { listCategoryNames } from '../../locales/categoryName';
import type { Entries } from '../../services/activity/entries';
import { useSettings } from '../useSettings';

export function useEntrySearch({ transactions, categoriesById }: Entries, query: string): Transaction[] {
  const currency = useSettings((settings) => settings.currency);
  return useMemo(() => {
    const categoryNamesById = new Map([...categoriesById].map(([id, category]) => [id, listCategoryNames(category)]));
    return searchEntries(transactions, query, { currency, categoryNamesById });
  }, [transactions, categoriesById, query, currency]);
}

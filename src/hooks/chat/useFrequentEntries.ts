import { listSuggestionCandidates } from '../../../db/queries/transactions';
import { listFrequentEntries, type FrequentEntry } from '../../../domain/frequentEntries';
import { useDatabaseQuery } from '../useDatabaseQuery';

const SAMPLE_SIZE = 150;

export function useFrequentEntries(): FrequentEntry[] {
  const query = useDatabaseQuery(['frequentEntries'], async (executor) =>
    listFrequentEntries(await listSuggestionCandidates(executor, SAMPLE_SIZE))
  );
  return query.data ?? [];
}

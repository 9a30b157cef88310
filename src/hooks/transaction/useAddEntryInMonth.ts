import { useNavigation } from '@react-navigation/native';

import { getMonthRange, type Month } from '../../../domain/calendar';
import { useToday } from '../useToday';

/** Returns the function that opens a new entry, dated today or, for a past month, on that month's last day. */
export function useAddEntryInMonth(month: Month): () => void {
  const navigation = useNavigation();
  const today = useToday();
  const { endDate } = getMonthRange(month);
  return () => navigation.navigate('EditTransaction', { date: endDate < today ? endDate : today });
}

import { useState } from 'react';

import { getMonth, type Month } from '../../domain/calendar';
import { useToday } from './useToday';

/** While the current month is selected, the selection advances with the calendar. */
export function useSelectedMonth(): { month: Month; selectMonth: (month: Month) => void } {
  const currentMonth = getMonth(useToday());
  const [otherMonth, setOtherMonth] = useState<Month | null>(null);
  return {
    month: otherMonth ?? currentMonth,
    selectMonth: (selectedMonth) => setOtherMonth(selectedMonth === currentMonth ? null : selectedMonth),
  };
}

import { useSyncExternalStore } from 'react';

import { useDependencies } from '../useDependencies';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getDayPeriod(hour: number): DayPeriod {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** Reads the clock on each render and when the app returns to the foreground. */
export function useDayPeriod(): DayPeriod {
  const { clock, isForeground } = useDependencies();
  return useSyncExternalStore(isForeground.subscribe, () => getDayPeriod(clock.getNow().getHours()));
}

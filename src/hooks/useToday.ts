import { createContext, useContext } from 'react';

import type { LocalDate } from '../../domain/calendar';

export const TodayContext = createContext<LocalDate | null>(null);

/** Returns the device's current date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  const today = useContext(TodayContext);
  if (today === null) throw new Error('useToday requires a TodayContext provider');
  return today;
}

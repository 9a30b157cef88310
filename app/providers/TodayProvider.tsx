import { useCallback, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { toLocalDate } from '../../domain/calendar';
import { useDependencies } from '../../src/hooks/useDependencies';
import { TodayContext } from '../../src/hooks/useToday';

/** Polling also follows a clock or time zone change, which a timer set for midnight would miss. */
const DATE_POLL_INTERVAL_MS = 1000;

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, isForeground } = useDependencies();

  const subscribe = useCallback(
    (checkDate: () => void) => {
      const interval = setInterval(checkDate, DATE_POLL_INTERVAL_MS);
      const unsubscribe = isForeground.subscribe(checkDate);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [isForeground]
  );
  const today = useSyncExternalStore(subscribe, () => toLocalDate(clock.getNow()));

  return <TodayContext value={today}>{children}</TodayContext>;
}

import { useMemo } from 'react';

import { createFormatters, type Formatters } from '../locales/formatters';
import { useDependencies } from './useDependencies';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

export function useFormatters(): Formatters {
  const { device } = useDependencies();
  const language = useSettings((settings) => settings.language);
  const currency = useSettings((settings) => settings.currency);
  const today = useToday();

  return useMemo(
    () => createFormatters({ language, currency, today, uses24HourClock: device.getLocale().uses24HourClock }),
    [device, language, currency, today]
  );
}

import { useMemo } from 'react';
import type { Language } from '../../domain/text';
import { createFormatters, type Formatters } from '../locales/formatters';
import { useDependencies } from './useDependencies';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** `textLanguage` overrides the interface language, for text that follows a message's language. */
export function useFormatters(textLanguage?: Language): Formatters {
  const { device } = useDependencies();
  const language = useSettings((settings) => textLanguage ?? settings.language);
  const currency = useSettings((settings) => settings.currency);
  const today = useToday();

  return useMemo(
    () => createFormatters({ language, currency, today, uses24HourClock: device.getLocale().uses24HourClock }),
    [device, language, currency, today]
  );
}

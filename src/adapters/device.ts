import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { isCurrencyCode } from '../../domain/currency';
import type { Clock, Device, DeviceLocale } from '../ports/device';

const DEFAULT_CURRENCY = 'USD';
const MONDAY = 1;

const HAPTIC_PLAYERS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

function getDeviceLocale(): DeviceLocale {
  const [{ languageCode, currencyCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    language: languageCode === 'ar' ? 'ar' : 'en',
    currency: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
    // expo-localization numbers weekdays from 1 for Sunday.
    firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
    uses24HourClock: uses24hourClock ?? false,
  };
}

export function createDevice(): Device {
  // Reading the locale is a synchronous native call and formatters need it for every row, so it is read once.
  const locale = getDeviceLocale();
  return {
    getLocale: () => locale,
    openSettings,
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    playHaptic: (pattern) => void HAPTIC_PLAYERS[pattern]().catch(() => undefined),
  };
}

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}

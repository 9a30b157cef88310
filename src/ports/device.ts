import type { ThemePreference } from '../../domain/settings';
import type { Language } from '../../domain/text';

export interface Clock {
  getNow(): Date;
  /** Returns an IANA time zone. */
  getTimeZone(): string;
}

/** A boolean that changes over time. `subscribe` reports changes only, and returns the function that unsubscribes. */
export interface ObservableFlag {
  getValue(): boolean;
  subscribe(listener: (value: boolean) => void): () => void;
}

export interface DeviceLocale {
  language: Language;
  currency: string;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface Device {
  getLocale(): DeviceLocale;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Sets the theme of the views that the system draws for the app, such as dialogs and the share sheet. */
  setNativeTheme(theme: ThemePreference): void;
  /** Never throws: a device without haptics does nothing. */
  playHaptic(pattern: 'tap' | 'success' | 'warning'): void;
}

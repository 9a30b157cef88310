import { createContext, useContext } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  isRtl: boolean;
  colors: Colors;
  gradient: readonly [string, string, string];
  /** Values for the `boxShadow` style. */
  shadows: { raised: string; thumb: string; floating: string };
}

const LIGHT_THEME: Theme = {
  isDark: false,
  isRtl: false,
  colors: LIGHT_COLORS,
  gradient: ['#4560E6', '#7C4DEB', '#B545D6'],
  shadows: {
    raised: '0 8px 24px rgba(20, 22, 43, 0.10)',
    thumb: '0 1px 3px rgba(20, 22, 43, 0.18)',
    floating: '0 8px 20px rgba(69, 96, 230, 0.32)',
  },
};

const DARK_THEME: Theme = {
  isDark: true,
  isRtl: false,
  colors: DARK_COLORS,
  gradient: ['#2F3F9E', '#52349E', '#732F8C'],
  shadows: {
    raised: '0 8px 24px rgba(0, 0, 0, 0.35)',
    thumb: '0 1px 3px rgba(0, 0, 0, 0.4)',
    floating: '0 8px 20px rgba(0, 0, 0, 0.45)',
  },
};

const THEMES = {
  light: { ltr: LIGHT_THEME, rtl: { ...LIGHT_THEME, isRtl: true } },
  dark: { ltr: DARK_THEME, rtl: { ...DARK_THEME, isRtl: true } },
};

/** Equal arguments return the same object, so a theme is usable as a cache key. */
export function getTheme(isDark: boolean, isRtl: boolean): Theme {
  return THEMES[isDark ? 'dark' : 'light'][isRtl ? 'rtl' : 'ltr'];
}

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

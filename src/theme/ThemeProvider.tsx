import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '../../domain/settings';
import { getTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  isRtl: boolean;
  children: ReactNode;
}

export function ThemeProvider({ preference, isRtl, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  return (
    <ThemeContext value={getTheme(isDark, isRtl)}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Settings } from '../../domain/settings';
import { ToastHost } from '../../src/components/ui/toast';
import { useDependencies } from '../../src/hooks/useDependencies';
import { i18n } from '../../src/locales/i18n';
import { DirectionRoot } from '../../src/theme/DirectionRoot';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

export type Appearance = Pick<Settings, 'language' | 'theme'>;

export function AppearanceProvider({ appearance, children }: PropsWithChildren<{ appearance: Appearance }>): ReactNode {
  const { language, theme } = appearance;
  const { device } = useDependencies();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => device.setNativeTheme(theme), [device, theme]);

  return (
    <ThemeProvider preference={theme} isRtl={language === 'ar'}>
      <DirectionRoot style={styles.root}>
        {children}
        <ToastHost />
      </DirectionRoot>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext } from '../src/hooks/useDependencies';
import type { AppDependencies } from '../src/ports/dependencies';
import { AuthGate } from './AuthGate';
import { AppearanceProvider, type Appearance } from './providers/AppearanceProvider';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  // The device's appearance applies until a user's settings replace it, and that user's stays after sign-out.
  const [appearance, setAppearance] = useState<Appearance>({
    language: dependencies.device.getLocale().language,
    theme: 'system',
  });

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider appearance={appearance}>
              <AuthGate appearance={appearance} onChangeAppearance={setAppearance} />
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

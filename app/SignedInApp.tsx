import { useLayoutEffect, type ReactNode } from 'react';

import type { Language } from '../domain/text';
import { useOpenSession } from '../src/hooks/useOpenSession';
import { SessionContext } from '../src/hooks/useSession';
import type { AuthUser } from '../src/ports/auth';
import { RootNavigator } from './navigation/RootNavigator';
import type { Appearance } from './providers/AppearanceProvider';
import { MessageQueueProvider } from './providers/MessageQueueProvider';
import { QueryProvider } from './providers/QueryProvider';
import { TodayProvider } from './providers/TodayProvider';
import { LaunchScreen } from './screens/LaunchScreen';

interface SignedInAppProps {
  user: AuthUser;
  defaultLanguage: Language;
  onChangeAppearance: (appearance: Appearance) => void;
}

export function SignedInApp({ user, defaultLanguage, onChangeAppearance }: SignedInAppProps): ReactNode {
  const session = useOpenSession(user, defaultLanguage);

  useLayoutEffect(() => {
    if (session === null) return undefined;
    onChangeAppearance(session.settingsStore.getState());
    return session.settingsStore.subscribe(onChangeAppearance);
  }, [session, onChangeAppearance]);

  if (session === null) return <LaunchScreen />;

  return (
    <SessionContext value={session}>
      <QueryProvider>
        <TodayProvider>
          <MessageQueueProvider>
            <RootNavigator />
          </MessageQueueProvider>
        </TodayProvider>
      </QueryProvider>
    </SessionContext>
  );
}

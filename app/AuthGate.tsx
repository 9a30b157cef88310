import type { ReactNode } from 'react';

import { useCurrentUser } from '../src/hooks/useCurrentUser';
import { useDependencies } from '../src/hooks/useDependencies';
import { useAppFonts } from '../src/theme/useAppFonts';
import type { Appearance } from './providers/AppearanceProvider';
import { RecoveryBoundary } from './providers/RecoveryBoundary';
import { AuthScreen } from './screens/AuthScreen';
import { LaunchScreen } from './screens/LaunchScreen';
import { SignedInApp } from './SignedInApp';

interface AuthGateProps {
  appearance: Appearance;
  onChangeAppearance: (appearance: Appearance) => void;
}

export function AuthGate({ appearance, onChangeAppearance }: AuthGateProps): ReactNode {
  const { auth } = useDependencies();
  const areFontsReady = useAppFonts();
  const user = useCurrentUser();

  if (!areFontsReady || user === undefined) return <LaunchScreen />;

  if (user === null) {
    return (
      <RecoveryBoundary>
        <AuthScreen
          language={appearance.language}
          onChangeLanguage={(language) => onChangeAppearance({ ...appearance, language })}
        />
      </RecoveryBoundary>
    );
  }

  // The key discards one user's screens and query cache before another user's mount.
  return (
    <RecoveryBoundary key={user.uid} onSignOut={() => void auth.signOut()}>
      <SignedInApp user={user} defaultLanguage={appearance.language} onChangeAppearance={onChangeAppearance} />
    </RecoveryBoundary>
  );
}

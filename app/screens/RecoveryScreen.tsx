import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';

interface RecoveryScreenProps {
  onRetry: () => void;
  onSignOut?: () => void;
}

export function RecoveryScreen({ onRetry, onSignOut }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          {onSignOut && <Button label={t('auth.recovery.signOut')} variant="text" onPress={onSignOut} />}
        </>
      }
    >
      <EmptyState mood="concerned" title={t('auth.recovery.title')} message={t('auth.recovery.message')} />
    </Screen>
  );
}

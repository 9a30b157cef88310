import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthOutcome } from '../../hooks/auth/useAuthForm';
import { isolateLtr } from '../../locales/bidi';
import { Banner } from '../ui/Banner';

export function AuthOutcomeBanner({ outcome }: { outcome: AuthOutcome }): ReactNode {
  const { t } = useTranslation();
  if (outcome.kind === 'resetSent') {
    return (
      <Banner
        tone="positive"
        icon="mail-outline"
        message={t('auth.reset.sent', { email: isolateLtr(outcome.email) })}
      />
    );
  }

  const { code } = outcome;
  const message = code === 'unknown' || code === 'signedOut' ? t('common.errors.generic') : t(`auth.errors.${code}`);
  const icon = code === 'noNetwork' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Banner tone="negative" icon={icon} message={message} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessageQueue } from '../../hooks/chat/useMessageQueue';
import { useMessageQueueState } from '../../hooks/chat/useMessageQueueState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';

/** Says why messages are pending. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const messageQueue = useMessageQueue();
  const isOnline = useIsOnline();
  const failure = useMessageQueueState((state) => state.failure);

  if (!isOnline) return <Banner isFullWidth icon="cloud-offline-outline" message={t('chat.banner.offline')} />;
  if (failure === null) return null;
  return (
    <Banner
      isFullWidth
      icon="alert-circle-outline"
      tone={failure === 'storage' ? 'negative' : 'warning'}
      message={t(`chat.banner.${failure}`)}
      action={{ label: t('chat.message.retry'), onPress: () => void messageQueue.flush() }}
    />
  );
}

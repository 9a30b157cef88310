import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry, isCompact }: { onRetry: () => void; isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      mood="concerned"
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

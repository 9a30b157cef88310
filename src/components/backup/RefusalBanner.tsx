import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError } from '../../../domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '../../../domain/backup/format';
import { isolateLtr } from '../../locales/bidi';
import { Banner } from '../ui/Banner';

/** Names the reason why a file was not restored. */
export function RefusalBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const cause =
    error instanceof BackupError
      ? t(`data.errors.${error.code}`, { limit: MAX_BACKUP_MEGABYTES, path: isolateLtr(error.path) })
      : t('data.errors.failed');
  return <Banner tone="negative" icon="alert-circle-outline" message={t('data.refusal', { cause })} />;
}

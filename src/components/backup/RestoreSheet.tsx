import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '../../../domain/backup/format';
import { summarizeBackup } from '../../../domain/backup/summary';
import { toLocalDate } from '../../../domain/calendar';
import { useRestoreBackup } from '../../hooks/backup/useRestoreBackup';
import { useRowCounts } from '../../hooks/backup/useRowCounts';
import { useFormatters } from '../../hooks/useFormatters';
import { getTranslator } from '../../locales/i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/toast';
import { RefusalBanner } from './RefusalBanner';
import { RowCountTiles } from './RowCountTiles';

/** Shows what `backup` holds, and restores it once the user confirms. It is open from the moment it mounts. */
export function RestoreSheet({ backup, onHidden }: { backup: Backup; onHidden: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay, formatInstantTime } = useFormatters();
  const { dateRange, ...counts } = useMemo(() => summarizeBackup(backup), [backup]);
  const currentEntryCount = useRowCounts().data?.transactionCount ?? 0;
  const restore = useRestoreBackup();
  const [isVisible, setIsVisible] = useState(true);

  function closeSheet(): void {
    if (!restore.isPending) setIsVisible(false);
  }

  function finishRestore(): void {
    setIsVisible(false);
    showToast({ type: 'success', message: getTranslator(backup.settings.language)('data.restored') });
  }

  const warning =
    currentEntryCount === 0
      ? t('data.preview.replacesNoEntries')
      : t('data.preview.replaces', { count: currentEntryCount });
  const footer = (
    <>
      {restore.isError ? <RefusalBanner error={restore.error} /> : <Banner icon="warning-outline" message={warning} />}
      <Button
        variant="destructive"
        label={t('data.preview.confirm')}
        isLoading={restore.isPending}
        disabled={!isVisible}
        onPress={() => restore.mutate(backup, { onSuccess: finishRestore })}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('data.preview.title')}
      onClose={closeSheet}
      onHidden={onHidden}
      footer={footer}
    >
      <Card>
        <RowCountTiles counts={counts} />
      </Card>
      <ListGroup>
        <ListRow
          title={t('data.preview.createdAt')}
          value={t('data.preview.dateAndTime', {
            date: formatRelativeDay(toLocalDate(new Date(backup.createdAt))),
            time: formatInstantTime(backup.createdAt),
          })}
        />
        {dateRange && <ListRow title={t('data.preview.firstEntry')} value={formatDate(dateRange.startDate)} />}
        {dateRange && <ListRow title={t('data.preview.lastEntry')} value={formatDate(dateRange.endDate)} />}
        <ListRow title={t('common.currency')} value={backup.settings.currency} />
      </ListGroup>
    </Sheet>
  );
}

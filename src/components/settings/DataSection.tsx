import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareFile } from '../../hooks/backup/useShareFile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/toast';
import { BusyRow } from './BusyRow';

export function DataSection({ onOpenBackup }: { onOpenBackup: () => void }): ReactNode {
  const { t } = useTranslation();
  const shareCsv = useShareFile('csv');

  function exportCsv(): void {
    shareCsv.mutate(undefined, { onError: () => showToast({ type: 'error', message: t('data.shareFailed') }) });
  }

  return (
    <ListGroup title={t('settings.sections.data')} footnote={t('settings.dataFootnote')}>
      <ListRow icon="archive-outline" title={t('data.title')} onPress={onOpenBackup} />
      <BusyRow
        icon="download-outline"
        title={t('settings.exportCsv')}
        isBusy={shareCsv.isPending}
        onPress={exportCsv}
      />
    </ListGroup>
  );
}

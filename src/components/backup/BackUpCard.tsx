import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackupError } from '../../../domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '../../../domain/backup/format';
import { useRowCounts } from '../../hooks/backup/useRowCounts';
import { useShareFile } from '../../hooks/backup/useShareFile';
import { SPACING } from '../../theme/tokens';
import { QueryBoundary } from '../common/QueryBoundary';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { RowCountTiles } from './RowCountTiles';

export function BackUpCard(): ReactNode {
  const { t } = useTranslation();
  const rowCounts = useRowCounts();
  const shareBackup = useShareFile('backup');
  const errorMessage =
    shareBackup.error instanceof BackupError
      ? t('data.backUpTooLarge', { limit: MAX_BACKUP_MEGABYTES })
      : t('data.shareFailed');

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        {t('data.onThisPhone')}
      </Text>
      <QueryBoundary query={rowCounts} fallback={<Skeleton height={46} />} isCompact>
        {(counts) => <RowCountTiles counts={counts} />}
      </QueryBoundary>
      <Button
        icon="share-outline"
        label={t('data.backUp')}
        isLoading={shareBackup.isPending}
        onPress={() => shareBackup.mutate()}
      />
      {shareBackup.isError && <Banner tone="negative" icon="alert-circle-outline" message={errorMessage} />}
      <Text variant="caption" color="textSecondary">
        {t('data.backUpHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });

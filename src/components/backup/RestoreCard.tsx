import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePickBackup } from '../../hooks/backup/usePickBackup';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RefusalBanner } from './RefusalBanner';
import { RestoreSheet } from './RestoreSheet';

export function RestoreCard(): ReactNode {
  const { t } = useTranslation();
  const pickBackup = usePickBackup();

  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="section">
          {t('data.newPhone')}
        </Text>
        {pickBackup.isError ? (
          <RefusalBanner error={pickBackup.error} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('data.restoreHint')}
          </Text>
        )}
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={t('data.restore')}
          isLoading={pickBackup.isPending}
          onPress={() => pickBackup.mutate()}
        />
      </Card>
      {pickBackup.data && <RestoreSheet backup={pickBackup.data} onHidden={pickBackup.reset} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });

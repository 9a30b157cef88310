import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

export function GroupsEmptyState({ onCreateGroup }: { onCreateGroup: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={t('groups.empty.title')}
      message={t('groups.empty.message')}
      action={{ label: t('groups.form.newGroup'), onPress: onCreateGroup }}
    >
      <Card style={styles.example}>
        <Text variant="caption" align="center">
          {t('groups.empty.example')}
        </Text>
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ example: { paddingVertical: SPACING.sm } });

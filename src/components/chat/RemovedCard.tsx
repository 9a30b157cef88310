import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface RemovedCardProps {
  message: string;
  restoreAction?: { label: string; onPress: () => void };
}

/** Replaces a card whose subject was undone or deleted. */
export function RemovedCard({ message, restoreAction }: RemovedCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon name={restoreAction ? 'arrow-undo-outline' : 'trash-outline'} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {restoreAction && <Button size="small" variant="text" {...restoreAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
    paddingHorizontal: LIST_ROW_INSET,
  },
  message: { flex: 1 },
});

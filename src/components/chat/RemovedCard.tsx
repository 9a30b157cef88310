import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeFirstLetter } from '../../locales/capitalize';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface RemovedCardProps {
  message: string;
  /** The subject's note. It tells apart the cards of one reply. */
  note?: string;
  restoreAction?: { label: string; onPress: () => void };
}

/** Replaces a card whose subject was undone or deleted. */
export function RemovedCard({ message, note = '', restoreAction }: RemovedCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon name={restoreAction ? 'arrow-undo-outline' : 'trash-outline'} size={16} color="textSecondary" />
      <View style={styles.message}>
        {note !== '' && (
          <Text variant="caption" color="textSecondary" weight="semibold" numberOfLines={1}>
            {capitalizeFirstLetter(note)}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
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
  message: { flex: 1, gap: 2, paddingVertical: SPACING.sm },
});

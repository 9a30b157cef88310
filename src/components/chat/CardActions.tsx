import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';

interface CardActionsProps {
  /** Names the card's entry for screen readers. */
  item: string;
  onEdit: () => void;
  onUndo: () => void;
}

/** The Edit and Undo buttons at the bottom of a card. */
export function CardActions({ item, onEdit, onUndo }: CardActionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.actions}>
      <Button
        size="small"
        variant="text"
        icon="create-outline"
        label={t('common.edit')}
        accessibilityLabel={t('chat.card.edit', { item })}
        onPress={onEdit}
        style={styles.action}
      />
      <Button
        size="small"
        variant="textNeutral"
        icon="arrow-undo-outline"
        label={t('common.undo')}
        accessibilityLabel={t('chat.card.undo', { item })}
        onPress={onUndo}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' }, action: { flex: 1 } });

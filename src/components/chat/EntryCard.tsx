import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttachmentLocation, EntryAttachment } from '../../../domain/chat';
import type { Transaction } from '../../../domain/transaction';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useFormatters } from '../../hooks/useFormatters';
import type { CardEntry } from '../../services/chat/chatPage';
import { restoreEntry, undoEntry } from '../../services/chat/undoEntry';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { TransactionRow } from '../common/TransactionRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface EntryCardProps {
  location: AttachmentLocation;
  attachment: EntryAttachment;
  /** Undefined when the entry no longer exists. */
  entry: CardEntry | undefined;
}

function LoggedEntryCard({ location, entry }: { location: AttachmentLocation; entry: CardEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCategoryName } = useFormatters();
  const undo = useDatabaseMutation(undoEntry);
  const transactionId = entry.transaction.id;
  const item = entry.transaction.note || getCategoryName(entry.category);

  return (
    <Card testID="entry-card" style={styles.card}>
      <TransactionRow {...entry} />
      <Divider />
      <View style={styles.actions}>
        <Button
          size="small"
          variant="text"
          icon="create-outline"
          label={t('common.edit')}
          accessibilityLabel={t('chat.card.edit', { item })}
          onPress={() => navigation.navigate('EditTransaction', { transactionId })}
          style={styles.fill}
        />
        <Button
          size="small"
          variant="textNeutral"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          accessibilityLabel={t('chat.card.undo', { item })}
          onPress={() => undo.mutate({ ...location, transactionId })}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

function RemovedEntryCard(props: { location: AttachmentLocation; undoneTransaction?: Transaction }): ReactNode {
  const { location, undoneTransaction } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const restore = useDatabaseMutation(restoreEntry);

  return (
    <Card style={styles.removedCard}>
      <Icon name={undoneTransaction ? 'arrow-undo-outline' : 'trash-outline'} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {undoneTransaction
          ? t('chat.card.undone', { amount: formatAmount(undoneTransaction.amount) })
          : t('chat.card.deleted')}
      </Text>
      {undoneTransaction && (
        <Button
          size="small"
          variant="text"
          label={t('chat.card.restore')}
          onPress={() => restore.mutate({ ...location, undoneTransaction })}
        />
      )}
    </Card>
  );
}

/** Shows the entry as it is now, so the card follows later edits and deletes. */
export function EntryCard({ location, attachment, entry }: EntryCardProps): ReactNode {
  if (entry !== undefined) return <LoggedEntryCard location={location} entry={entry} />;
  return <RemovedEntryCard location={location} undoneTransaction={attachment.undoneTransaction} />;
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  actions: { flexDirection: 'row' },
  fill: { flex: 1 },
  removedCard: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
    paddingHorizontal: LIST_ROW_INSET,
  },
});

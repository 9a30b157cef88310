import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttachmentLocation, EntryAttachment } from '../../../domain/chat';
import type { Transaction } from '../../../domain/transaction';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useFormatters } from '../../hooks/useFormatters';
import type { CardEntry } from '../../services/chat/chatPage';
import { restoreEntry, undoEntry } from '../../services/chat/undoEntry';
import { TransactionRow } from '../common/TransactionRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { CardActions } from './CardActions';
import { RemovedCard } from './RemovedCard';

interface EntryCardProps {
  location: AttachmentLocation;
  attachment: EntryAttachment;
  /** Undefined when the entry no longer exists. */
  entry: CardEntry | undefined;
}

function LoggedEntryCard({ location, entry }: { location: AttachmentLocation; entry: CardEntry }): ReactNode {
  const navigation = useNavigation();
  const { getCategoryName } = useFormatters();
  const undo = useDatabaseMutation(undoEntry);
  const transactionId = entry.transaction.id;
  const item = entry.transaction.note || getCategoryName(entry.category);

  return (
    <Card testID="entry-card" style={styles.card}>
      <TransactionRow {...entry} />
      <Divider />
      <CardActions
        item={item}
        onEdit={() => navigation.navigate('EditTransaction', { transactionId })}
        onUndo={() => undo.mutate({ ...location, transactionId })}
      />
    </Card>
  );
}

function RemovedEntryCard(props: { location: AttachmentLocation; undoneTransaction?: Transaction }): ReactNode {
  const { location, undoneTransaction } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const restore = useDatabaseMutation(restoreEntry);
  if (undoneTransaction === undefined) return <RemovedCard message={t('chat.card.deleted')} />;

  return (
    <RemovedCard
      message={t('chat.card.undone', { amount: formatAmount(undoneTransaction.amount) })}
      note={undoneTransaction.note}
      restoreAction={{
        label: t('chat.card.restore'),
        onPress: () => restore.mutate({ ...location, undoneTransaction }),
      }}
    />
  );
}

/** Shows the entry as it is now, so the card follows later edits and deletes. */
export function EntryCard({ location, attachment, entry }: EntryCardProps): ReactNode {
  if (entry !== undefined) return <LoggedEntryCard location={location} entry={entry} />;
  return <RemovedEntryCard location={location} undoneTransaction={attachment.undoneTransaction} />;
}

const styles = StyleSheet.create({ card: { padding: 0 } });

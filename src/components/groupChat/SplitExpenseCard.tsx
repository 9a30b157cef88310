import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentLocation } from '../../../domain/chat';
import type { SplitAttachment } from '../../../domain/groupChat';
import { useSplitExpenseDetail } from '../../hooks/groups/useSplitExpenseDetail';
import { useCategories } from '../../hooks/useCategories';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useFormatters } from '../../hooks/useFormatters';
import { restoreSplit, undoSplit } from '../../services/groupChat/undoSplit';
import type { SplitExpenseDetail } from '../../services/groups/groupViews';
import { CardActions } from '../chat/CardActions';
import { RemovedCard } from '../chat/RemovedCard';
import { SplitExpenseRow } from '../groups/SplitExpenseRow';
import { ListGroup } from '../ui/ListGroup';
import { CardQueryBoundary } from './CardQueryBoundary';
import { GroupLinkRow } from './GroupLinkRow';
import { ShareList } from './ShareList';

interface SplitExpenseCardProps {
  location: AttachmentLocation;
  attachment: SplitAttachment;
}

function LoggedSplitCard({ expense, group, location }: SplitExpenseDetail & SplitExpenseCardProps): ReactNode {
  const navigation = useNavigation();
  const { data: categories } = useCategories();
  const undo = useDatabaseMutation(undoSplit);

  function openEditor(): void {
    navigation.navigate('EditSplitExpense', { groupId: group.id, splitExpenseId: expense.id });
  }

  return (
    <ListGroup>
      <SplitExpenseRow
        expense={expense}
        members={group.members}
        category={categories?.find(({ id }) => id === expense.categoryId)}
        isSelfShareShown={false}
        onPress={openEditor}
      />
      <ShareList split={expense} members={group.members} />
      <GroupLinkRow groupId={group.id} groupName={group.name} />
      <CardActions
        item={expense.description || group.name}
        onEdit={openEditor}
        onUndo={() => undo.mutate({ ...location, splitExpenseId: expense.id })}
      />
    </ListGroup>
  );
}

function RemovedSplitCard({ location, attachment: { undoneExpense } }: SplitExpenseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const restore = useDatabaseMutation(restoreSplit);

  if (undoneExpense === undefined) return <RemovedCard message={t('groupChat.card.removed')} />;
  if (restore.data === 'membersMissing') return <RemovedCard message={t('groupChat.card.membersMissing')} />;
  return (
    <RemovedCard
      message={t('chat.card.undone', { amount: formatAmount(undoneExpense.amount) })}
      note={undoneExpense.description}
      restoreAction={{ label: t('chat.card.restore'), onPress: () => restore.mutate(location) }}
    />
  );
}

/** Shows the expense as it is now, so the card follows later edits and deletes. */
export function SplitExpenseCard(props: SplitExpenseCardProps): ReactNode {
  const query = useSplitExpenseDetail(props.attachment.splitExpenseId);

  return (
    <CardQueryBoundary query={query} height={270}>
      {(detail) => (detail === null ? <RemovedSplitCard {...props} /> : <LoggedSplitCard {...props} {...detail} />)}
    </CardQueryBoundary>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupOverview } from '../../../domain/groupOverview';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { deleteGroup } from '../../services/groups/groups';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { RenameGroupForm } from './RenameGroupForm';

/** The rows that rename and delete the group. */
export function GroupActions({ group, onDeleted }: { group: GroupOverview; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const [visibleModal, setVisibleModal] = useState<'rename' | 'delete' | null>(null);
  const remove = useDatabaseMutation(deleteGroup);

  function closeModal(): void {
    setVisibleModal(null);
  }

  const deleteSentences = [
    t('groups.deleteDialog.message'),
    group.openTransfers.length > 0 && t('groups.deleteDialog.openTransfers', { count: group.openTransfers.length }),
    group.selfShareCount === 0
      ? t('groups.deleteDialog.noShares')
      : t('groups.deleteDialog.shares', { count: group.selfShareCount }),
  ];

  return (
    <>
      <ListGroup>
        <ListRow icon="create-outline" title={t('groups.detail.rename')} onPress={() => setVisibleModal('rename')} />
        <ListRow
          icon="trash-outline"
          title={t('groups.detail.delete')}
          isDestructive
          onPress={() => setVisibleModal('delete')}
        />
      </ListGroup>
      <Sheet isVisible={visibleModal === 'rename'} title={t('groups.detail.rename')} onClose={closeModal}>
        <RenameGroupForm group={group} onDone={closeModal} />
      </Sheet>
      <ConfirmDialog
        isVisible={visibleModal === 'delete'}
        title={t('groups.deleteDialog.title', { name: group.name })}
        message={deleteSentences.filter(Boolean).join(' ')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={remove.isPending}
        onConfirm={() => remove.mutate(group.id, { onSuccess: onDeleted, onSettled: closeModal })}
        onCancel={closeModal}
      />
    </>
  );
}

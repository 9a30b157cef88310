import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupOverview } from '../../../domain/groupOverview';
import { useConfirmation } from '../../hooks/useConfirmation';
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
  const [isRenaming, setIsRenaming] = useState(false);
  const remove = useDatabaseMutation(deleteGroup);
  const { openDialog, dialogProps } = useConfirmation(() => remove.mutate(group.id, { onSuccess: onDeleted }));

  function closeRenameSheet(): void {
    setIsRenaming(false);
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
        <ListRow icon="create-outline" title={t('groups.detail.rename')} onPress={() => setIsRenaming(true)} />
        <ListRow
          icon="trash-outline"
          title={t('groups.detail.delete')}
          isDestructive
          disabled={remove.isPending}
          onPress={openDialog}
        />
      </ListGroup>
      <Sheet isVisible={isRenaming} title={t('groups.detail.rename')} onClose={closeRenameSheet}>
        <RenameGroupForm group={group} onDone={closeRenameSheet} />
      </Sheet>
      <ConfirmDialog
        {...dialogProps}
        title={t('groups.deleteDialog.title', { name: group.name })}
        message={deleteSentences.filter(Boolean).join(' ')}
        confirmLabel={t('common.delete')}
        isDestructive
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirmation } from '../../hooks/useConfirmation';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { deleteSplitExpense } from '../../services/groups/splitExpenses';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

interface DeleteExpenseButtonProps {
  splitExpenseId: string;
  onDeleted: () => void;
}

export function DeleteExpenseButton({ splitExpenseId, onDeleted }: DeleteExpenseButtonProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDatabaseMutation(deleteSplitExpense);
  const { openDialog, dialogProps } = useConfirmation(() => deletion.mutate(splitExpenseId, { onSuccess: onDeleted }));

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="negative"
        label={t('groups.expense.delete')}
        onPress={() => {
          Keyboard.dismiss();
          openDialog();
        }}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('groups.expense.deleteTitle')}
        message={t('groups.expense.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
      />
    </>
  );
}

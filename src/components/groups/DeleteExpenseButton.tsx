import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="negative"
        label={t('groups.expense.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('groups.expense.deleteTitle')}
        message={t('groups.expense.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          deletion.mutate(splitExpenseId, { onSuccess: onDeleted });
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

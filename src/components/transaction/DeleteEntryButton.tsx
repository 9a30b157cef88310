import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Transaction } from '../../../domain/transaction';
import { useDeleteTransaction } from '../../hooks/transaction/useDeleteTransaction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/toast';

interface DeleteEntryButtonProps {
  transaction: Transaction;
  onDeleted: () => void;
}

export function DeleteEntryButton({ transaction, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const deletion = useDeleteTransaction();
  const { openDialog, dialogProps } = useConfirmation(deleteEntry);

  function deleteEntry(): void {
    deletion.mutate(transaction.id, {
      onSuccess: () => {
        showToast({ message: t('transaction.delete.done') });
        onDeleted();
      },
    });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="negative"
        label={t('transaction.delete.button')}
        onPress={() => {
          Keyboard.dismiss();
          openDialog();
        }}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('transaction.delete.title')}
        message={t('transaction.delete.message', { amount: formatAmount(transaction.amount) })}
        confirmLabel={t('common.delete')}
        isDestructive
      />
    </>
  );
}

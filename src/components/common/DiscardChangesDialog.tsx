import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, type ConfirmDialogProps } from '../ui/ConfirmDialog';

export function DiscardChangesDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onConfirm' | 'onCancel' | 'onHidden'>
): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      {...props}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      isDestructive
    />
  );
}

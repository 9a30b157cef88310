import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OTHER_CATEGORY_ID, type Category } from '../../../domain/category';
import { useCategoryEntryCount } from '../../hooks/categories/useCategoryEntryCount';
import { useCategories } from '../../hooks/useCategories';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useFormatters } from '../../hooks/useFormatters';
import { removeCategory } from '../../services/categories/editCategories';
import { ConfirmDialog, type ConfirmDialogProps } from '../ui/ConfirmDialog';
import { FieldError } from '../ui/FieldError';

interface RemoveCategoryDialogProps extends Pick<ConfirmDialogProps, 'isVisible' | 'onCancel' | 'onHidden'> {
  category: Category;
  onRemoved: () => void;
}

export function RemoveCategoryDialog({ category, onRemoved, ...dialogProps }: RemoveCategoryDialogProps): ReactNode {
  const { t } = useTranslation();
  const { getCategoryName } = useFormatters();
  const entryCount = useCategoryEntryCount(category.id).data;
  const otherCategory = useCategories().data?.find(({ id }) => id === OTHER_CATEGORY_ID);
  const removal = useDatabaseMutation(removeCategory);

  function formatMessage(): string | undefined {
    if (entryCount === undefined || otherCategory === undefined) return undefined;
    if (entryCount === 0) return t('settings.categories.removeUnused');
    return t('settings.categories.removeMessage', { count: entryCount, other: getCategoryName(otherCategory) });
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      isLoading={removal.isPending}
      title={t('settings.categories.removeTitle', { name: getCategoryName(category) })}
      message={formatMessage()}
      confirmLabel={t('settings.categories.remove')}
      onConfirm={() => removal.mutate(category.id, { onSuccess: onRemoved })}
    >
      {removal.isError && <FieldError message={t('common.errors.save')} />}
    </ConfirmDialog>
  );
}

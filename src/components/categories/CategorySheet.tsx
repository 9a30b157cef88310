import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CATEGORY_NAME_LENGTH } from '../../../domain/category';
import { TRANSACTION_TYPES } from '../../../domain/transaction';
import type { CategoryForm } from '../../hooks/categories/useCategoryForm';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { ColorPicker, IconPicker } from './AppearancePickers';

interface CategorySheetProps {
  isVisible: boolean;
  form: CategoryForm;
  isNew: boolean;
  onSaved: () => void;
  /** Omitted for a category that cannot be removed. */
  onRemove?: () => void;
  onClose: () => void;
  onHidden: () => void;
}

export function CategorySheet({ form, isNew, onSaved, onRemove, ...sheetProps }: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { fields, nameError, changeFields } = form;

  const footer = (
    <>
      {form.hasSaveFailed && <FieldError message={t('common.errors.save')} />}
      <Button label={t('common.save')} isLoading={form.isSaving} onPress={() => form.submitForm(onSaved)} />
      {onRemove && <Button variant="textDestructive" label={t('settings.categories.remove')} onPress={onRemove} />}
    </>
  );

  return (
    <Sheet {...sheetProps} title={t(isNew ? 'settings.categories.add' : 'settings.categories.edit')} footer={footer}>
      {isNew && (
        <SegmentedControl
          options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`settings.categories.kinds.${value}`) }))}
          value={fields.kind}
          onChange={(kind) => changeFields({ kind })}
        />
      )}
      <TextField
        label={t('settings.categories.name')}
        hint={t('settings.categories.nameHint')}
        error={
          nameError === null
            ? undefined
            : t(`settings.categories.nameErrors.${nameError}`, { limit: MAX_CATEGORY_NAME_LENGTH })
        }
        value={fields.name}
        onChangeText={(name) => changeFields({ name })}
        returnKeyType="done"
      />
      <ColorPicker value={fields.color} onChange={(color) => changeFields({ color })} />
      <IconPicker value={fields.icon} color={fields.color} onChange={(icon) => changeFields({ icon })} />
    </Sheet>
  );
}

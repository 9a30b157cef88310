import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MAX_CATEGORY_NAME_LENGTH } from '../../../domain/category';
import { TRANSACTION_TYPES } from '../../../domain/transaction';
import type { CategoryForm } from '../../hooks/categories/useCategoryForm';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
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
  const nameInput = useRef<TextInput>(null);

  /** Focusing an invalid name scrolls it, and its error, into view. */
  function submitForm(): void {
    form.submitForm(onSaved, () => nameInput.current?.focus());
  }

  const footer = (
    <>
      {form.hasSaveFailed && <FieldError message={t('common.errors.save')} />}
      <View style={styles.actions}>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="negative"
            size={54}
            label={t('settings.categories.remove')}
            onPress={onRemove}
          />
        )}
        <Button label={t('common.save')} isLoading={form.isSaving} onPress={submitForm} style={styles.saveButton} />
      </View>
    </>
  );

  return (
    <Sheet {...sheetProps} title={t(isNew ? 'settings.categories.add' : 'settings.categories.edit')} footer={footer}>
      <TextField
        ref={nameInput}
        label={t('settings.categories.name')}
        placeholder={t('settings.categories.namePlaceholder')}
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
      {isNew && (
        <SegmentedControl
          options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`settings.categories.kinds.${value}`) }))}
          value={fields.kind}
          onChange={(kind) => changeFields({ kind })}
        />
      )}
      <ColorPicker value={fields.color} onChange={(color) => changeFields({ color })} />
      <IconPicker value={fields.icon} color={fields.color} onChange={(icon) => changeFields({ icon })} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  saveButton: { flex: 1 },
});

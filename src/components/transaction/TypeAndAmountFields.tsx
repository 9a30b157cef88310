import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AmountTextError } from '../../../domain/amountText';
import { TRANSACTION_TYPES, type TransactionType } from '../../../domain/transaction';
import { getDefaultCategoryId, type TransactionFormValues } from '../../../domain/transactionForm';
import type { TransactionFormApi } from '../../hooks/transaction/useTransactionForm';
import { useCategories } from '../../hooks/useCategories';
import { SPACING } from '../../theme/tokens';
import { AmountField } from '../common/AmountField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';

interface TypeAndAmountFieldsProps {
  form: TransactionFormApi;
  initialValues: TransactionFormValues;
}

export function TypeAndAmountFields({ form, initialValues }: TypeAndAmountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowSizeClass();
  const { data: categories = [] } = useCategories();
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'amountText' });

  function changeType(type: TransactionType): void {
    if (type === typeField.value) return;
    const categoryId = type === initialValues.type ? initialValues.categoryId : getDefaultCategoryId(categories, type);
    typeField.onChange(type);
    form.setValue('categoryId', categoryId, { shouldDirty: true });
  }

  return (
    <>
      <SegmentedControl
        options={TRANSACTION_TYPES.map((type) => ({ value: type, label: t(`transaction.types.${type}`) }))}
        value={typeField.value}
        onChange={changeType}
      />
      <View style={!isShort && styles.amount}>
        <AmountField
          ref={ref}
          label={t('transaction.amount')}
          isLabelHidden
          value={value}
          onChangeText={onChange}
          error={error && t(`common.amountErrors.${error.message as AmountTextError}`)}
          color={typeField.value === 'income' ? 'positive' : 'negative'}
          autoFocus={initialValues.amountText === ''}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ amount: { paddingVertical: SPACING.md } });

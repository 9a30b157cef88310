import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Controller, useWatch, type ControllerRenderProps, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BudgetAmountField, BudgetFormError, BudgetFormValues } from '../../../domain/budgetForm';
import type { BudgetFormApi } from '../../hooks/budget/useBudgetForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupedAmountText } from '../../hooks/useGroupedAmountText';
import { AmountField } from '../common/AmountField';
import { Card } from '../ui/Card';
import { TextField } from '../ui/TextField';

interface BudgetAmountProps {
  form: BudgetFormApi;
  name: BudgetAmountField;
}

function translateError(t: TFunction, error: FieldError | undefined): string | undefined {
  if (error === undefined) return undefined;
  const code = error.message as BudgetFormError;
  return code === 'invalidPercent' || code === 'goalExceedsIncome'
    ? t(`budget.errors.${code}`)
    : t(`common.amountErrors.${code}`);
}

/** An edit clears the field's error, and the savings goal's, which also depends on the income. */
function changeText(form: BudgetFormApi, field: ControllerRenderProps<BudgetFormValues>, text: string): void {
  form.clearErrors([field.name, 'savingsGoalMonthly']);
  field.onChange(text);
}

/** The main amount of a step, in large type. */
export function BudgetAmountCard({ form, name, placeholder }: BudgetAmountProps & { placeholder?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Controller
      key={name}
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <Card>
          <AmountField
            ref={field.ref}
            label={t(`budget.fields.${name}`)}
            value={field.value}
            placeholder={placeholder}
            onChangeText={(text) => changeText(form, field, text)}
            error={translateError(t, fieldState.error)}
          />
        </Card>
      )}
    />
  );
}

export function BudgetAmountInput({ form, name, hint }: BudgetAmountProps & { hint: string }): ReactNode {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatters();
  const textProps = useGroupedAmountText(useWatch({ control: form.control, name }));

  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(`budget.fields.${name}`)}
          hint={hint}
          suffix={currencySymbol}
          inputMode="decimal"
          {...textProps}
          onChangeText={(text) => changeText(form, field, text)}
          error={translateError(t, fieldState.error)}
        />
      )}
    />
  );
}

export function SpendablePctInput({ form }: { form: BudgetFormApi }): ReactNode {
  const { t } = useTranslation();
  const isDisabled = useWatch({ control: form.control, name: 'mode' }) === 'savingsGoal';

  return (
    <Controller
      control={form.control}
      name="spendablePct"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('budget.fields.spendablePct')}
          hint={t(isDisabled ? 'budget.hints.spendablePctDisabled' : 'budget.hints.spendablePct')}
          suffix="%"
          inputMode="numeric"
          editable={!isDisabled}
          value={isDisabled ? '100' : field.value}
          onChangeText={(text) => changeText(form, field, text)}
          error={translateError(t, fieldState.error)}
        />
      )}
    />
  );
}

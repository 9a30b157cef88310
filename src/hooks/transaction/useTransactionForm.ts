import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createTransactionFormSchema,
  type TransactionFormOutput,
  type TransactionFormValues,
} from '../../../domain/transactionForm';
import { saveTransactionForm } from '../../services/transaction/editTransaction';
import { useSettings } from '../useSettings';
import { useSubmitMutation } from '../useSubmitMutation';

export type TransactionFormApi = UseFormReturn<TransactionFormValues, unknown, TransactionFormOutput>;

interface TransactionFormState {
  form: TransactionFormApi;
  isDirty: boolean;
  isSaving: boolean;
  /** Validates and saves. A failed save keeps the typed values, and `onSaved` runs at most once. */
  submitForm: (onSaved: () => void) => void;
}

/** Fields that the user has not edited follow `initialValues` when the stored entry changes. */
export function useTransactionForm(
  transactionId: string | null,
  initialValues: TransactionFormValues
): TransactionFormState {
  const currency = useSettings((settings) => settings.currency);
  const save = useSubmitMutation(saveTransactionForm);
  const form = useForm({
    defaultValues: initialValues,
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createTransactionFormSchema(currency, initialValues.amountText)),
  });

  function saveOutput(output: TransactionFormOutput, onSaved: () => void): void {
    save.submitInput({ transactionId, initialValues, output }, (transaction) => {
      if (transaction !== null) onSaved();
    });
  }

  return {
    form,
    isDirty: Object.values(form.formState.dirtyFields).includes(true),
    isSaving: save.isPending,
    submitForm: (onSaved) => void form.handleSubmit((output) => saveOutput(output, onSaved))(),
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createTransactionFormSchema,
  type TransactionFormOutput,
  type TransactionFormValues,
} from '../../../domain/transactionForm';
import { saveTransactionForm } from '../../services/transaction/editTransaction';
import { useDatabaseMutation } from '../useDatabaseMutation';
import { useSettings } from '../useSettings';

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
  const save = useDatabaseMutation(saveTransactionForm);
  // A second tap can arrive before a render disables the button.
  const isLocked = useRef(false);
  const form = useForm({
    defaultValues: initialValues,
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createTransactionFormSchema(currency, initialValues.amountText)),
  });

  function saveOutput(output: TransactionFormOutput, onSaved: () => void): void {
    if (isLocked.current) return;
    isLocked.current = true;
    save.mutate(
      { transactionId, initialValues, output },
      {
        onSuccess: (transaction) => {
          if (transaction !== null) onSaved();
        },
        onError: () => {
          isLocked.current = false;
        },
      }
    );
  }

  return {
    form,
    isDirty: Object.values(form.formState.dirtyFields).includes(true),
    isSaving: save.isPending,
    submitForm: (onSaved) => void form.handleSubmit((output) => saveOutput(output, onSaved))(),
  };
}

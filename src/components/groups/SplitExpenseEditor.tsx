import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AmountTextError } from '../../../domain/amountText';
import {
  createSplitFormSchema,
  createSplitFormValues,
  listSelectableMembers,
  previewSplit,
  type SplitFormOutput,
  type SplitFormValues,
} from '../../../domain/splitForm';
import { MAX_NOTE_LENGTH } from '../../../domain/transaction';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import { saveSplitForm, type SplitFormData } from '../../services/groups/splitForm';
import { AmountField } from '../common/AmountField';
import { DateRow } from '../common/DateTimeRows';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { CategorySelector } from '../transaction/CategorySelector';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { showToast } from '../ui/toast';
import { DeleteExpenseButton } from './DeleteExpenseButton';
import { ParticipantsField } from './ParticipantsField';
import { PayerField } from './PayerField';

export function SplitExpenseEditor({ group, expense }: SplitFormData): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useDependencies();
  const { currency, today } = useFormatters();
  const save = useDatabaseMutation(saveSplitForm);

  const context = { expense, currency };
  const { control, formState, handleSubmit } = useForm<SplitFormValues, unknown, SplitFormOutput>({
    // The first render may get a cached expense, so unedited fields follow the query.
    values: createSplitFormValues(context, group.members, today),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createSplitFormSchema(context)),
  });
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(formState.isDirty);
  const amountText = useWatch({ control, name: 'amountText' });
  const { field: payer } = useController({ control, name: 'payerMemberId' });
  const { field: sharedBy } = useController({ control, name: 'sharedBy' });
  const { field: categoryId } = useController({ control, name: 'categoryId' });
  const { field: date } = useController({ control, name: 'date' });
  const members = listSelectableMembers(group.members, expense);

  function finishSave(): void {
    device.playHaptic('success');
    showToast({ message: t('groups.expense.saved') });
    leaveScreen();
  }

  const submitForm = handleSubmit((output) => save.mutate({ group, expense, output }, { onSuccess: finishSave }));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(expense ? 'groups.expense.edit' : 'groups.expense.add')}
          subtitle={group.name}
          onBack={navigation.goBack}
          action={expense && <DeleteExpenseButton splitExpenseId={expense.id} onDeleted={leaveScreen} />}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting || save.isPending || save.isSuccess}
          onPress={() => void submitForm()}
        />
      }
    >
      <Controller
        control={control}
        name="amountText"
        render={({ field, fieldState: { error } }) => (
          <AmountField
            ref={field.ref}
            label={t('groups.expense.amount')}
            isLabelHidden
            value={field.value}
            onChangeText={field.onChange}
            error={error && t(`common.amountErrors.${error.message as AmountTextError}`)}
            autoFocus={expense === null}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t('groups.expense.description')}
            placeholder={t('groups.expense.descriptionPlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={error && t('groups.expense.descriptionTooLong', { maxLength: MAX_NOTE_LENGTH })}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
          />
        )}
      />
      <PayerField members={members} value={payer.value} onChange={payer.onChange} />
      <ParticipantsField
        members={members}
        value={sharedBy.value}
        onChange={sharedBy.onChange}
        preview={previewSplit(context, { amountText, payerMemberId: payer.value, sharedBy: sharedBy.value })}
        isInvalid={formState.errors.sharedBy !== undefined}
      />
      <ListGroup>
        <DateRow date={date.value} onChange={date.onChange} maximumDate={date.value > today ? date.value : today} />
      </ListGroup>
      <CategorySelector type="expense" value={categoryId.value} onChange={categoryId.onChange} />
      {discardDialog}
    </Screen>
  );
}

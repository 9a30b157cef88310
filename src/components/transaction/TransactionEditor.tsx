import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TransactionFormValues } from '../../../domain/transactionForm';
import { useTransactionForm } from '../../hooks/transaction/useTransactionForm';
import { useDependencies } from '../../hooks/useDependencies';
import { useToday } from '../../hooks/useToday';
import type { EditedTransaction } from '../../services/transaction/editTransaction';
import { DateRow, TimeRow } from '../common/DateTimeRows';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Switch } from '../ui/Switch';
import { showToast } from '../ui/toast';
import { CategorySelector } from './CategorySelector';
import { DeleteEntryButton } from './DeleteEntryButton';
import { NoteRow } from './NoteRow';
import { SplitShareSummary } from './SplitShareSummary';
import { TypeAndAmountFields } from './TypeAndAmountFields';

interface TransactionEditorProps {
  /** Null adds an entry. */
  edited: EditedTransaction | null;
  initialValues: TransactionFormValues;
}

export function TransactionEditor({ edited, initialValues }: TransactionEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useDependencies();
  const today = useToday();
  const { form, isDirty, isSaving, submitForm } = useTransactionForm(edited?.transaction.id ?? null, initialValues);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(isDirty);

  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { field: categoryId } = useController({ control, name: 'categoryId' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const { field: excluded } = useController({ control, name: 'excluded' });
  const isSplitShare = Boolean(edited?.splitExpense);
  const maximumDate = initialValues.date > today ? initialValues.date : today;

  function finishSave(): void {
    device.playHaptic('success');
    showToast({ message: t(edited ? 'transaction.saved' : 'transaction.added') });
    leaveScreen();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(edited ? 'transaction.editTitle' : 'transaction.addTitle')}
          onBack={navigation.goBack}
          action={
            edited && !isSplitShare && <DeleteEntryButton transaction={edited.transaction} onDeleted={leaveScreen} />
          }
        />
      }
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={() => submitForm(finishSave)} />}
    >
      {edited?.splitExpense ? (
        <SplitShareSummary shareAmount={edited.transaction.amount} splitExpense={edited.splitExpense} />
      ) : (
        <TypeAndAmountFields form={form} initialValues={initialValues} />
      )}
      <CategorySelector type={type} value={categoryId.value} onChange={categoryId.onChange} />
      <ListGroup footnote={t(`transaction.excludedHints.${type}`)}>
        <NoteRow form={form} />
        {!isSplitShare && <DateRow date={date.value} onChange={date.onChange} maximumDate={maximumDate} />}
        {!isSplitShare && <TimeRow time={time.value} onChange={time.onChange} />}
        <ListRow
          icon="briefcase-outline"
          title={t('transaction.excluded')}
          trailing={
            <Switch label={t('transaction.excluded')} value={excluded.value} onValueChange={excluded.onChange} />
          }
        />
      </ListGroup>
      {discardDialog}
    </Screen>
  );
}

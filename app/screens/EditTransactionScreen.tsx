import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/calendar';
import type { TransactionType } from '../../domain/transaction';
import { createNewFormValues, toFormValues } from '../../domain/transactionForm';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { EditorSkeleton } from '../../src/components/transaction/EditorSkeleton';
import { TransactionEditor } from '../../src/components/transaction/TransactionEditor';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useEditedTransaction } from '../../src/hooks/transaction/useEditedTransaction';
import { useCategories } from '../../src/hooks/useCategories';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useSettings } from '../../src/hooks/useSettings';
import type { RootScreenProps } from '../navigation/routes';

/** The loading state, the error state, and the state of an entry that no longer exists. */
function UnavailableEditor({ title, query }: { title: string; query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={goBack} />}>
      <QueryBoundary query={query} fallback={<EditorSkeleton />}>
        {() => (
          <EmptyState
            title={t('transaction.missing.title')}
            message={t('transaction.missing.message')}
            action={{ label: t('transaction.missing.action'), onPress: goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function NewEntryEditor(preset: { date?: LocalDate; type?: TransactionType }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [openedAt] = useState(() => clock.getNow());
  const query = useCategories();

  if (!query.data) return <UnavailableEditor title={t('transaction.addTitle')} query={query} />;
  return <TransactionEditor edited={null} initialValues={createNewFormValues(openedAt, query.data, preset)} />;
}

function StoredEntryEditor({ transactionId }: { transactionId: string }): ReactNode {
  const { t } = useTranslation();
  const currency = useSettings((settings) => settings.currency);
  const query = useEditedTransaction(transactionId);

  if (!query.data) return <UnavailableEditor title={t('transaction.editTitle')} query={query} />;
  return <TransactionEditor edited={query.data} initialValues={toFormValues(query.data.transaction, currency)} />;
}

export function EditTransactionScreen({ route }: RootScreenProps<'EditTransaction'>): ReactNode {
  const { transactionId, date, type } = route.params ?? {};
  if (transactionId === undefined) return <NewEntryEditor date={date} type={type} />;
  return <StoredEntryEditor key={transactionId} transactionId={transactionId} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitExpenseEditor } from '../../src/components/groups/SplitExpenseEditor';
import { UnavailableScreen } from '../../src/components/groups/UnavailableScreen';
import { useSplitFormData } from '../../src/hooks/groups/useSplitFormData';
import type { RootScreenProps } from '../navigation/routes';

export function EditSplitExpenseScreen({ route }: RootScreenProps<'EditSplitExpense'>): ReactNode {
  const { groupId, splitExpenseId } = route.params;
  const { t } = useTranslation();
  const query = useSplitFormData(groupId, splitExpenseId);

  if (query.data) return <SplitExpenseEditor key={query.data.expense?.id} {...query.data} />;
  return splitExpenseId === undefined ? (
    <UnavailableScreen title={t('groups.expense.add')} query={query} subject="detail" />
  ) : (
    <UnavailableScreen title={t('groups.expense.edit')} query={query} subject="expense" />
  );
}

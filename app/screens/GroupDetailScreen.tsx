import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveMembers, type SplitExpense } from '../../domain/group';
import { GroupContent } from '../../src/components/groups/GroupContent';
import { UnavailableScreen } from '../../src/components/groups/UnavailableScreen';
import { Button } from '../../src/components/ui/Button';
import { GradientHeader } from '../../src/components/ui/GradientHeader';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { showToast } from '../../src/components/ui/toast';
import { useGroupOverview } from '../../src/hooks/groups/useGroupOverview';
import { useShareSettlement } from '../../src/hooks/groups/useShareSettlement';
import { useFormatters } from '../../src/hooks/useFormatters';
import type { RootScreenProps } from '../navigation/routes';

export function GroupDetailScreen({ navigation, route }: RootScreenProps<'GroupDetail'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const query = useGroupOverview(groupId);
  const shareSettlement = useShareSettlement();
  const openExpense = useCallback(
    ({ id }: SplitExpense) => navigation.navigate('EditSplitExpense', { groupId, splitExpenseId: id }),
    [navigation, groupId]
  );

  function showShareError(): void {
    showToast({ message: t('groups.share.failed'), type: 'error' });
  }

  const group = query.data;
  if (!group || query.isError) return <UnavailableScreen title={t('groups.title')} query={query} subject="detail" />;

  return (
    <Screen
      isScrollable={false}
      header={
        <GradientHeader
          title={group.name}
          subtitle={t('groups.detail.subtitle', {
            people: t('groups.memberCount', { count: listActiveMembers(group.members).length }),
            amount: formatAmount(group.totalSpent, { symbol: 'short' }),
          })}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon="share-outline"
              variant="translucent"
              label={t('groups.share.action')}
              disabled={shareSettlement.isPending}
              onPress={() => shareSettlement.mutate(group, { onError: showShareError })}
            />
          }
        />
      }
      footer={
        <Button
          icon="add"
          label={t('groups.expense.add')}
          onPress={() => navigation.navigate('EditSplitExpense', { groupId })}
        />
      }
    >
      <GroupContent group={group} onOpenExpense={openExpense} onDeleted={navigation.goBack} />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupFormOutput } from '../../domain/groupForms';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { GroupCard } from '../../src/components/groups/GroupCard';
import { GroupsEmptyState } from '../../src/components/groups/GroupsEmptyState';
import { GroupTotals } from '../../src/components/groups/GroupTotals';
import { NewGroupSheet } from '../../src/components/groups/NewGroupSheet';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { SectionHeader } from '../../src/components/ui/SectionHeader';
import { useGroupSummaries } from '../../src/hooks/groups/useGroupSummaries';
import { useDatabaseMutation } from '../../src/hooks/useDatabaseMutation';
import { createGroup } from '../../src/services/groups/groups';
import type { TabScreenProps } from '../navigation/routes';

export function GroupsScreen({ navigation }: TabScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const query = useGroupSummaries();
  const create = useDatabaseMutation(createGroup);
  const [isCreating, setIsCreating] = useState(false);

  function openGroup(groupId: string): void {
    navigation.navigate('GroupDetail', { groupId });
  }

  async function createAndOpenGroup(output: GroupFormOutput): Promise<void> {
    openGroup((await create.mutateAsync(output)).id);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('groups.title')}
          action={<IconButton icon="add" label={t('groups.add')} onPress={() => setIsCreating(true)} />}
        />
      }
    >
      <QueryBoundary query={query}>
        {(groups) =>
          groups.length === 0 ? (
            <GroupsEmptyState onCreateGroup={() => setIsCreating(true)} />
          ) : (
            <>
              <GroupTotals groups={groups} />
              <SectionHeader title={t('groups.listTitle')} />
              {groups.map((group) => (
                <GroupCard key={group.id} group={group} onPress={() => openGroup(group.id)} />
              ))}
            </>
          )
        }
      </QueryBoundary>
      <NewGroupSheet isVisible={isCreating} onSubmit={createAndOpenGroup} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroupSummaries } from '../../hooks/groups/useGroupSummaries';
import { RemovedCard } from '../chat/RemovedCard';
import { GroupCard } from '../groups/GroupCard';
import { CardQueryBoundary } from './CardQueryBoundary';

export function GroupLinkCard({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <CardQueryBoundary query={useGroupSummaries()} height={116}>
      {(groups) => {
        const group = groups.find(({ id }) => id === groupId);
        return group === undefined ? (
          <RemovedCard message={t('groupChat.card.groupDeleted')} />
        ) : (
          <GroupCard group={group} onPress={() => navigation.navigate('GroupDetail', { groupId })} />
        );
      }}
    </CardQueryBoundary>
  );
}

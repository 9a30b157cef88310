import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';

interface GroupLinkRowProps {
  groupId: string;
  groupName: string;
}

export function GroupLinkRow({ groupId, groupName }: GroupLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="people-outline"
      title={groupName}
      accessibilityLabel={t('groupChat.card.openGroup', { group: groupName })}
      onPress={() => navigation.navigate('GroupDetail', { groupId })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../../domain/text';
import { ListRow } from '../ui/ListRow';

interface GroupLinkRowProps {
  groupId: string;
  groupName: string;
  language: Language;
}

export function GroupLinkRow({ groupId, groupName, language }: GroupLinkRowProps): ReactNode {
  const { t } = useTranslation(undefined, { lng: language });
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

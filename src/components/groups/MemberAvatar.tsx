import type { ReactNode } from 'react';

import type { Member } from '../../../domain/group';
import { useFormatters } from '../../hooks/useFormatters';
import { getMemberName } from '../../locales/formatMembers';
import { Avatar } from '../ui/Avatar';

interface MemberAvatarProps {
  member: Member;
  size?: number;
}

export function MemberAvatar({ member, size }: MemberAvatarProps): ReactNode {
  const { language } = useFormatters();
  return <Avatar name={getMemberName(member, language)} colorIndex={member.sortOrder} size={size} />;
}

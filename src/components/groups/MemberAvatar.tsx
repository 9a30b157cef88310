import type { ReactNode } from 'react';

import type { Member } from '../../../domain/group';
import type { Language } from '../../../domain/text';
import { getMemberName } from '../../locales/formatMembers';
import { Avatar } from '../ui/Avatar';

interface MemberAvatarProps {
  member: Member;
  language: Language;
  size?: number;
}

export function MemberAvatar({ member, language, size }: MemberAvatarProps): ReactNode {
  return <Avatar name={getMemberName(member, language)} colorIndex={member.sortOrder} size={size} />;
}

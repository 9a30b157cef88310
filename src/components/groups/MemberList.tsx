import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveMembers, type Member } from '../../../domain/group';
import type { GroupOverview } from '../../../domain/groupOverview';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useFormatters } from '../../hooks/useFormatters';
import { getMemberName } from '../../locales/formatMembers';
import { addMember, restoreMember } from '../../services/groups/members';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { EditMemberForm } from './EditMemberForm';
import { MemberAvatar } from './MemberAvatar';
import { NameForm } from './NameForm';

function ArchivedMemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const restore = useDatabaseMutation(restoreMember);

  return (
    <ListRow
      leading={<MemberAvatar member={member} size={36} />}
      title={member.name}
      subtitle={t('groups.member.archived')}
      trailing={
        <Button
          label={t('groups.member.restore')}
          accessibilityLabel={t('groups.member.restoreLabel', { name: member.name })}
          variant="secondary"
          size="small"
          onPress={() => restore.mutate(member.id)}
        />
      }
    />
  );
}

export function MemberList({ group }: { group: GroupOverview }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const add = useDatabaseMutation(addMember);
  // `member` outlives `isVisible`, so that the sheet keeps its content while it closes. Null adds a member.
  const [sheet, setSheet] = useState<{ isVisible: boolean; member: Member | null }>({ isVisible: false, member: null });
  const activeMembers = listActiveMembers(group.members);

  function closeSheet(): void {
    setSheet({ ...sheet, isVisible: false });
  }

  return (
    <>
      <ListGroup>
        {activeMembers.map((member) => (
          <ListRow
            key={member.id}
            leading={<MemberAvatar member={member} size={36} />}
            title={getMemberName(member, language)}
            onPress={member.isMe ? undefined : () => setSheet({ isVisible: true, member })}
          />
        ))}
        <ListRow
          leading={<IconTile icon="person-add" size={36} />}
          title={t('groups.member.add')}
          onPress={() => setSheet({ isVisible: true, member: null })}
        />
        {group.members
          .filter(({ isArchived }) => isArchived)
          .map((member) => (
            <ArchivedMemberRow key={member.id} member={member} />
          ))}
      </ListGroup>
      <Sheet
        isVisible={sheet.isVisible}
        title={t(sheet.member === null ? 'groups.member.add' : 'groups.member.edit')}
        onClose={closeSheet}
      >
        {sheet.member === null ? (
          <NameForm
            kind="member"
            autoFocus
            existingNames={activeMembers.map(({ name }) => name)}
            onSubmit={(name) => add.mutateAsync({ groupId: group.id, name })}
            onSaved={closeSheet}
          />
        ) : (
          <EditMemberForm key={sheet.member.id} group={group} member={sheet.member} onDone={closeSheet} />
        )}
      </Sheet>
    </>
  );
}

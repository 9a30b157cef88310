import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../../domain/group';
import type { GroupOverview } from '../../../domain/groupOverview';
import { calculateNetReceipt } from '../../../domain/settlement';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useFormatters } from '../../hooks/useFormatters';
import { isolateName } from '../../locales/formatMembers';
import { removeMember, renameMember, type MemberRemoval } from '../../services/groups/members';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { showToast } from '../ui/toast';
import { NameForm } from './NameForm';

interface EditMemberFormProps {
  group: GroupOverview;
  member: Member;
  onDone: () => void;
}

/** Renames or removes one member. */
export function EditMemberForm({ group, member, onDone }: EditMemberFormProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormatters();
  const rename = useDatabaseMutation(renameMember);
  const remove = useDatabaseMutation(removeMember);
  const balance = calculateNetReceipt(group.openTransfers, member.id);
  const name = isolateName(member.name, language);

  function reportRemoval(removal: MemberRemoval): void {
    if (removal === 'hasBalance') return;
    onDone();
    showToast({ message: t(`groups.member.removal.${removal}`, { name }), type: 'success' });
  }

  return (
    <>
      <NameForm
        kind="member"
        initialName={member.name}
        existingNames={group.members.filter(({ id }) => id !== member.id).map((other) => other.name)}
        onSubmit={(newName) => rename.mutateAsync({ id: member.id, name: newName })}
        onSaved={onDone}
      />
      {balance !== 0 && (
        <Banner
          icon="information-circle-outline"
          message={t(balance > 0 ? 'groups.member.hasCredit' : 'groups.member.hasDebt', {
            name,
            amount: formatAmount(balance, { sign: 'never' }),
          })}
        />
      )}
      {remove.isError && <FieldError message={t('common.errors.save')} />}
      <Button
        label={t('groups.member.remove')}
        variant="textDestructive"
        disabled={balance !== 0 || remove.isPending || remove.isSuccess}
        onPress={() => remove.mutate(member.id, { onSuccess: reportRemoval })}
      />
    </>
  );
}

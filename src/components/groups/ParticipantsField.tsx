import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member, Split } from '../../../domain/group';
import type { Amount } from '../../../domain/money';
import { calculateShares, divideEqually } from '../../../domain/split';
import { useFormatters } from '../../hooks/useFormatters';
import { getMemberName } from '../../locales/formatMembers';
import { SPACING } from '../../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Pressable } from '../ui/Pressable';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { AmountLine } from '../common/AmountLine';
import { MemberAvatar } from './MemberAvatar';
import { useRowWidthClass } from '../ui/useRowWidthClass';

interface ParticipantRowProps {
  member: Member;
  isSelected: boolean;
  share: Amount | undefined;
  onPress: () => void;
}

function ParticipantRow({ member, isSelected, share, onPress }: ParticipantRowProps): ReactNode {
  const { language, formatAmount } = useFormatters();
  const widthClass = useRowWidthClass();
  const name = getMemberName(member, language);
  const shareText = share === undefined ? null : formatAmount(share, { symbol: 'short' });

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={shareText === null ? name : `${name}, ${shareText}`}
      onPress={onPress}
      style={styles.row}
    >
      {widthClass !== 'minimal' && <MemberAvatar member={member} size={32} />}
      <View style={styles.labels}>
        <AmountLine
          title={name}
          titleColor={isSelected ? 'text' : 'textSecondary'}
          amount={shareText !== null && <Text variant="label">{shareText}</Text>}
        />
      </View>
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Pressable>
  );
}

interface ParticipantsFieldProps {
  members: readonly Member[];
  /** Member ids. */
  value: string[];
  onChange: (memberIds: string[]) => void;
  /** The split whose shares are shown; null while it cannot be calculated. */
  preview: Split | null;
  isInvalid: boolean;
}

export function ParticipantsField({ members, value, onChange, preview, isInvalid }: ParticipantsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const memberIds = members.map(({ id }) => id);
  const isAllSelected = value.length === members.length;
  const shares = preview === null ? [] : calculateShares(preview);
  const remainder = preview === null ? 0 : divideEqually(preview).remainder;
  const remainderKey = preview && value.includes(preview.payerMemberId) ? 'remainderShared' : 'remainderAbsorbed';

  function toggleMember(memberId: string): void {
    onChange(memberIds.filter((id) => (id === memberId ? !value.includes(id) : value.includes(id))));
  }

  return (
    <>
      <SectionHeader
        title={t('groups.expense.sharedBy')}
        action={{
          label: t(isAllSelected ? 'groups.expense.selectNone' : 'groups.expense.selectAll'),
          onPress: () => onChange(isAllSelected ? [] : memberIds),
        }}
      />
      {isInvalid && <FieldError message={t('groups.expense.noParticipants')} />}
      <ListGroup
        footnote={
          remainder > 0
            ? t(`groups.expense.${remainderKey}`, { amount: formatAmount(remainder) })
            : t('groups.expense.shareNotice')
        }
      >
        {members.map((member) => (
          <ParticipantRow
            key={member.id}
            member={member}
            isSelected={value.includes(member.id)}
            share={shares.find(({ memberId }) => memberId === member.id)?.amount}
            onPress={() => toggleMember(member.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: LIST_ROW_INSET,
  },
  labels: { flex: 1, paddingVertical: SPACING.sm },
});

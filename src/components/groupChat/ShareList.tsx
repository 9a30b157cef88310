import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMember, type Member, type Split } from '../../../domain/group';
import { calculateShares } from '../../../domain/split';
import { useFormatters } from '../../hooks/useFormatters';
import { getMemberName } from '../../locales/formatMembers';
import { SPACING } from '../../theme/tokens';
import { MemberAvatar } from '../groups/MemberAvatar';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Text } from '../ui/Text';

const MAX_SHARE_COUNT = 8;

interface ShareListProps {
  split: Split;
  members: readonly Member[];
}

export function ShareList({ split, members }: ShareListProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormatters();
  const shares = calculateShares(split);
  const remainingCount = shares.length - MAX_SHARE_COUNT;

  return (
    <View style={styles.list}>
      {shares.slice(0, MAX_SHARE_COUNT).map(({ memberId, amount }) => {
        const member = getMember(members, memberId);
        const name = getMemberName(member, language);
        const amountText = formatAmount(amount, { symbol: 'short' });
        const weight = member.isMe ? 'semibold' : 'regular';
        return (
          <View key={memberId} accessible accessibilityLabel={`${name}, ${amountText}`} style={styles.row}>
            <MemberAvatar member={member} size={24} />
            <Text variant="caption" weight={weight} numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" weight={weight}>
              {amountText}
            </Text>
          </View>
        );
      })}
      {remainingCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('groupChat.card.moreMembers', { remainingCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: LIST_ROW_INSET, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});

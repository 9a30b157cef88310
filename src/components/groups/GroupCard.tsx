import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listActiveMembers } from '../../../domain/group';
import type { GroupSummary } from '../../../domain/groupOverview';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { BALANCE_COLORS, getBalanceStatus } from './balanceStatus';
import { MemberAvatar } from './MemberAvatar';
import { useRowWidthClass } from '../ui/useRowWidthClass';

const MAX_AVATAR_COUNT = 3;

interface GroupCardProps {
  group: GroupSummary;
  onPress: () => void;
}

export function GroupCard({ group, onPress }: GroupCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const widthClass = useRowWidthClass();
  const members = listActiveMembers(group.members);
  const status = getBalanceStatus(group.selfBalance);
  const statusText = t(`groups.balance.${status}`);
  const amountText = status === 'settled' ? null : formatAmount(group.selfBalance, { sign: 'never' });
  const memberCountText = t('groups.memberCount', { count: members.length });

  return (
    <Pressable
      accessibilityLabel={[group.name, memberCountText, statusText, amountText].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="section" numberOfLines={2}>
              {group.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {memberCountText}
            </Text>
          </View>
          {widthClass !== 'minimal' && (
            <View style={styles.avatars}>
              {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
                <View key={member.id} style={styles.avatar}>
                  <MemberAvatar member={member} size={28} />
                </View>
              ))}
            </View>
          )}
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
        <Divider />
        <View style={styles.balance}>
          <Text variant="caption" color="textSecondary">
            {statusText}
          </Text>
          {amountText === null ? (
            <Icon name="checkmark-circle" size={22} color="positive" />
          ) : (
            <Text variant="section" color={BALANCE_COLORS[status]}>
              {amountText}
            </Text>
          )}
        </View>
      </Card>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 10, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  avatars: { flexDirection: 'row', paddingStart: SPACING.sm },
  avatar: { marginStart: -SPACING.sm, padding: 2, borderRadius: RADII.full, backgroundColor: colors.card },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));

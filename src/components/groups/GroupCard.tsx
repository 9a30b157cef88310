import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listActiveMembers } from '../../../domain/group';
import type { GroupSummary } from '../../../domain/groupOverview';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { BALANCE_COLORS, getBalanceStatus } from './balanceStatus';
import { MemberAvatar } from './MemberAvatar';

const MAX_AVATAR_COUNT = 3;

interface GroupCardProps {
  group: GroupSummary;
  onPress: () => void;
}

export function GroupCard({ group, onPress }: GroupCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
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
        <View style={styles.row}>
          <Text variant="section" numberOfLines={2} style={styles.name}>
            {group.name}
          </Text>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
        <View style={[styles.row, styles.details]}>
          <View style={styles.members}>
            {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
              <View key={member.id} style={styles.avatar}>
                <MemberAvatar member={member} size={28} />
              </View>
            ))}
            <Text variant="caption" color="textSecondary" style={styles.memberCount}>
              {memberCountText}
            </Text>
          </View>
          <View style={styles.balance}>
            <Text variant="caption" color="textSecondary">
              {statusText}
            </Text>
            {amountText !== null && (
              <Text variant="section" color={BALANCE_COLORS[status]}>
                {amountText}
              </Text>
            )}
          </View>
        </View>
      </Card>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.xs, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  name: { flex: 1 },
  details: { minHeight: 44, flexWrap: 'wrap' },
  members: { flexDirection: 'row', alignItems: 'center' },
  avatar: { marginEnd: -SPACING.sm, padding: 2, borderRadius: RADII.full, backgroundColor: colors.card },
  memberCount: { marginStart: 14 },
  balance: { flexGrow: 1, alignItems: 'flex-end' },
}));

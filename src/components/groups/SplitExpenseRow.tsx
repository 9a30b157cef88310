import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../../domain/category';
import { getMember, getSelfMember, type Member, type SplitExpense } from '../../../domain/group';
import { calculateMemberShare } from '../../../domain/split';
import type { Language } from '../../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeFirstLetter } from '../../locales/capitalize';
import { isolateName } from '../../locales/formatMembers';
import { SPACING } from '../../theme/tokens';
import { CategoryTile } from '../common/CategoryTile';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface SplitExpenseRowProps {
  expense: SplitExpense;
  members: readonly Member[];
  category: Category | undefined;
  language: Language;
  /** False for a parent that lists every share. */
  isSelfShareShown?: boolean;
  onPress: (expense: SplitExpense) => void;
}

export const SplitExpenseRow = memo(function SplitExpenseRow({
  expense,
  members,
  category,
  language,
  isSelfShareShown = true,
  onPress,
}: SplitExpenseRowProps): ReactNode {
  const { t } = useTranslation(undefined, { lng: language });
  const { formatAmount, formatRelativeDay, getCategoryName } = useFormatters(language);
  const payer = getMember(members, expense.payerMemberId);
  const selfShare = calculateMemberShare(expense, getSelfMember(members).id);

  const title = capitalizeFirstLetter(expense.description) || (category ? getCategoryName(category) : '');
  const amountText = formatAmount(expense.amount, { symbol: 'short' });
  const payerText = payer.isMe
    ? t('groups.expense.paidBySelf')
    : t('groups.expense.paidByOther', { name: isolateName(payer.name, language) });
  const subtitle = `${payerText} · ${formatRelativeDay(expense.localDate)}`;
  const shareText =
    selfShare === 0
      ? t('groups.expense.noSelfShare')
      : t('groups.expense.selfShare', { amount: formatAmount(selfShare, { symbol: 'short', trimZeros: true }) });

  return (
    <Pressable
      accessibilityLabel={[title, amountText, subtitle, shareText].join(', ')}
      onPress={() => onPress(expense)}
      style={styles.row}
    >
      {category && <CategoryTile category={category} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {amountText}
          </Text>
        </View>
        <View style={[styles.line, styles.captions]}>
          <Text variant="caption" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
          {isSelfShareShown && (
            <Text variant="caption" color="textSecondary">
              {shareText}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: LIST_ROW_INSET,
    paddingVertical: 11,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.sm },
  title: { flex: 1 },
  captions: { flexWrap: 'wrap' },
  subtitle: { flexShrink: 1 },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../../domain/category';
import { getMember, getSelfMember, type Member, type SplitExpense } from '../../../domain/group';
import { calculateMemberShare } from '../../../domain/split';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeFirstLetter } from '../../locales/capitalize';
import { isolateName } from '../../locales/formatMembers';
import { CategoryTile } from '../common/CategoryTile';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { AmountRowContent } from './AmountRowContent';

interface SplitExpenseRowProps {
  expense: SplitExpense;
  members: readonly Member[];
  category: Category | undefined;
  /** False for a parent that lists every share. */
  isSelfShareShown?: boolean;
  onPress: (expense: SplitExpense) => void;
}

export const SplitExpenseRow = memo(function SplitExpenseRow({
  expense,
  members,
  category,
  isSelfShareShown = true,
  onPress,
}: SplitExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount, formatRelativeDay, getCategoryName } = useFormatters();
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
    >
      <AmountRowContent
        leading={category && <CategoryTile category={category} />}
        title={title}
        amount={
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {amountText}
          </Text>
        }
        caption={subtitle}
        endCaption={isSelfShareShown ? shareText : undefined}
      />
    </Pressable>
  );
});

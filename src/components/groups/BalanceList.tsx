import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberBreakdown } from '../../../domain/groupOverview';
import type { Amount } from '../../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { getMemberName } from '../../locales/formatMembers';
import { AmountText } from '../common/AmountText';
import { ListGroup } from '../ui/ListGroup';
import { AmountRowContent } from './AmountRowContent';
import { MemberAvatar } from './MemberAvatar';

function BalanceRow({ breakdown }: { breakdown: MemberBreakdown }): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormatters();
  const { member, paid, share, repaid, balance } = breakdown;

  function formatFigure(amount: Amount): string {
    return formatAmount(amount, { sign: 'never', symbol: 'short', trimZeros: true });
  }

  const lines = [
    t('groups.detail.breakdown', { paid: formatFigure(paid), share: formatFigure(share) }),
    repaid !== 0 && t(repaid > 0 ? 'groups.detail.sent' : 'groups.detail.received', { amount: formatFigure(repaid) }),
    member.isArchived && t('groups.member.archived'),
  ].filter(Boolean);
  const name = getMemberName(member, language);

  return (
    <View accessible accessibilityLabel={[name, formatAmount(balance, { sign: 'always' }), ...lines].join(', ')}>
      <AmountRowContent
        leading={<MemberAvatar member={member} />}
        title={name}
        caption={lines.join('\n')}
        amount={<AmountText amount={balance} maxFontSizeMultiplier={1.3} />}
      />
    </View>
  );
}

/** Each person's paid total, share and balance, the largest credit first. */
export function BalanceList({ breakdowns }: { breakdowns: readonly MemberBreakdown[] }): ReactNode {
  const sortedBreakdowns = [...breakdowns].sort((first, second) => second.balance - first.balance);

  return (
    <ListGroup>
      {sortedBreakdowns.map((breakdown) => (
        <BalanceRow key={breakdown.member.id} breakdown={breakdown} />
      ))}
    </ListGroup>
  );
}

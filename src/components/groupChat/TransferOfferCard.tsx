import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettlementDetail } from '../../hooks/groups/useSettlementDetail';
import { TransferRow } from '../groups/TransferRow';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { CardQueryBoundary } from './CardQueryBoundary';
import { GroupLinkRow } from './GroupLinkRow';

export function TransferOfferCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <CardQueryBoundary query={useSettlementDetail(id)} height={119}>
      {(transfer) =>
        transfer === null ? (
          <Banner tone="neutral" icon="swap-horizontal" message={t('groupChat.repayment.outdated')} />
        ) : (
          <ListGroup>
            <TransferRow transfer={transfer} hasAvatar={false} />
            <GroupLinkRow groupId={transfer.groupId} groupName={transfer.groupName} />
          </ListGroup>
        )
      }
    </CardQueryBoundary>
  );
}

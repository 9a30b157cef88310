import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupOverview } from '../../../domain/groupOverview';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { TransferRow } from './TransferRow';

/** A collapsed list shows this many transfers, and any others of the current plan that involve the user. */
const COLLAPSED_ROW_COUNT = 7;

export function TransferList({ group }: { group: GroupOverview }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { transfers } = group;
  if (transfers.length === 0) return null;

  const collapsedTransfers = transfers.filter(
    ({ planVersion, fromMember, toMember }, index) =>
      index < COLLAPSED_ROW_COUNT || (planVersion === group.planVersion && (fromMember.isMe || toMember.isMe))
  );

  return (
    <>
      <SectionHeader title={t('groups.detail.settleUp')} />
      <ListGroup>
        {(isExpanded ? transfers : collapsedTransfers).map((transfer) => (
          <TransferRow key={transfer.id} transfer={transfer} />
        ))}
        {collapsedTransfers.length < transfers.length && (
          <Button
            label={
              isExpanded
                ? t('groups.detail.showFewer')
                : t('groups.detail.showAll', { transferCount: transfers.length })
            }
            variant="text"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}

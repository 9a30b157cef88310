import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupOverview } from '../../../domain/groupOverview';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { TransferAction } from './TransferAction';
import { TransferRow } from './TransferRow';

/** The number of payments from earlier plans that show while the list is collapsed. */
const COLLAPSED_PAYMENT_COUNT = 2;

export function TransferList({ group }: { group: GroupOverview }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { transfers } = group;
  if (transfers.length === 0) return null;

  const currentPlanSize = transfers.filter(({ planVersion }) => planVersion === group.planVersion).length;
  const collapsedCount = currentPlanSize + COLLAPSED_PAYMENT_COUNT;
  const paymentCount = transfers.length - collapsedCount;

  return (
    <>
      <SectionHeader title={t('groups.detail.settleUp')} />
      <ListGroup>
        {(isExpanded ? transfers : transfers.slice(0, collapsedCount)).map((transfer) => (
          <TransferRow
            key={transfer.id}
            transfer={transfer}
            language={language}
            trailing={<TransferAction transfer={transfer} language={language} />}
          />
        ))}
        {paymentCount > 0 && (
          <Button
            label={isExpanded ? t('groups.detail.hideEarlier') : t('groups.detail.showEarlier', { paymentCount })}
            variant="text"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}

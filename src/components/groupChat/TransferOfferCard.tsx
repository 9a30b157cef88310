import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettlementDetail } from '../../hooks/groups/useSettlementDetail';
import { SPACING } from '../../theme/tokens';
import { TransferAction } from '../groups/TransferAction';
import { TransferRow } from '../groups/TransferRow';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { CardQueryBoundary } from './CardQueryBoundary';
import { GroupLinkRow } from './GroupLinkRow';

export function TransferOfferCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <CardQueryBoundary query={useSettlementDetail(id)} height={170}>
      {(transfer) =>
        transfer === null ? (
          <Banner tone="neutral" icon="swap-horizontal" message={t('groupChat.repayment.outdated')} />
        ) : (
          <ListGroup>
            <View>
              <TransferRow transfer={transfer} />
              <View style={styles.action}>
                <TransferAction transfer={transfer} />
              </View>
            </View>
            <GroupLinkRow groupId={transfer.groupId} groupName={transfer.groupName} />
          </ListGroup>
        )
      }
    </CardQueryBoundary>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: LIST_ROW_INSET, paddingBottom: SPACING.sm } });

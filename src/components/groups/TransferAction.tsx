import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SettlementDetail } from '../../../domain/group';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTransfer } from '../../locales/formatMembers';
import { markTransferPaid, undoTransferPayment } from '../../services/groups/transfers';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Pressable } from '../ui/Pressable';

function MarkPaidButton({ transfer }: { transfer: SettlementDetail }): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormatters();
  const { device } = useDependencies();
  const markPaid = useDatabaseMutation(markTransferPaid);

  return (
    <Button
      label={t('groups.transfer.markPaid')}
      accessibilityLabel={t('groups.transfer.markPaidLabel', {
        transfer: formatTransfer(transfer, language),
        amount: formatAmount(transfer.amount),
      })}
      size="small"
      onPress={() => {
        device.playHaptic('success');
        markPaid.mutate(transfer.id);
      }}
    />
  );
}

/** Undoing asks first, because the badge replaces "Mark paid" at the same position, where a double tap would hit it. */
function PaidBadge({ transfer }: { transfer: SettlementDetail }): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormatters();
  const undoPayment = useDatabaseMutation(undoTransferPayment);
  const { openDialog, dialogProps } = useConfirmation(() => undoPayment.mutate(transfer.id));
  const transferText = formatTransfer(transfer, language);

  return (
    <>
      <Pressable
        accessibilityLabel={t('groups.transfer.undoLabel', { transfer: transferText })}
        onPress={openDialog}
        style={styles.target}
      >
        <Badge label={t('groups.transfer.paidBadge')} tone="positive" icon="checkmark-circle" />
      </Pressable>
      <ConfirmDialog
        {...dialogProps}
        title={t('groups.transfer.undoTitle')}
        message={t('groups.transfer.undoMessage', {
          transfer: transferText,
          amount: formatAmount(transfer.amount),
        })}
        confirmLabel={t('groups.transfer.undoConfirm')}
      />
    </>
  );
}

/** "Mark paid" for an open transfer, and the badge that undoes a paid one. */
export function TransferAction(props: { transfer: SettlementDetail }): ReactNode {
  return props.transfer.status === 'open' ? <MarkPaidButton {...props} /> : <PaidBadge {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingMessageCount } from '../../hooks/chat/usePendingMessageCount';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { useSession } from '../../hooks/useSession';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FieldError } from '../ui/FieldError';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function AccountSection({ onOpenDeleteAccount }: { onOpenDeleteAccount: () => void }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const pendingCount = usePendingMessageCount();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup title={t('settings.sections.account')}>
        <ListRow icon="person-circle-outline" title={user.email} />
        <ListRow icon="log-out-outline" title={t('settings.signOut.label')} onPress={() => setIsConfirming(true)} />
        <ListRow
          icon="trash-outline"
          title={t('settings.deleteAccount.title')}
          isDestructive
          onPress={onOpenDeleteAccount}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.label')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {pendingCount > 0 && (
          <Banner icon="time-outline" message={t('settings.signOut.pending', { count: pendingCount })} />
        )}
        {signOut.isError && <FieldError message={t('common.errors.generic')} />}
      </ConfirmDialog>
    </>
  );
}

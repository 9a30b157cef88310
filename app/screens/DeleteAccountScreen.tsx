import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { ConfirmDialog } from '../../src/components/ui/ConfirmDialog';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { MascotBubble } from '../../src/components/ui/MascotBubble';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { Text } from '../../src/components/ui/Text';
import { TextField } from '../../src/components/ui/TextField';
import { showToast } from '../../src/components/ui/toast';
import { useDeleteAccount } from '../../src/hooks/settings/useDeleteAccount';
import { useSession } from '../../src/hooks/useSession';
import { isolateLtr } from '../../src/locales/bidi';
import { AuthError } from '../../src/ports/auth';
import { SPACING } from '../../src/theme/tokens';
import type { RootScreenProps } from '../navigation/routes';

const EXPLAINED_AUTH_ERRORS = ['wrongCredentials', 'noNetwork', 'tooManyAttempts'] as const;
type DeletionError = (typeof EXPLAINED_AUTH_ERRORS)[number] | 'emptyPassword' | 'unknown';

function classifyError(error: Error): DeletionError {
  return EXPLAINED_AUTH_ERRORS.find((code) => error instanceof AuthError && error.code === code) ?? 'unknown';
}

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const deleteAccount = useDeleteAccount(() => showToast({ message: t('settings.deleteAccount.deleted') }));
  const passwordInput = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [error, setError] = useState<DeletionError | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function changePassword(text: string): void {
    setPassword(text);
    setError(null);
  }

  function requestConfirmation(): void {
    if (password === '') {
      setError('emptyPassword');
      passwordInput.current?.focus();
      return;
    }
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function showFailure(cause: Error): void {
    setIsConfirming(false);
    setError(classifyError(cause));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deleteAccount.title')} onBack={navigation.goBack} />}
      footer={<Button variant="destructive" label={t('settings.deleteAccount.submit')} onPress={requestConfirmation} />}
      contentStyle={styles.content}
    >
      <MascotBubble mood="concerned">{t('settings.deleteAccount.intro')}</MascotBubble>
      <Button
        variant="secondary"
        icon="archive-outline"
        label={t('settings.deleteAccount.backUpFirst')}
        onPress={() => navigation.navigate('Backup')}
      />
      <TextField
        ref={passwordInput}
        isPassword
        label={t('settings.deleteAccount.password')}
        hint={t('settings.deleteAccount.passwordHint')}
        error={error === null ? undefined : t(`settings.deleteAccount.errors.${error}`)}
        value={password}
        onChangeText={changePassword}
        onSubmitEditing={requestConfirmation}
        autoComplete="current-password"
        returnKeyType="done"
      />
      <ListGroup title={t('settings.deleteAccount.listTitle')} footnote={t('settings.deleteAccount.footnote')}>
        <ListRow icon="person-circle-outline" title={t('settings.deleteAccount.login')} subtitle={user.email} />
        <ListRow icon="receipt-outline" title={t('settings.deleteAccount.entries')} />
        <ListRow icon="settings-outline" title={t('settings.deleteAccount.settings')} />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={deleteAccount.isPending}
        title={t('settings.deleteAccount.confirmTitle')}
        message={t('settings.deleteAccount.confirmMessage')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        onConfirm={() => deleteAccount.mutate(password, { onError: showFailure })}
        onCancel={() => setIsConfirming(false)}
      >
        <Text variant="caption" weight="medium" align="center">
          {isolateLtr(user.email)}
        </Text>
      </ConfirmDialog>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gutter } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown between the message and the buttons, for example a password field. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive, isLoading, children } = props;
  const { t } = useTranslation();
  // The buttons stay on screen during the closing animation, where a second tap must not act again.
  const isInteractive = isVisible && !isLoading;

  function confirmAction(): void {
    if (isInteractive) props.onConfirm();
  }

  function cancelAction(): void {
    if (isInteractive) props.onCancel();
  }

  return (
    <Overlay isVisible={isVisible} onClose={cancelAction} onHidden={props.onHidden} position="center">
      <Card variant="raised" style={styles.dialog}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              onPress={confirmAction}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              disabled={isLoading}
              onPress={cancelAction}
            />
          </View>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '100%', maxWidth: 360, flexShrink: 1 },
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});

import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DirectionRoot } from '../../theme/DirectionRoot';
import { useTheme } from '../../theme/theme';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';

export interface OverlayProps {
  isVisible: boolean;
  /** Called on a backdrop press, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present another modal or a share sheet before then. */
  onHidden?: () => void;
  position: 'bottom' | 'center';
  children: ReactNode;
}

/** The modal layer under sheets and dialogs: backdrop, layout direction and keyboard avoidance. */
export function Overlay({ isVisible, onClose, onHidden, position, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isSliding = position === 'bottom' && !isMotionReduced;
  // `onModalHide` fires before iOS has dismissed the view controller. `onDismiss` fires after it, and only on iOS.
  const hiddenProps = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      {...hiddenProps}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={DURATIONS_MS.medium}
      animationOutTiming={DURATIONS_MS.short}
      backdropTransitionOutTiming={DURATIONS_MS.short}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={{ flex: 1, backgroundColor: colors.backdrop }} />
      }
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <DirectionRoot
          // A flattened view has no native view to receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.layer, styles[position], { paddingTop: insets.top + SPACING.md }]}
        >
          {children}
        </DirectionRoot>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', alignItems: 'center', padding: SPACING.xl },
});

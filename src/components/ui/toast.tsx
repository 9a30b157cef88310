import type { ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useChromeFontScaleLimit } from './useChromeFontScaleLimit';

interface ToastOptions {
  message: string;
  type?: 'success' | 'error' | 'info';
}

/** Keeps a toast below the header, whose height grows with the font scale. */
const HEADER_CLEARANCE = 72;
const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;

const TYPE_ICONS = {
  success: { name: 'checkmark-circle', color: 'positive' },
  error: { name: 'alert-circle', color: 'negative' },
  info: { name: 'information-circle', color: 'primary' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

function ToastCard({ message, type = 'success' }: ToastOptions): ReactNode {
  const styles = useStyles();

  return (
    <Animated.View testID="toast" role="alert" entering={FadeInUp.duration(DURATIONS_MS.short)} style={styles.card}>
      <Icon {...TYPE_ICONS[type]} size={22} />
      <Text style={styles.message}>{message}</Text>
    </Animated.View>
  );
}

const TOAST_RENDERERS = { default: ({ props }: { props: ToastOptions }) => <ToastCard {...props} /> };

/** Rendered once, after the navigator. An open sheet or dialog covers it. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const headerScale = Math.min(Math.max(fontScale, 1), useChromeFontScaleLimit());
  return (
    <ToastManager
      config={TOAST_RENDERERS}
      useModal={false}
      showProgressBar={false}
      position="top"
      topOffset={insets.top + HEADER_CLEARANCE * headerScale}
    />
  );
}

export function showToast(options: ToastOptions): void {
  const visibilityTime = options.type === 'error' ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS;
  Toast.show({ type: 'default', props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(options.message);
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADII.card,
    backgroundColor: colors.thumb,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getActiveInputMode } from '../../../domain/voice/voiceState';
import { useHoldGesture } from '../../hooks/voice/useHoldGesture';
import { useVoiceController } from '../../hooks/voice/useVoiceController';
import { useVoiceState } from '../../hooks/voice/useVoiceState';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS, RADII } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

const SIZE = 48;
const ACTIVE_SCALE = 1.15;
const ACTIVE_HALO_SCALE = 1.4;
const TIMING = { duration: DURATIONS_MS.short };

export function MicButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { press, dispatch } = useVoiceController();
  const inputMode = useVoiceState(getActiveInputMode);
  const holdGesture = useHoldGesture();
  const isActive = inputMode !== null;
  const label = t(isActive ? 'voice.stopAndSend' : 'voice.record');

  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isActive ? ACTIVE_HALO_SCALE : 0.9, TIMING) }],
  }));
  const buttonStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isActive ? ACTIVE_SCALE : 1, TIMING) }],
  }));

  function toggleRecording(): void {
    if (isActive) dispatch({ type: 'end', reason: 'release' });
    else press('tap');
  }

  return (
    <GestureDetector gesture={holdGesture}>
      {/* A double tap calls onAccessibilityTap with VoiceOver, and the `activate` action with TalkBack. */}
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={isActive ? undefined : t('voice.recordHint')}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={toggleRecording}
        onAccessibilityTap={toggleRecording}
        collapsable={false}
        style={styles.target}
      >
        <Animated.View style={[styles.halo, haloStyle]} />
        <Animated.View style={[styles.button, buttonStyle]}>
          <Icon name={inputMode === 'tap' ? 'stop' : 'mic'} size={22} color="onFill" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { width: SIZE, height: SIZE },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.full,
    backgroundColor: applyOpacity(colors.primary, 0.2),
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primaryFill,
  },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getActiveInputMode } from '../../../domain/voice/voiceState';
import { useSlideProgress } from '../../hooks/voice/useSlideProgress';
import { useVoiceController } from '../../hooks/voice/useVoiceController';
import { useVoiceState } from '../../hooks/voice/useVoiceState';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';

const SLIDE_DISTANCE = 56;
/** The window width, at the default text size, that fits both instructions. */
const FULL_HINT_MIN_WIDTH = 380;

function SlideHint(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fontScaleLimit = useChromeFontScaleLimit();
  const slideProgress = useSlideProgress();

  const instructionStyle = useAnimatedStyle(() => ({
    opacity: 1 - slideProgress.get() * 2,
    transform: [{ translateX: slideProgress.get() * (isRtl ? SLIDE_DISTANCE : -SLIDE_DISTANCE) }],
  }));
  const warningStyle = useAnimatedStyle(() => ({ opacity: slideProgress.get() * 3 - 1 }));

  return (
    <>
      <Animated.View style={[styles.row, instructionStyle]}>
        <Icon name="chevron-back" size={16} color="textSecondary" />
        <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={fontScaleLimit} style={styles.text}>
          {t(width / fontScale >= FULL_HINT_MIN_WIDTH ? 'voice.slideOrRelease' : 'voice.slideToCancel')}
        </Text>
      </Animated.View>
      <Animated.View aria-hidden style={[styles.row, styles.warning, warningStyle]}>
        <Icon name="trash-outline" size={18} color="onNegativeTint" />
        <Text color="onNegativeTint" numberOfLines={1} maxFontSizeMultiplier={fontScaleLimit} style={styles.text}>
          {t('voice.keepSliding')}
        </Text>
      </Animated.View>
    </>
  );
}

/** Covers its parent, the composer's text field, while recording. */
export function RecordingHint(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispatch } = useVoiceController();
  const inputMode = useVoiceState(getActiveInputMode);
  if (inputMode === null) return null;

  return (
    <View style={styles.cover}>
      {inputMode === 'hold' ? (
        <SlideHint />
      ) : (
        <Button
          variant="textDestructive"
          size="small"
          icon="trash-outline"
          label={t('voice.cancelRecording')}
          onPress={() => dispatch({ type: 'end', reason: 'cancel' })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.raised,
    backgroundColor: colors.field,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingHorizontal: SPACING.md },
  text: { flexShrink: 1 },
  warning: { ...StyleSheet.absoluteFill, backgroundColor: colors.negativeTint },
}));

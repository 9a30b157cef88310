import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';

import { MAX_RECORDING_MS, type VoiceState } from '../../../domain/voice/voiceState';
import { useSettings } from '../../hooks/useSettings';
import { useVoicePhase } from '../../hooks/voice/useVoicePhase';
import { useVoiceState } from '../../hooks/voice/useVoiceState';
import { formatDuration } from '../../locales/formatDuration';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { RecordingDial } from './RecordingDial';

const LIMIT_SECONDS = MAX_RECORDING_MS / 1000;
const COUNTDOWN_SECONDS = 5;
const MAX_DIAL_SIZE = 216;
const MIN_DIAL_SIZE = 72;
/** The height of the sheet without the dial, at the default text size. */
const CAPTIONS_HEIGHT = 150;
/** The font's digits are proportional, so the timer has a fixed width. */
const TIMER_WIDTH = 30;

/** Returns null until the recorder has started. */
function getElapsedSeconds({ capture }: VoiceState): number | null {
  return capture.status === 'recording' ? Math.floor(capture.durationMs / 1000) : null;
}

function SheetContent({ availableHeight }: { availableHeight: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const voiceLanguage = useSettings((settings) => settings.voiceLang);
  const elapsedSeconds = useVoiceState(getElapsedSeconds);
  const remainingSeconds = LIMIT_SECONDS - (elapsedSeconds ?? 0);
  const isNearLimit = remainingSeconds <= COUNTDOWN_SECONDS;
  const dialSize = Math.max(MIN_DIAL_SIZE, Math.min(MAX_DIAL_SIZE, availableHeight - CAPTIONS_HEIGHT * fontScale));
  const title = t(elapsedSeconds === null ? 'voice.starting' : 'voice.listening');

  return (
    <Animated.View entering={FadeIn.duration(DURATIONS_MS.short)} style={styles.backdrop}>
      <Animated.View entering={FadeInDown.duration(DURATIONS_MS.medium)} style={styles.sheet}>
        <RecordingDial size={dialSize} isNearLimit={isNearLimit} />
        <Text variant="title" align="center" color={isNearLimit ? 'warning' : 'text'} style={styles.title}>
          {isNearLimit ? t('voice.countdown', { seconds: remainingSeconds }) : title}
        </Text>
        <View accessible style={styles.caption}>
          <Text variant="caption" color="textSecondary" align="center" style={{ minWidth: TIMER_WIDTH * fontScale }}>
            {formatDuration(elapsedSeconds ?? 0)}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.limit}>
            {t(`voice.limit.${voiceLanguage}`, { limit: formatDuration(LIMIT_SECONDS) })}
          </Text>
        </View>
      </Animated.View>
    </Animated.View>
  );
}

/** Covers its parent, the message list, while recording. */
export function RecordingSheet(): ReactNode {
  const styles = useStyles();
  const isListening = useVoicePhase() === 'listening';
  const [height, setHeight] = useState(0);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {isListening && <SheetContent availableHeight={height} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  area: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: applyOpacity(colors.background, 0.72) },
  sheet: {
    alignItems: 'center',
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
    borderTopLeftRadius: RADII.raised + SPACING.sm,
    borderTopRightRadius: RADII.raised + SPACING.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  title: { marginTop: SPACING.lg },
  caption: { flexDirection: 'row', gap: 2 },
  limit: { flexShrink: 1 },
}));

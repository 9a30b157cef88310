import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { UnsentClip, VoiceHint } from '../../../domain/voice/voiceState';
import { useDependencies } from '../../hooks/useDependencies';
import { useVoiceController } from '../../hooks/voice/useVoiceController';
import { useVoiceState } from '../../hooks/voice/useVoiceState';
import { formatDuration } from '../../locales/formatDuration';
import { getClipSeconds } from '../../services/voice/submitRecording';
import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import type { MascotMood } from '../ui/MascotArt';
import { MascotBubble } from '../ui/MascotBubble';
import { Text } from '../ui/Text';

const HINT_TIMEOUT_MS = 8000;
const MOOD_BY_HINT: Partial<Record<VoiceHint, MascotMood>> = { permissionGranted: 'happy', tooShort: 'neutral' };

interface NoticeBubbleProps {
  message: string;
  mood: MascotMood;
  /** The buttons under the message. */
  children?: ReactNode;
}

function NoticeBubble({ message, mood, children }: NoticeBubbleProps): ReactNode {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.short)} style={styles.notice}>
      <MascotBubble mood={mood}>
        <Text>{message}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </MascotBubble>
    </Animated.View>
  );
}

function HintNotice({ hint }: { hint: VoiceHint }): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useVoiceController();
  const { device } = useDependencies();
  const hasActions = hint === 'permissionDenied';

  useEffect(() => {
    if (hasActions) return;
    const timer = setTimeout(() => dispatch({ type: 'dismissHint' }), HINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hint, hasActions, dispatch]);

  return (
    <NoticeBubble message={t(`voice.hints.${hint}`)} mood={MOOD_BY_HINT[hint] ?? 'concerned'}>
      {hasActions && (
        <>
          <Button size="small" label={t('common.openSettings')} onPress={() => void device.openSettings()} />
          <Button
            size="small"
            variant="secondary"
            label={t('voice.later')}
            onPress={() => dispatch({ type: 'dismissHint' })}
          />
        </>
      )}
    </NoticeBubble>
  );
}

function UnsentNotice({ clip, reason }: UnsentClip): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useVoiceController();
  const isInterrupted = reason === 'interrupted';
  const message = t(`voice.unsent.${reason}`, { duration: formatDuration(getClipSeconds(clip)) });

  return (
    <NoticeBubble message={message} mood={isInterrupted ? 'neutral' : 'concerned'}>
      <Button
        size="small"
        icon={isInterrupted ? 'arrow-up' : 'refresh'}
        label={t(isInterrupted ? 'voice.sendClip' : 'voice.retry')}
        onPress={() => dispatch({ type: 'retry' })}
      />
      <Button
        size="small"
        variant="secondary"
        label={t('common.discard')}
        onPress={() => dispatch({ type: 'discard' })}
      />
    </NoticeBubble>
  );
}

/** The mascot's notices about recording. They are not part of the chat history. */
export function VoiceNotice(): ReactNode {
  const hint = useVoiceState((state) => state.hint);
  const unsentClip = useVoiceState((state) => (state.capture.status === 'idle' ? state.unsentClips[0] : undefined));

  return (
    <>
      {unsentClip && <UnsentNotice {...unsentClip} />}
      {hint && <HintNotice hint={hint} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, marginTop: SPACING.xs },
}));

import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { toLocalDate } from '../../../domain/calendar';
import type { Clip, UnsentReason, VoiceHint } from '../../../domain/voice/voiceState';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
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
const DOUBLE_TAP_INTERVAL_MS = 500;
const MOOD_BY_HINT: Partial<Record<VoiceHint, MascotMood>> = { permissionGranted: 'happy', tooShort: 'neutral' };

interface NoticeBubbleProps {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  mood: MascotMood;
  /** The buttons under the message. */
  children?: ReactNode;
}

function NoticeBubble({ message, detail, mood, children }: NoticeBubbleProps): ReactNode {
  const styles = useStyles();
  const announcement = detail ? `${message} ${detail}` : message;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.short)} style={styles.notice}>
      <MascotBubble mood={mood}>
        <Text>{message}</Text>
        {detail ? (
          <Text variant="caption" weight="semibold" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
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

interface UnsentNoticeProps {
  clip: Clip;
  reason: UnsentReason;
  onDiscard: () => void;
}

function UnsentNotice({ clip, reason, onDiscard }: UnsentNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useVoiceController();
  const { formatDate } = useFormatters();
  const laterClipCount = useVoiceState((state) => state.clipQueue.length - 1);
  const hasQueueFullHint = useVoiceState((state) => state.hint === 'queueFull');
  const isFailure = reason !== 'interrupted' && reason !== 'restored';
  const message = t(`voice.unsent.${reason}`, {
    duration: formatDuration(getClipSeconds(clip)),
    date: formatDate(toLocalDate(new Date(clip.recordedAt))),
  });
  const laterClipsText = laterClipCount > 0 ? t('voice.laterClipCount', { count: laterClipCount }) : undefined;
  const detail = hasQueueFullHint ? t('voice.hints.queueFull') : laterClipsText;

  return (
    <NoticeBubble message={message} detail={detail} mood={isFailure ? 'concerned' : 'neutral'}>
      <Button
        size="small"
        icon={isFailure ? 'refresh' : 'arrow-up'}
        label={t(isFailure ? 'voice.retry' : 'voice.sendClip')}
        onPress={() => dispatch({ type: 'retry' })}
      />
      <Button size="small" variant="secondary" label={t('common.discard')} onPress={onDiscard} />
    </NoticeBubble>
  );
}

/** The mascot's notices about recording. They are not part of the chat history. */
export function VoiceNotice(): ReactNode {
  const styles = useStyles();
  const hint = useVoiceState((state) => state.hint);
  const firstClip = useVoiceState((state) => (state.capture.status === 'idle' ? state.clipQueue[0] : undefined));
  const unsentReason = firstClip?.unsentReason;
  const isHintInUnsentNotice = hint === 'queueFull' && Boolean(unsentReason);
  const { dispatch } = useVoiceController();
  const lastDiscardMs = useRef(-Infinity);

  /** The next clip's notice appears at the same position, where the second tap of a double tap would discard it. */
  function discardClip(): void {
    if (performance.now() - lastDiscardMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastDiscardMs.current = performance.now();
    dispatch({ type: 'discard' });
  }

  return (
    <ScrollView style={styles.container} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      {unsentReason && (
        <UnsentNotice key={firstClip.clip.id} clip={firstClip.clip} reason={unsentReason} onDiscard={discardClip} />
      )}
      {hint && !isHintInUnsentNotice && <HintNotice hint={hint} />}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 0 },
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  detail: { marginTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, marginTop: SPACING.xs },
}));

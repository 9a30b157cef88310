import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { useMessageQueueState } from '../../hooks/chat/useMessageQueueState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDuration } from '../../locales/formatDuration';
import type { ChatRow } from '../../services/chat/chatPage';
import { LIGHT_COLORS, mixColors, type ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MessageText } from './MessageText';

interface FootnoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  accessibilityLabel?: string;
}

function Footnote({ icon, text, color = 'textSecondary', accessibilityLabel = text }: FootnoteProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.footnote}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" color={color} style={styles.footnoteText}>
        {text}
      </Text>
    </View>
  );
}

function QueueActions({ messageId, canRetry }: { messageId: string; canRetry: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { retry, discard } = useMessageActions(messageId);

  return (
    <View style={styles.actions}>
      {canRetry && (
        <Button size="small" variant="secondary" icon="refresh" label={t('chat.message.retry')} onPress={retry} />
      )}
      <Button size="small" variant="neutral" label={t('common.discard')} onPress={discard} />
    </View>
  );
}

export function UserMessage({ row: { message, queueStatus } }: { row: ChatRow }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isPending = useMessageQueueState(({ liveMessageIds, answeredMessageId, failure }) => {
    // `queueStatus` stays 'pending' from the commit of the reply until the history reloads.
    const isAnswered = answeredMessageId === message.id && isOnline && failure === null;
    return queueStatus === 'pending' && !liveMessageIds.includes(message.id) && !isAnswered;
  });
  const isStalled = useMessageQueueState(({ failure }) => isPending && failure !== null);
  const isFailed = queueStatus === 'failed';
  const duration = message.audioDurationSec === null ? null : formatDuration(message.audioDurationSec);

  return (
    <View style={styles.row}>
      <View style={[styles.bubble, (isPending || isFailed) && styles.queuedBubble]}>
        <MessageText selectable language={message.language} color="onFill">
          {message.text}
        </MessageText>
      </View>
      {duration !== null && (
        <Footnote icon="mic" text={duration} accessibilityLabel={t('chat.message.voiceDuration', { duration })} />
      )}
      {isPending && <Footnote icon="time-outline" text={t('chat.message.pending')} />}
      {isFailed && <Footnote icon="alert-circle" color="negative" text={t('chat.message.failed')} />}
      {(isFailed || isStalled) && <QueueActions messageId={message.id} canRetry={isFailed} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-end', gap: SPACING.xs, paddingStart: 56 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomEndRadius: 6,
    backgroundColor: colors.primaryFill,
  },
  queuedBubble: { backgroundColor: mixColors(colors.primaryFill, LIGHT_COLORS.textSecondary, 0.6) },
  footnote: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  footnoteText: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm },
}));

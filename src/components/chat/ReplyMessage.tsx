import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { ChatAttachment } from '../../../domain/chat';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import type { ChatRow } from '../../services/chat/chatPage';
import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';
import { GroupAttachmentView } from '../groupChat/GroupAttachmentView';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { MascotBubble } from '../ui/MascotBubble';
import { useRowWidthClass } from '../ui/useRowWidthClass';
import { CoinBurst } from './CoinBurst';
import { EntryCard } from './EntryCard';
import { MessageText } from './MessageText';

/** The avatar's width and its gap, so that cards align with the bubble. */
const ATTACHMENT_INSET = 46;
/** Buttons and badges, which keep the inset on a narrow screen. */
const COMPACT_KINDS: readonly ChatAttachment['kind'][] = ['retry', 'splitQuestion', 'splitAnswer'];
const ENTERING = FadeInDown.duration(DURATIONS_MS.medium);

function RetryButton({ replyId }: { replyId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { retry } = useMessageActions(replyId);
  return (
    <Button
      size="small"
      icon="refresh"
      label={t('chat.message.retry')}
      onPress={retry}
      style={styles.compactAttachment}
    />
  );
}

/** A second card with the same figures would read as a duplicate entry. */
function SupersededBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.compactAttachment}>
      <Badge icon="arrow-down" label={t('chat.card.superseded')} />
    </View>
  );
}

function renderAttachment(
  { message, entries, supersededIndexes }: ChatRow,
  attachment: ChatAttachment,
  attachmentIndex: number
): ReactNode {
  const location = { messageId: message.id, attachmentIndex };
  if (supersededIndexes.includes(attachmentIndex)) return <SupersededBadge key={attachmentIndex} />;
  if (attachment.kind === 'retry') return <RetryButton key={attachmentIndex} replyId={message.id} />;
  if (attachment.kind !== 'entry') {
    return <GroupAttachmentView key={attachmentIndex} {...location} attachment={attachment} />;
  }
  const entry = entries.find(({ transaction }) => transaction.id === attachment.transactionId);
  return <EntryCard key={attachmentIndex} location={location} attachment={attachment} entry={entry} />;
}

/** `isNew` plays the arrival animations. */
export function ReplyMessage({ row, isNew }: { row: ChatRow; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useRowWidthClass() !== 'regular';
  const { message, quotedText, supersededIndexes } = row;
  const hasCard = message.attachments.some(
    ({ kind }, index) => !COMPACT_KINDS.includes(kind) && !supersededIndexes.includes(index)
  );
  const quoteLabel = quotedText === null ? null : t('chat.message.replyTo', { text: quotedText });
  const label = [t(`chat.moods.${message.mood}`), quoteLabel, message.text].filter(Boolean).join('. ');

  return (
    <View style={[styles.row, !isNarrow && styles.wideRow]}>
      <View accessible aria-label={label}>
        <MascotBubble mood={message.mood} isAnimated={isNew}>
          {quotedText !== null && (
            <View style={styles.quote}>
              <MessageText language={message.language} variant="caption" color="onPrimaryTint" numberOfLines={2}>
                {quotedText}
              </MessageText>
            </View>
          )}
          <MessageText language={message.language}>{message.text}</MessageText>
        </MascotBubble>
      </View>
      {message.attachments.length > 0 && (
        // The key remounts the cards when the list recycles this row, so that no card shows another message's state.
        <Animated.View
          key={message.id}
          entering={isNew ? ENTERING : undefined}
          style={[styles.attachments, !(isNarrow && hasCard) && styles.inset]}
        >
          {message.attachments.map((attachment, index) => renderAttachment(row, attachment, index))}
        </Animated.View>
      )}
      {isNew && message.mood === 'celebrate' && <CoinBurst />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 6 },
  wideRow: { marginEnd: SPACING.md },
  quote: { marginBottom: 6, paddingStart: SPACING.sm, borderStartWidth: 3, borderStartColor: colors.primary },
  attachments: { gap: 6 },
  inset: { marginStart: ATTACHMENT_INSET },
  compactAttachment: { alignSelf: 'flex-start' },
}));

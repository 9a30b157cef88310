import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAutoScroll } from '../../hooks/chat/useAutoScroll';
import type { ChatRow } from '../../services/chat/chatPage';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { MessageRow } from './MessageRow';
import { ThinkingBubble } from './ThinkingBubble';

const CONTENT_POSITION = { startRenderingFromBottom: true };

interface MessageListProps {
  /** Oldest first. */
  rows: ChatRow[];
  onLoadOlderRows: () => void;
}

function renderRow({ item }: { item: ChatRow }): ReactElement {
  return <MessageRow row={item} />;
}

function getRowKey({ message }: ChatRow): string {
  return message.id;
}

function getRowType({ message }: ChatRow): string {
  return `${message.role}.${message.attachments[0]?.kind ?? 'text'}`;
}

export function MessageList({ rows, onLoadOlderRows }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const { isFollowingEnd, pinToEnd, listProps } = useAutoScroll(listRef, rows.at(-1)?.message.id);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="chat-messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListFooterComponent={ThinkingBubble}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={onLoadOlderRows}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {!isFollowingEnd && (
        <View style={styles.scrollButton}>
          <IconButton variant="text" icon="chevron-down" label={t('chat.message.scrollToLatest')} onPress={pinToEnd} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { flex: 1 },
  scrollButton: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.full,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));

import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessageQueueState } from '../../hooks/chat/useMessageQueueState';
import { useFormatters } from '../../hooks/useFormatters';
import type { ChatRow } from '../../services/chat/chatPage';
import { SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { ReplyMessage } from './ReplyMessage';
import { UserMessage } from './UserMessage';

interface MessageRowProps {
  row: ChatRow;
}

/** A row is a new object whenever its index in the page changes, so rows are compared by value. */
function arePropsEqual(previous: MessageRowProps, next: MessageRowProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const MessageRow = memo(function MessageRow({ row }: MessageRowProps): ReactNode {
  const { formatRelativeDay } = useFormatters();
  const isNew = useMessageQueueState(({ answeredMessageId }) => answeredMessageId === row.message.replyToId);

  return (
    <View style={styles.row}>
      {row.separatorDate !== null && (
        <Text role="heading" variant="caption" color="textSecondary" align="center" style={styles.separator}>
          {formatRelativeDay(row.separatorDate, 'full')}
        </Text>
      )}
      {row.message.role === 'user' ? <UserMessage row={row} /> : <ReplyMessage row={row} isNew={isNew} />}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  separator: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

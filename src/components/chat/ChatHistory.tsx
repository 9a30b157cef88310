import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useChatPage } from '../../hooks/chat/useChatPage';
import { useReplyFeedback } from '../../hooks/chat/useReplyFeedback';
import { RADII, SPACING } from '../../theme/tokens';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { MessageList } from './MessageList';
import { Welcome, type WelcomeProps } from './Welcome';

function HistorySkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.userSkeleton}>
        <Skeleton width="55%" height={42} radius={RADII.card} />
      </View>
      <Skeleton width="75%" height={62} radius={RADII.card} />
      <Skeleton width="85%" height={106} radius={RADII.card} />
    </View>
  );
}

function HistoryError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { isShort } = useWindowSizeClass();
  return (
    <ScrollView contentContainerStyle={styles.error}>
      <ErrorState onRetry={onRetry} isCompact={isShort} />
    </ScrollView>
  );
}

/** Memoized, so that typing in the composer renders no message row. */
export const ChatHistory = memo(function ChatHistory({ onSelectExample }: WelcomeProps): ReactNode {
  const { query, loadOlderRows } = useChatPage();
  useReplyFeedback();

  if (query.isError) return <HistoryError onRetry={() => void query.refetch()} />;
  if (query.isPending) return <HistorySkeleton />;
  if (query.data.rows.length === 0) return <Welcome onSelectExample={onSelectExample} />;
  return <MessageList rows={query.data.rows} onLoadOlderRows={loadOlderRows} />;
});

const styles = StyleSheet.create({
  error: { flexGrow: 1, justifyContent: 'center' },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  userSkeleton: { alignItems: 'flex-end' },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useChatPage } from '../../hooks/chat/useChatPage';
import { useReplyFeedback } from '../../hooks/chat/useReplyFeedback';
import { RADII, SPACING } from '../../theme/tokens';
import { QueryBoundary } from '../common/QueryBoundary';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { MessageList } from './MessageList';
import { ThinkingBubble } from './ThinkingBubble';

const EXAMPLE_NAMES = ['expense', 'income', 'several'] as const;

interface ChatHistoryProps {
  /** Puts an example into the composer. It is not sent, because it is not the user's real spending. */
  onSelectExample: (text: string) => void;
}

function Welcome({ onSelectExample }: ChatHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowSizeClass();
  const examples = EXAMPLE_NAMES.slice(0, isShort ? 2 : undefined).map((name) => t(`chat.welcome.examples.${name}`));

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.welcome}>
        <EmptyState
          isCompact={isShort}
          mood="happy"
          title={t('chat.welcome.title')}
          message={t('chat.welcome.message')}
        >
          <View style={styles.examples}>
            {examples.map((example) => (
              <Chip key={example} label={example} onPress={() => onSelectExample(example)} />
            ))}
          </View>
        </EmptyState>
      </ScrollView>
      <ThinkingBubble />
    </>
  );
}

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

/** Memoized, so that typing in the composer renders no message row. */
export const ChatHistory = memo(function ChatHistory({ onSelectExample }: ChatHistoryProps): ReactNode {
  const { query, loadOlderRows } = useChatPage();
  const { isShort } = useWindowSizeClass();
  useReplyFeedback();

  return (
    <QueryBoundary query={query} fallback={<HistorySkeleton />} isCompact={isShort}>
      {({ rows }) =>
        rows.length === 0 ? (
          <Welcome onSelectExample={onSelectExample} />
        ) : (
          <MessageList rows={rows} onLoadOlderRows={loadOlderRows} />
        )
      }
    </QueryBoundary>
  );
});

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  examples: { alignItems: 'center', marginTop: SPACING.xs },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: SPACING.md, padding: SPACING.lg },
  userSkeleton: { alignItems: 'flex-end' },
});

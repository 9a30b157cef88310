import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasVoiceActivity } from '../../hooks/chat/useHasVoiceActivity';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { ThinkingBubble } from './ThinkingBubble';

const EXAMPLE_NAMES = ['expense', 'income', 'several'] as const;

export interface WelcomeProps {
  /** Puts an example into the composer. It is not sent, because it is not the user's real spending. */
  onSelectExample: (text: string) => void;
}

/** The empty chat. The greeting hides while a voice notice or the thinking bubble would cut it off. */
export function Welcome({ onSelectExample }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowSizeClass();
  const hasVoiceActivity = useHasVoiceActivity();
  const shortExampleCount = useWindowDimensions().fontScale > 1 ? 1 : 2;
  const examples = EXAMPLE_NAMES.slice(0, isShort ? shortExampleCount : undefined).map((name) =>
    t(`chat.welcome.examples.${name}`)
  );

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!hasVoiceActivity && (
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
        )}
      </ScrollView>
      <ThinkingBubble />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  examples: { alignItems: 'center', marginTop: SPACING.xs },
});

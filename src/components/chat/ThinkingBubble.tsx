import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Language } from '../../../domain/text';
import { useProcessingText } from '../../hooks/chat/useProcessingText';
import { useThinkingLanguage } from '../../hooks/chat/useThinkingLanguage';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';
import { MascotBubble } from '../ui/MascotBubble';
import { MessageText } from './MessageText';

const ENTERING = FadeIn.duration(DURATIONS_MS.short);

function ProcessingLine({ language }: { language: Language }): ReactNode {
  const text = useProcessingText(language);
  if (text === null) return null;

  return (
    <Animated.View testID="thinking-bubble" aria-busy entering={ENTERING} style={styles.row}>
      <MascotBubble mood="neutral" isAnimated>
        <MessageText language={language} color="onPrimaryTint">
          {text}
        </MessageText>
      </MascotBubble>
    </Animated.View>
  );
}

/** Renders nothing unless a message is being transcribed or parsed. */
export function ThinkingBubble(): ReactNode {
  const language = useThinkingLanguage();
  return language === null ? null : <ProcessingLine language={language} />;
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg, paddingVertical: 6 } });

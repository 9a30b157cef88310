import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Mascot } from '../ui/Mascot';
import { Text } from '../ui/Text';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';

interface BudgetPromptProps {
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** Replaces the allowance figure while there is nothing to calculate it from. */
export function BudgetPrompt({ title, message, children }: BudgetPromptProps): ReactNode {
  const { isNarrow } = useWindowSizeClass();

  return (
    <View style={styles.prompt}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="section">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
        <Mascot mood="neutral" size={isNarrow ? 54 : 66} isAnimated />
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

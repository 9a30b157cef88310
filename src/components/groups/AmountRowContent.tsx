import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface AmountRowContentProps {
  leading: ReactNode;
  title: string;
  amount: ReactNode;
  caption: string;
  /** Shown under the amount, or on its own line when it does not fit beside `caption`. */
  endCaption?: string;
}

/** The captions run under the amount, so a long amount takes width only from the title. */
export function AmountRowContent({ leading, title, amount, caption, endCaption }: AmountRowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {amount}
        </View>
        <View style={[styles.line, styles.captions]}>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
          {endCaption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {endCaption}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: LIST_ROW_INSET,
    paddingVertical: 11,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.sm },
  captions: { flexWrap: 'wrap' },
  caption: { flexShrink: 1 },
});

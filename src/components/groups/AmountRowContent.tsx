import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { AmountLine } from '../common/AmountLine';
import { useRowWidthClass } from '../ui/useRowWidthClass';

interface AmountRowContentProps {
  /** Omitted when the text needs the whole row. */
  leading: ReactNode;
  title: string;
  amount: ReactNode;
  caption: string;
  /** Shown under the amount, or on its own line when it does not fit beside `caption`. */
  endCaption?: string;
}

/** The captions run under the amount, so a long amount takes width only from the title. */
export function AmountRowContent({ leading, title, amount, caption, endCaption }: AmountRowContentProps): ReactNode {
  const widthClass = useRowWidthClass();

  return (
    <View style={styles.row}>
      {widthClass !== 'minimal' && leading}
      <View style={styles.fill}>
        <AmountLine title={title} amount={amount} />
        <View style={styles.captions}>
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
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  caption: { flexShrink: 1 },
});

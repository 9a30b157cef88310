import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** Fits one long word, such as "Abdulrahman", at the default text size. */
const MIN_TITLE_WIDTH = 100;
const MAX_CHARACTER_WIDTH = 13;
/** A larger basis would exceed the line on a narrow phone. */
const MAX_BASIS_SCALE = 1.5;

interface AmountLineProps {
  title: string;
  titleColor?: ColorName;
  amount: ReactNode;
}

/** A title and its amount. The amount wraps to the next line when it would leave the title too little width. */
export function AmountLine({ title, titleColor, amount }: AmountLineProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const titleWidth = Math.min(MIN_TITLE_WIDTH, title.length * MAX_CHARACTER_WIDTH);

  return (
    <View style={styles.line}>
      <Text
        variant="label"
        color={titleColor}
        numberOfLines={2}
        style={[styles.title, { flexBasis: titleWidth * Math.min(fontScale, MAX_BASIS_SCALE) }]}
      >
        {title}
      </Text>
      {amount}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm },
  // With flexShrink too, Yoga would ignore the basis of the only flexible child, and the line would never wrap.
  title: { flexGrow: 1 },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface ChartCardProps {
  title: string;
  /** Shown opposite the title, or under it when both do not fit. */
  caption?: ReactNode;
  /** Receives the width of the card's content. */
  children: (width: number) => ReactNode;
}

export function ChartCard({ title, caption, children }: ChartCardProps): ReactNode {
  const estimatedWidth = useWindowDimensions().width - 2 * (SPACING.gutter + SPACING.lg);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <View onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)} style={styles.header}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {caption}
      </View>
      {children(measuredWidth || estimatedWidth)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

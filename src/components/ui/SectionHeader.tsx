import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.sm },
});

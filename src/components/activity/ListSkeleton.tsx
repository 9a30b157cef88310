import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { SkeletonList } from '../ui/Skeleton';

/** The loading state of an `EntryList`, with the same gutter. */
export function ListSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <SkeletonList rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs } });

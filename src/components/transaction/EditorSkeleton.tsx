import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { Skeleton } from '../ui/Skeleton';

/** Has the layout of `TransactionEditor`: the type, the amount, the categories and the details. */
export function EditorSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.form}>
      <Skeleton height={48} radius={RADII.full} />
      <Skeleton width="50%" height={60} radius={RADII.card} />
      <Skeleton height={184} radius={RADII.card} />
      <Skeleton height={184} radius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { alignItems: 'center', gap: SPACING.md } });

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border }} />;
}

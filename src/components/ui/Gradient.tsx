import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '../../theme/theme';

export function Gradient(viewProps: ViewProps): ReactNode {
  const { gradient } = useTheme();
  return <LinearGradient {...viewProps} colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} />;
}

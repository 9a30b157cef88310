import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/tokens';

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: TEXT_VARIANTS.tab.fontSize },
  };
}

/** The library reserves room for y-axis labels even when it hides them. */
export function formatEmptyLabel(): string {
  return '';
}

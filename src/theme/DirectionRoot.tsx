import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { getTheme, ThemeContext, useTheme } from './theme';

interface DirectionRootProps extends ViewProps {
  /** Overrides the interface direction, for charts and for text in the other language. */
  isRtl?: boolean;
}

/** Sets the layout direction of its subtree. A modal is a separate native root, so each one needs its own. */
export function DirectionRoot({ isRtl, style, ...viewProps }: DirectionRootProps): ReactNode {
  const parentTheme = useTheme();
  const theme = getTheme(parentTheme.isDark, isRtl ?? parentTheme.isRtl);
  const direction = theme.isRtl ? 'rtl' : 'ltr';
  // Yoga reads the `direction` style; react-native-web reads the `dir` prop.
  const directionProps = { dir: direction, style: [style, { direction } as const] };

  return (
    <ThemeContext value={theme}>
      <View {...viewProps} {...directionProps} />
    </ThemeContext>
  );
}

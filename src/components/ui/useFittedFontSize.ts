import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** An upper bound on the mean advance of an amount's characters in Readex Pro SemiBold, in em. */
const CHARACTER_WIDTH_EM = 0.62;
const MAX_FONT_SCALE = 1.5;

interface FittedFontSize {
  /** Includes the system font scale, so the text must set `allowFontScaling={false}`. */
  fontSize: number;
  /** For a container whose width does not depend on the text. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the largest font size, up to `preferredSize`, at which `characterCount` characters fit on one line. */
export function useFittedFontSize(characterCount: number, preferredSize: number): FittedFontSize {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const scaledSize = preferredSize * Math.min(window.fontScale, MAX_FONT_SCALE);

  return {
    fontSize: Math.min(scaledSize, width / (Math.max(characterCount, 1) * CHARACTER_WIDTH_EM)),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen reports a width of 0.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}

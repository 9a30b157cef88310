import { useWindowDimensions } from 'react-native';

export const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 740;

/** Tells a screen when to shrink its decoration, so that its content fits a small phone. */
export function useWindowSizeClass(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}

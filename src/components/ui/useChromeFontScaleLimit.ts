import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 320;
const MAX_FONT_SCALE = 1.3;

/**
 * Returns the `maxFontSizeMultiplier` for titles and labels that have a fixed share of the window's width. Such text
 * fits `MIN_WINDOW_WIDTH` unscaled, so it can grow in proportion to the window.
 */
export function useChromeFontScaleLimit(): number {
  const { width } = useWindowDimensions();
  return Math.min(Math.max(width / MIN_WINDOW_WIDTH, 1), MAX_FONT_SCALE);
}

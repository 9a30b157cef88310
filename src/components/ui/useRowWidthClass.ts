import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_WIDTH } from './useWindowSizeClass';

/** A window width at the default text size. */
const MIN_NARROW_WIDTH = 290;

/** Classifies the width that a full-width row has for its text, taking the font scale into account. */
export function useRowWidthClass(): 'regular' | 'narrow' | 'minimal' {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return scaledWidth >= MIN_NARROW_WIDTH ? 'narrow' : 'minimal';
}

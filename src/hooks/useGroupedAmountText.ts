import { useState } from 'react';

import { groupAmountText } from '../locales/formatAmount';
import { useFormatters } from './useFormatters';

/**
 * Returns the props of an input whose prefilled `text` has digit groups until the first focus. They are not editable,
 * because deleting a digit of "375,000" would leave a decimal comma.
 */
export function useGroupedAmountText(text: string): { value: string; onFocus: () => void } {
  const { currency } = useFormatters();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  return { value: hasBeenFocused ? text : groupAmountText(text, currency), onFocus: () => setHasBeenFocused(true) };
}

import { useStore } from 'zustand';

import type { Settings } from '../../domain/settings';
import { useSession } from './useSession';

/** `selector` must return a stored value, not a new object. */
export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useSession().settingsStore, selector);
}

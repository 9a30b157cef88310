import { AppState } from 'react-native';

import type { ObservableFlag } from '../ports/device';
import { createObservableFlag } from '../store/observableFlag';

/** iOS's `inactive` state, entered for a call or a system dialog, is not the foreground. */
export function createForegroundFlag(): ObservableFlag {
  const isForeground = createObservableFlag(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setValue(state === 'active'));
  return isForeground;
}

import NetInfo from '@react-native-community/netinfo';

import type { ObservableFlag } from '../ports/device';
import { createObservableFlag } from '../store/observableFlag';

/** An unknown state counts as online, so that a request is attempted. */
export function createOnlineFlag(): ObservableFlag {
  const isOnline = createObservableFlag(true);
  // By default NetInfo polls a third-party URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => isOnline.setValue(state.isConnected !== false));
  return isOnline;
}

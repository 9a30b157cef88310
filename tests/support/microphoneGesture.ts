import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** `fireGestureHandler` always ends the gesture, so a hold is emitted as separate native events. */
async function emitGestureEvent(eventName, payload) {
  const { handlerTag } = getByGestureTestId('microphone');
  await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...payload }));
}

export function pressMicrophone() {
  return emitGestureEvent('onGestureHandlerStateChange', { oldState: State.UNDETERMINED, state: State.BEGAN });
}

export function slideMicrophone(translationX) {
  return emitGestureEvent('onGestureHandlerEvent', { state: State.ACTIVE, translationX });
}

/** A pan that never moved finalizes as FAILED when the finger lifts. */
export function releaseMicrophone() {
  return emitGestureEvent('onGestureHandlerStateChange', { oldState: State.BEGAN, state: State.FAILED });
}

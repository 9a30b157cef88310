import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { Overlay } from './Overlay';

jest.unmock('react-native/Libraries/Modal/Modal');

const ANIMATION_TIMEOUT_MS = 1000;

async function finishAnimation() {
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

async function openAndCloseOverlay(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onHidden = jest.fn();
  const createOverlay = (isVisible) => (
    <Overlay isVisible={isVisible} position="center" onClose={jest.fn()} onHidden={onHidden}>
      <View />
    </Overlay>
  );
  render(createOverlay(true));
  await finishAnimation();
  screen.rerender(createOverlay(false));
  await finishAnimation();
  return onHidden;
}

beforeEach(() => jest.useFakeTimers());

describe('Overlay', () => {
  it('calls onHidden on iOS only after the native dismissal', async () => {
    const onHidden = await openAndCloseOverlay('ios');
    expect(onHidden).not.toHaveBeenCalled();

    fireEvent(screen.root, 'dismiss');

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  it('calls onHidden on Android after the closing animation', async () => {
    const onHidden = await openAndCloseOverlay('android');

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});

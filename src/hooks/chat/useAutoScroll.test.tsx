import { act, renderHook } from '@testing-library/react-native';

import { useAutoScroll } from './useAutoScroll';

const MAX_OFFSET = 2000;

function renderListAtEnd() {
  const scrollToEnd = jest.fn();
  const listRef = { current: { getNativeScrollRef: () => ({ scrollToEnd }) } };
  const { result } = renderHook(() => useAutoScroll(listRef, 'last-row'));
  function scrollTo(y) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: MAX_OFFSET + 500 },
      layoutMeasurement: { height: 500 },
    };
    act(() => result.current.listProps.onScroll({ nativeEvent }));
  }
  scrollTo(MAX_OFFSET);
  scrollToEnd.mockClear();
  return { result, scrollTo, scrollToEnd };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns to the end when the list corrects its offset after a new row', () => {
  const { result, scrollTo, scrollToEnd } = renderListAtEnd();

  scrollTo(MAX_OFFSET - 200);

  expect([result.current.isFollowingEnd, scrollToEnd.mock.calls.length]).toEqual([true, 1]);
});

it('stops following the end when the user drags up directly after a new row', () => {
  const { result, scrollTo } = renderListAtEnd();

  result.current.listProps.onScrollBeginDrag();
  scrollTo(MAX_OFFSET - 200);

  expect(result.current.isFollowingEnd).toBe(false);
});

it('stops following the end when the list scrolls up later without a drag, as with a screen reader', () => {
  const { result, scrollTo } = renderListAtEnd();

  jest.advanceTimersByTime(2000);
  scrollTo(MAX_OFFSET - 200);

  expect(result.current.isFollowingEnd).toBe(false);
});

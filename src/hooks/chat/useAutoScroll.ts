import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 48;

interface AutoScroll {
  /** False once the user has scrolled up, until the list is at its end again. */
  isFollowingEnd: boolean;
  scrollToEnd(): void;
  listProps: {
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
    onContentSizeChange(): void;
    onLayout(): void;
  };
}

/** Keeps the list at its end while rows arrive, cards load and the keyboard opens, unless the user has scrolled up. */
export function useAutoScroll<Row>(listRef: RefObject<FlashListRef<Row> | null>): AutoScroll {
  const [isFollowingEnd, setIsFollowingEnd] = useState(true);
  const lastScroll = useRef({ offset: 0, maxOffset: 0 });

  const scrollToEnd = useCallback(() => {
    setIsFollowingEnd(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  function followEnd(): void {
    if (isFollowingEnd) scrollToEnd();
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    // The list also moves its own offset when its size changes, which is not the user scrolling.
    const isUserScrollingUp = offset < lastScroll.current.offset && maxOffset === lastScroll.current.maxOffset;
    lastScroll.current = { offset, maxOffset };

    if (maxOffset - offset <= END_THRESHOLD) setIsFollowingEnd(true);
    else if (isUserScrollingUp) setIsFollowingEnd(false);
  }

  return { isFollowingEnd, scrollToEnd, listProps: { onScroll, onContentSizeChange: followEnd, onLayout: followEnd } };
}

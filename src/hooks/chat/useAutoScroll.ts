import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 48;
/** The list corrects its offset for up to this long after a jump, or after the page drops its oldest rows. */
const OFFSET_CORRECTION_MS = 1000;

interface AutoScroll {
  /** False once the user has scrolled up, until the list is at its end again. */
  isFollowingEnd: boolean;
  /** Scrolls to the end, and undoes the list's own offset corrections for `OFFSET_CORRECTION_MS` or until a drag. */
  pinToEnd(): void;
  listProps: {
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
    onScrollBeginDrag(): void;
    onContentSizeChange(): void;
    onLayout(): void;
  };
}

/** Keeps the list at its end while rows arrive, cards load and the keyboard opens, unless the user has scrolled up. */
export function useAutoScroll<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  lastRowId: string | undefined
): AutoScroll {
  const [isFollowingEnd, setIsFollowingEnd] = useState(true);
  const lastScroll = useRef({ offset: 0, maxOffset: 0 });
  const correctionDeadlineMs = useRef(0);

  // The scroll event that follows sets `isFollowingEnd`.
  const scrollToEnd = useCallback(() => {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  const pinToEnd = useCallback(() => {
    correctionDeadlineMs.current = performance.now() + OFFSET_CORRECTION_MS;
    scrollToEnd();
  }, [scrollToEnd]);

  useEffect(pinToEnd, [lastRowId, pinToEnd]);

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
    else if (performance.now() < correctionDeadlineMs.current) scrollToEnd();
    else if (isUserScrollingUp) setIsFollowingEnd(false);
  }

  function onScrollBeginDrag(): void {
    correctionDeadlineMs.current = 0;
  }

  return {
    isFollowingEnd,
    pinToEnd,
    listProps: { onScroll, onScrollBeginDrag, onContentSizeChange: followEnd, onLayout: followEnd },
  };
}

import { useRef, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Column } from '../layout';
import { ScrollBody } from './ScrollBody';

interface AnchoredScrollBodyProps {
  /** Content above `children` whose height can change in response to them. */
  header: ReactNode;
  children: ReactNode;
}

/**
 * A `ScrollBody` that keeps `children` at their position on screen when `header` changes height, if
 * the last touch was on them. Otherwise a repeated tap would land on another control.
 */
export function AnchoredScrollBody({ header, children }: AnchoredScrollBodyProps): ReactNode {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffset = useRef(0);
  const headerHeight = useRef(0);
  const isAnchored = useRef(false);

  function compensateHeaderHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const heightChange = layout.height - headerHeight.current;
    headerHeight.current = layout.height;
    if (!isAnchored.current) return;
    scrollOffset.current = Math.max(0, scrollOffset.current + heightChange);
    scrollView.current?.scrollTo({ y: scrollOffset.current, animated: false });
  }

  /** Returns false, which leaves the touch to the control under it. */
  function recordTouch(isOnChildren: boolean): boolean {
    isAnchored.current = isOnChildren;
    return false;
  }

  return (
    <ScrollBody
      ref={scrollView}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
    >
      <Column
        onLayout={compensateHeaderHeight}
        onStartShouldSetResponderCapture={() => recordTouch(false)}
      >
        {header}
      </Column>
      <Column onStartShouldSetResponderCapture={() => recordTouch(true)}>{children}</Column>
    </ScrollBody>
  );
}

import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

const END_THRESHOLD = 40;

/** Scrolls to the end as its content grows, unless the user has scrolled away from the end. */
export function AutoScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isAtEndRef = useRef(true);

  function handleScrollEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    isAtEndRef.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD;
  }

  function scrollToEnd(): void {
    if (isAtEndRef.current) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onScrollBeginDrag={() => (isAtEndRef.current = false)}
      onScrollEndDrag={handleScrollEnd}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      {...props}
    />
  );
}

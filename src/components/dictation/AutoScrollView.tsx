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

  function scrollToEnd(): void {
    if (isAtEndRef.current) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onScrollBeginDrag={() => (isAtEndRef.current = false)}
      onScrollEndDrag={(event) => (isAtEndRef.current = isAtEnd(event))}
      // This also fires after `scrollToEnd`, by when the content may have grown again.
      onMomentumScrollEnd={(event) => (isAtEndRef.current ||= isAtEnd(event))}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      {...props}
    />
  );
}

function isAtEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): boolean {
  const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
  return contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD;
}

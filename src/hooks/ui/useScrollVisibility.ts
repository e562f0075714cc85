import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';

interface ScrollVisibility {
  isVisible: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
  /** For the target view. Its parent must start at the top of the scroll content. */
  onTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks whether the top `minVisibleHeight` points of a view are in a scroll view's viewport. */
export function useScrollVisibility(minVisibleHeight: number): ScrollVisibility {
  const [isVisible, setIsVisible] = useState(true);
  const metricsRef = useRef({ targetY: 0, scrollY: 0, viewportHeight: Infinity });

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { targetY, scrollY, viewportHeight } = Object.assign(metricsRef.current, changes);
    setIsVisible(targetY >= scrollY && targetY + minVisibleHeight <= scrollY + viewportHeight);
  }

  return {
    isVisible,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onScroll: ({ nativeEvent }) => updateMetrics({ scrollY: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
    onTargetLayout: ({ nativeEvent }) => updateMetrics({ targetY: nativeEvent.layout.y }),
  };
}

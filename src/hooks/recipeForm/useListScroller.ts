import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type FlatListProps, type View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

export type MeasurableView = Pick<View, 'measureInWindow'>;

export interface ListScroller<Item> {
  /** For a view with the same frame as the list. */
  viewportRef: RefObject<View | null>;
  listProps: Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> & {
    ref: RefObject<FlatList<Item> | null>;
    onScrollOffsetChange: (offset: number) => void;
  };
  scrollToIndex: (index: number) => void;
  scrollIntoView: (view: MeasurableView | null, bottomMargin?: number) => void;
}

const VIEW_MARGIN = 8;
/** Space below a focused input for its sibling fields, suggestions or error. */
const INPUT_MARGIN = 140;
const RETRY_DELAY_MS = 100;

/**
 * Scrolls a virtualized form, and keeps its focused input above the keyboard. The gesture-handler
 * FlatList overrides `renderScrollComponent`, so it cannot use KeyboardAwareScrollView.
 */
export function useListScroller<Item>(): ListScroller<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const viewportRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const scroller = useMemo<ListScroller<Item>>(() => {
    function scrollIntoView(view: MeasurableView | null, bottomMargin = VIEW_MARGIN): void {
      viewportRef.current?.measureInWindow(
        (_viewportX, viewportY, _viewportWidth, viewportHeight) =>
          view?.measureInWindow((_x, y, _width, height) => {
            const distanceToTop = y - viewportY - VIEW_MARGIN;
            const bottomOverflow = y + height + bottomMargin - (viewportY + viewportHeight);
            const distance = Math.min(distanceToTop, Math.max(0, bottomOverflow));
            if (distance !== 0) {
              listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current + distance });
            }
          })
      );
    }

    function scrollToIndex(index: number): void {
      const itemCount = listRef.current?.props.data?.length ?? 0;
      if (index < itemCount) listRef.current?.scrollToIndex({ index, viewOffset: VIEW_MARGIN });
    }

    return {
      viewportRef,
      listProps: {
        ref: listRef,
        onScrollOffsetChange(offset) {
          scrollOffsetRef.current = offset;
        },
        // The item has no layout yet. Scrolling to its estimated offset renders it.
        onScrollToIndexFailed({ index, averageItemLength }) {
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
        },
      },
      scrollToIndex,
      scrollIntoView,
    };
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scroller.scrollIntoView(TextInput.State.currentlyFocusedInput(), INPUT_MARGIN)
    );
    return () => subscription.remove();
  }, [scroller]);

  return scroller;
}

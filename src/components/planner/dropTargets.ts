import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PlanDay } from '../../types/plan';

/** Window coordinates, as in a gesture event's `absoluteX` and `absoluteY`. */
export interface Point {
  x: number;
  y: number;
}

export type ViewRef = RefObject<View | null>;

interface DropTarget {
  day: PlanDay;
  /** The target's area is the intersection of these views. */
  viewRefs: ViewRef[];
}

const dropTargets = new Set<DropTarget>();

/** Returns the ref of a view that accepts drops for `day`, except where `viewportRef` clips it. */
export function useDropTarget(day: PlanDay, viewportRef?: ViewRef): ViewRef {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const target = { day, viewRefs: viewportRef ? [viewportRef, viewRef] : [viewRef] };
    dropTargets.add(target);
    return () => void dropTargets.delete(target);
  }, [day, viewportRef]);
  return viewRef;
}

/** Measures on each call, because the keyboard or a pulled change can move views during a drag. */
export function findDayAtPoint(point: Point): PlanDay | null {
  const target = [...dropTargets].find(({ viewRefs }) =>
    viewRefs.every(({ current: view }) => view !== null && containsPoint(view, point))
  );
  return target?.day ?? null;
}

function containsPoint(view: View, { x, y }: Point): boolean {
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x >= left && x < right && y >= top && y < bottom;
}

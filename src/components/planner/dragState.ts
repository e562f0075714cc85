import { Keyboard } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { create } from 'zustand';
import type { CalendarDate, PlanDay, PlanEntry } from '../../types/plan';
import type { RecipeSummary } from '../../types/recipe';
import { playHaptic } from '../../utils/haptics';
import { isDayFull } from '../../utils/planDays';
import { findDayAtPoint, type Point } from './dropTargets';

export interface Drag {
  /** Identifies the `DragSource`, so that the events of a second pointer are ignored. */
  sourceId: string;
  recipe: RecipeSummary;
  /** Absent for a recipe from the picker. */
  entry?: PlanEntry;
  point: SharedValue<Point>;
}

interface DragState {
  drag: Drag | null;
  targetDay: PlanDay | null;
}

export const useDragStore = create<DragState>(() => ({ drag: null, targetDay: null }));

export function isDragActive(): boolean {
  return useDragStore.getState().drag !== null;
}

export function isDropRejected({ drag, targetDay }: DragState): boolean {
  return targetDay !== null && targetDay.date !== drag?.entry?.date && isDayFull(targetDay.entries);
}

export function startDrag(drag: Drag): void {
  if (!isDragActive()) {
    useDragStore.setState({ drag });
    Keyboard.dismiss();
    playHaptic('mediumImpact');
  }
}

export function updateDrag(sourceId: string, point: Point): void {
  const { drag, targetDay } = useDragStore.getState();
  const day = findDayAtPoint(point);
  if (drag?.sourceId === sourceId && day?.date !== targetDay?.date) {
    useDragStore.setState({ targetDay: day });
    playHaptic('selection');
  }
}

/** Returns the date under the pointer, or null if there is none or it is the entry's own date. */
export function endDrag(sourceId: string): CalendarDate | null {
  const { drag, targetDay } = useDragStore.getState();
  if (drag?.sourceId !== sourceId) return null;
  // The drag stays active for one more frame, so that its release does not count as a press.
  requestAnimationFrame(() => useDragStore.setState(useDragStore.getInitialState()));
  return targetDay === null || targetDay.date === drag.entry?.date ? null : targetDay.date;
}

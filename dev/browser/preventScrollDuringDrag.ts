import { isDragActive } from '../../src/components/planner/dragState';

/** Unlike a native scroll view, a browser scrolls during an active touch gesture, and cancels it. */
export function preventScrollDuringDrag(): void {
  document.addEventListener('touchmove', handleTouchMove, { passive: false });
}

function handleTouchMove(event: TouchEvent): void {
  if (event.cancelable && isDragActive()) {
    event.preventDefault();
  }
}

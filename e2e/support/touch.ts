import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_EVENT_COUNT = 10;

/** Playwright's touchscreen only taps, so this sends the events through the DevTools protocol. */
export async function sendTouchDrag(page: Page, start: Point, end: Point, holdDurationMs = 0) {
  const session = await page.context().newCDPSession(page);
  const startEvent = session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  // Awaiting `startEvent` in every case would make each touch a long press on a slow machine.
  if (holdDurationMs > 0) {
    await startEvent;
    await page.waitForTimeout(holdDurationMs);
  }
  for (let index = 1; index <= MOVE_EVENT_COUNT; index++) {
    const x = start.x + ((end.x - start.x) * index) / MOVE_EVENT_COUNT;
    const y = start.y + ((end.y - start.y) * index) / MOVE_EVENT_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

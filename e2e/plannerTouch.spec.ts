import { expect, type Locator } from '@playwright/test';
import { createAccount } from './support/accounts';
import { test as baseTest } from './support/fixtures';
import {
  expectWeek,
  getCenter,
  getDayColumn,
  getDayRow,
  openPlanner,
  uploadWeek,
} from './support/planner';

const MOVE_EVENT_COUNT = 8;
const LONG_PRESS_DURATION_MS = 600;
const SIX_TITLES = ['A', 'B', 'C', 'D', 'E', 'F'];

const test = baseTest.extend({
  page: async ({ openDevice }, provideFixture) => {
    const account = await createAccount({ tier: 'pro' });
    await uploadWeek(account, { Wednesday: ['Soup'], Sunday: SIX_TITLES });
    const page = await openPlanner(await openDevice(account, { hasTouch: true, isMobile: true }));
    await getDayRow(page, 'Monday').scrollIntoViewIfNeeded();
    await provideFixture(page);
  },
});

/** Playwright's touchscreen only taps, so this sends the events through the DevTools protocol. */
async function dragByTouch(source: Locator, target: Locator, holdDurationMs = 0) {
  const page = source.page();
  const session = await page.context().newCDPSession(page);
  await source.tap({ trial: true });
  const start = await getCenter(source);
  const end = await getCenter(target);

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

test('a vertical swipe on a dish scrolls the days', async ({ page }) => {
  await dragByTouch(page.getByRole('group').getByText('Soup'), getDayColumn(page, 'Thursday'));

  await expect(getDayRow(page, 'Monday')).not.toBeInViewport();
  await expectWeek(page, { Wednesday: ['Soup'], Sunday: SIX_TITLES });
});

test('a horizontal swipe on a dish removes it', async ({ page }) => {
  const row = getDayRow(page, 'Wednesday');

  await dragByTouch(row.getByText('Soup'), row.getByRole('heading'));

  await expectWeek(page, { Sunday: SIX_TITLES });
});

test('a long press on a dish starts a drag', async ({ page }) => {
  const card = page.getByRole('group').getByText('Soup');

  await dragByTouch(card, getDayColumn(page, 'Thursday'), LONG_PRESS_DURATION_MS);

  await expectWeek(page, { Thursday: ['Soup'], Sunday: SIX_TITLES });
});

test('a touch on the handle starts a drag at once', async ({ page }) => {
  await dragByTouch(page.getByLabel('Move or remove Soup'), getDayColumn(page, 'Saturday'));

  await expectWeek(page, { Saturday: ['Soup'], Sunday: SIX_TITLES });
});

test('a long press in the picker starts a drag', async ({ page }) => {
  await page.getByRole('button', { name: 'Add dishes' }).tap();
  const pickerRow = page.getByRole('button', { name: 'Add Soup to' });

  await dragByTouch(pickerRow, getDayColumn(page, 'Friday'), LONG_PRESS_DURATION_MS);

  await expectWeek(page, { Wednesday: ['Soup'], Friday: ['Soup'], Sunday: SIX_TITLES });
});

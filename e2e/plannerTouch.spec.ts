import { expect, type Locator } from '@playwright/test';
import { createAccount } from './support/accounts';
import { test as baseTest } from './support/fixtures';
import {
  expectWeek,
  FULL_DAY_TITLES,
  getCenter,
  getDayColumn,
  getDayRow,
  LONG_PRESS_DURATION_MS,
  openPlanner,
  uploadWeek,
} from './support/planner';
import { sendTouchDrag } from './support/touch';

const test = baseTest.extend({
  page: async ({ openDevice }, provideFixture) => {
    const account = await createAccount({ tier: 'pro' });
    await uploadWeek(account, { Wednesday: ['Soup'], Sunday: FULL_DAY_TITLES });
    const page = await openPlanner(await openDevice(account, { hasTouch: true, isMobile: true }));
    await getDayRow(page, 'Monday').scrollIntoViewIfNeeded();
    await provideFixture(page);
  },
});

async function dragByTouch(source: Locator, target: Locator, holdDurationMs?: number) {
  await source.tap({ trial: true });
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await sendTouchDrag(source.page(), start, end, holdDurationMs);
}

test('a vertical swipe on a dish scrolls the days', async ({ page }) => {
  await dragByTouch(page.getByRole('group').getByText('Soup'), getDayColumn(page, 'Thursday'));

  await expect(getDayRow(page, 'Monday')).not.toBeInViewport();
  await expectWeek(page, { Wednesday: ['Soup'], Sunday: FULL_DAY_TITLES });
});

test('a horizontal swipe on a dish removes it', async ({ page }) => {
  const row = getDayRow(page, 'Wednesday');

  await dragByTouch(row.getByText('Soup'), row.getByRole('heading'));

  await expectWeek(page, { Sunday: FULL_DAY_TITLES });
});

test('a long press on a dish starts a drag', async ({ page }) => {
  const card = page.getByRole('group').getByText('Soup');

  await dragByTouch(card, getDayColumn(page, 'Thursday'), LONG_PRESS_DURATION_MS);

  await expectWeek(page, { Thursday: ['Soup'], Sunday: FULL_DAY_TITLES });
});

test('a touch on the handle starts a drag without a long press', async ({ page }) => {
  await dragByTouch(page.getByLabel('Move or remove Soup'), getDayColumn(page, 'Saturday'));

  await expectWeek(page, { Saturday: ['Soup'], Sunday: FULL_DAY_TITLES });
});

test('a long press in the picker starts a drag', async ({ page }) => {
  await page.getByRole('button', { name: 'Add dishes' }).tap();
  const pickerRow = page.getByRole('button', { name: 'Add Soup to' });

  await dragByTouch(pickerRow, getDayColumn(page, 'Friday'), LONG_PRESS_DURATION_MS);

  await expectWeek(page, { Wednesday: ['Soup'], Friday: ['Soup'], Sunday: FULL_DAY_TITLES });
});

import { expect, type Locator, type Page } from '@playwright/test';
import { readData } from '../../src/services/api/client';
import { addCalendarDays, formatDate } from '../../src/utils/calendarDates';
import { createId } from '../../src/utils/ids';
import type { TestAccount } from './accounts';
import { fetchChanges, uploadRecipe } from './recipes';

export const WEEK_START = '2026-01-05';
export const FULL_DAY_TITLES = ['A', 'B', 'C', 'D', 'E', 'F'];
export const LONG_PRESS_DURATION_MS = 600;

/** Friday of `WEEK_START` in local time. It is in the past, so no new account's tier has expired. */
const DEFAULT_DEVICE_TIME = new Date('2026-01-09T12:00');
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Recipe titles by weekday. A day without dishes has no key. */
type WeekTitles = Record<string, string[]>;

export async function uploadPlanEntries(
  account: TestAccount,
  householdId: string | null,
  entries: { recipeId: string; date: string }[]
) {
  const added = entries.map((entry, position) => ({ ...entry, id: createId(), position }));
  const body = { mutationId: createId(), householdId, added, moved: [], removedIds: [] };
  await readData(account.api.POST('/plan-entries/batch', { body }));
}

/** Creates a recipe for each title, and plans it in the week of `WEEK_START`. */
export async function uploadWeek(
  account: TestAccount,
  week: WeekTitles,
  householdId: string | null = null
) {
  const entries = [];
  for (const [weekday, titles] of Object.entries(week)) {
    const date = addCalendarDays(WEEK_START, WEEKDAYS.indexOf(weekday));
    for (const title of titles) {
      entries.push({ date, recipeId: await uploadRecipe(account, { title, householdId }) });
    }
  }
  await uploadPlanEntries(account, householdId, entries);
}

/** Returns the plan as the server has it. */
export async function fetchWeek(account: TestAccount, scopeId?: string) {
  const { planEntries, recipes } = await fetchChanges(account, scopeId);
  const week: WeekTitles = {};
  for (const { date, recipeId } of planEntries.sort(
    (first, second) => first.position - second.position
  )) {
    const { title } = recipes.find(({ id }) => id === recipeId)!;
    (week[formatDate(date, 'weekday')] ??= []).push(title);
  }
  return week;
}

/** Returns the plan as the screen shows it. */
export async function readWeek(page: Page) {
  const week: WeekTitles = {};
  for (const weekday of WEEKDAYS) {
    const labels = await getDayRow(page, weekday)
      .getByLabel('Move or remove')
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel!));
    if (labels.length > 0) {
      week[weekday] = labels.map((label) => label.replace('Move or remove ', ''));
    }
  }
  return week;
}

export function expectWeek(page: Page, expectedWeek: WeekTitles) {
  return expect.poll(() => readWeek(page)).toEqual(expectedWeek);
}

/** Sets the device's clock, because the visible week and the scroll position depend on the date. */
export async function openPlanner(page: Page, deviceTime = DEFAULT_DEVICE_TIME) {
  await page.clock.setSystemTime(deviceTime);
  await page.getByRole('tab', { name: 'Planner' }).click();
  await expect(getDayRow(page, 'Monday')).toBeVisible();
  return page;
}

export function getDayColumn(page: Page, weekday: string): Locator {
  return page.getByRole('button', { name: new RegExp(`${weekday} .*, \\d dish`) });
}

export function getDayRow(page: Page, dayName: string): Locator {
  return page.getByRole('group', { name: dayName, includeHidden: true });
}

/** Presses `source`, waits `holdDurationMs`, and moves to `target` without releasing. */
export async function dragOver(
  source: Locator,
  target: Locator,
  holdDurationMs = LONG_PRESS_DURATION_MS
) {
  const page = source.page();
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(holdDurationMs);
  const { x, y } = await getCenter(target);
  await page.mouse.move(x, y, { steps: 20 });
}

export async function swipeLeft(source: Locator, distance: number) {
  const { mouse } = source.page();
  await source.hover();
  const { x, y } = await getCenter(source);
  // Awaiting the press before moving would make it a long press on a slow machine.
  await Promise.all([mouse.down(), mouse.move(x - 20, y)]);
  await mouse.move(x - distance, y, { steps: 20 });
  await mouse.up();
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

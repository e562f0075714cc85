import { expect, type Page } from '@playwright/test';
import { createAccount } from './support/accounts';
import { test } from './support/fixtures';
import {
  dragOver,
  expectWeek,
  fetchWeek,
  FULL_DAY_TITLES,
  getDayColumn,
  getDayRow,
  openPlanner,
  swipeLeft,
  uploadWeek,
} from './support/planner';

async function createPlannedAccount(week = { Monday: ['Soup'] }) {
  const account = await createAccount({ tier: 'pro' });
  await uploadWeek(account, week);
  return account;
}

function getSoupCard(page: Page) {
  return page.getByRole('group').getByRole('button', { name: 'Soup', exact: true });
}

test('a recipe found in the picker is dragged onto a column and onto a row', async ({
  openDevice,
}) => {
  const account = await createPlannedAccount();
  const page = await openPlanner(await openDevice(account));
  await page.getByRole('button', { name: 'Add dishes' }).click();
  await page.getByRole('searchbox').fill('sou');
  const pickerRow = page.getByRole('button', { name: 'Add Soup to' });

  await dragOver(pickerRow, getDayColumn(page, 'Sunday'));
  await expect(page.getByText('Drop on Sunday')).toBeVisible();
  await page.mouse.up();
  await dragOver(pickerRow, getDayRow(page, 'Saturday'));
  await page.mouse.up();

  const expectedWeek = { Monday: ['Soup'], Saturday: ['Soup'], Sunday: ['Soup'] };
  await expectWeek(page, expectedWeek);
  await expect.poll(() => fetchWeek(account)).toEqual(expectedWeek);
});

test('on a small phone, a dish reaches a day whose row is scrolled out of view', async ({
  openDevice,
}) => {
  const account = await createPlannedAccount({ Thursday: FULL_DAY_TITLES, Sunday: ['Soup'] });
  const page = await openPlanner(
    await openDevice(account, { viewport: { width: 320, height: 568 } })
  );

  await dragOver(getSoupCard(page), getDayColumn(page, 'Monday'));
  await page.mouse.up();

  await expectWeek(page, { Monday: ['Soup'], Thursday: FULL_DAY_TITLES });
});

test('the handle drags a dish without a long press', async ({ openDevice }) => {
  const page = await openPlanner(await openDevice(await createPlannedAccount()));

  await dragOver(page.getByLabel('Move or remove Soup'), getDayRow(page, 'Saturday'), 0);
  await page.mouse.up();

  await expectWeek(page, { Saturday: ['Soup'] });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a drop outside the days neither moves the dish nor opens it', async ({ openDevice }) => {
  const page = await openPlanner(await openDevice(await createPlannedAccount()));

  await dragOver(getSoupCard(page), page.getByRole('heading', { name: 'Planner' }));
  await expect(page.getByText('Drop it on a day')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText('Drop it on a day')).toBeHidden();
  await expectWeek(page, { Monday: ['Soup'] });
  await expect(page).toHaveURL('/planner');
});

test('a full day rejects a drop and shows the reason', async ({ openDevice }) => {
  const week = { Monday: ['Soup'], Friday: FULL_DAY_TITLES };
  const page = await openPlanner(await openDevice(await createPlannedAccount(week)));

  await dragOver(getSoupCard(page), getDayColumn(page, 'Friday'));
  await expect(page.getByText('Friday is full')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText('That day already has 6 dishes.')).toBeVisible();
  await expectWeek(page, week);
});

test('a swipe removes a dish, and Undo returns it to its position', async ({ openDevice }) => {
  const account = await createPlannedAccount({ Monday: ['Soup', 'Pie'] });
  const page = await openPlanner(await openDevice(account));

  await swipeLeft(getSoupCard(page), 160);
  await expect.poll(() => fetchWeek(account)).toEqual({ Monday: ['Pie'] });

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => fetchWeek(account)).toEqual({ Monday: ['Soup', 'Pie'] });
});

test('a short swipe returns the dish to its position', async ({ openDevice }) => {
  const page = await openPlanner(await openDevice(await createPlannedAccount()));
  const initialBox = await getSoupCard(page).boundingBox();

  await swipeLeft(getSoupCard(page), 40);

  await expect.poll(() => getSoupCard(page).boundingBox()).toEqual(initialBox);
  await expect(page).toHaveURL('/planner');
});

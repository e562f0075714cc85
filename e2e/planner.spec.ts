import { expect } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import { createAccount, fetchUser } from './support/accounts';
import { setNetworkMode, test } from './support/fixtures';
import { startTrial } from './support/menu';
import {
  expectWeek,
  fetchWeek,
  getDayRow,
  openPlanner,
  readWeek,
  uploadPlanEntries,
  uploadWeek,
} from './support/planner';
import { uploadRecipe } from './support/recipes';
import { deleteOpenRecipe } from './support/recipeScreen';

const EDITING_CONTROL_PATTERN = /Shuffle|Add.* dish|Move or remove|Week actions/;

test('Shuffle redistributes the same 5 entries with unchanged day counts', async ({
  openDevice,
}) => {
  const account = await createAccount({ tier: 'pro' });
  const week = { Monday: ['A', 'B'], Wednesday: ['C'], Saturday: ['D', 'E'] };
  await uploadWeek(account, week);
  const page = await openPlanner(await openDevice(account));

  await page.getByRole('button', { name: 'Shuffle' }).click();

  await expect.poll(() => fetchWeek(account)).not.toEqual(week);
  const shuffledWeek = await readWeek(page);
  expect(Object.values(shuffledWeek).flat().sort()).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(Object.entries(shuffledWeek).map(([day, titles]) => [day, titles.length])).toEqual([
    ['Monday', 2],
    ['Wednesday', 1],
    ['Saturday', 2],
  ]);
  expect(await fetchWeek(account)).toEqual(shuffledWeek);
});

test('Undo reverts a Shuffle on the server', async ({ openDevice }) => {
  const account = await createAccount({ tier: 'pro' });
  const week = { Monday: ['A'], Saturday: ['B'] };
  await uploadWeek(account, week);
  const page = await openPlanner(await openDevice(account));
  await page.getByRole('button', { name: 'Shuffle' }).click();
  await expect.poll(() => fetchWeek(account)).not.toEqual(week);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => fetchWeek(account)).toEqual(week);
});

test('the planner becomes read-only when a trial ends without a purchase', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await startTrial(page);
  await uploadWeek(account, { Monday: ['Soup'] });

  await page.evaluate(() => window.standIns.billing.expireSubscription());
  await page.goto('/');
  await openPlanner(page);

  await expect(page.getByText('has ended, so the planner is read-only')).toBeVisible();
  await expect(getDayRow(page, 'Monday')).toContainText('Soup');
  await expect(page.getByRole('button', { name: EDITING_CONTROL_PATTERN })).toHaveCount(0);
  expect((await fetchUser(account)).tier).toBe('free');
});

test('an offline planner becomes read-only 14 days into a trial', async ({ openDevice }) => {
  const page = await openPlanner(await openDevice(await createAccount({ tier: 'trial' })));
  await expect(page.getByRole('button', { name: 'Shuffle' })).toBeVisible();
  await setNetworkMode(page, 'offline');

  await page.clock.setSystemTime(addHours(new Date(), 14 * 24));
  await page.reload();

  await expect(page.getByText('has ended, so the planner is read-only')).toBeVisible();
  await expect(page.getByRole('button', { name: EDITING_CONTROL_PATTERN })).toHaveCount(0);
});

test('deleting a recipe removes its entries, and Undo brings them back', async ({ openDevice }) => {
  const account = await createAccount({ tier: 'pro' });
  await uploadWeek(account, { Monday: ['Soup', 'Pie'] });
  const page = await openPlanner(await openDevice(account));
  await getDayRow(page, 'Monday').getByText('Soup').click();

  await deleteOpenRecipe(page);
  await expect.poll(() => fetchWeek(account)).toEqual({ Monday: ['Pie'] });
  await expectWeek(page, { Monday: ['Pie'] });

  await page.getByRole('button', { name: 'Undo' }).click();
  await expectWeek(page, { Monday: ['Soup', 'Pie'] });
});

test('a dish planned for 10 February in Madrid is on that Wednesday in Lima', async ({
  openDevice,
}) => {
  const account = await createAccount({ tier: 'pro' });
  const recipeId = await uploadRecipe(account, { title: 'Soup' });
  const madridPage = await openDevice(account, { timezoneId: 'Europe/Madrid' });
  const limaPage = await openDevice(account, { timezoneId: 'America/Lima' });
  const deviceTime = new Date('2027-02-09T23:30:00Z');
  await madridPage.clock.setSystemTime(deviceTime);

  await madridPage.goto(`/recipe/${recipeId}`);
  await madridPage.getByRole('button', { name: 'Add to plan' }).click();
  await madridPage.getByRole('button', { name: 'Today' }).click();
  await openPlanner(limaPage, deviceTime);

  await expect(getDayRow(limaPage, 'Wednesday 10 February')).toContainText('Soup');
  await expect(
    limaPage.getByRole('button', { name: 'Today, Tuesday 9 February, 0 dishes' })
  ).toBeVisible();
});

test('the Sunday on which US clocks change is the last column of its week, once', async ({
  openDevice,
}) => {
  const account = await createAccount({ tier: 'pro' });
  const recipeId = await uploadRecipe(account);
  await uploadPlanEntries(account, null, [{ recipeId, date: '2027-03-14' }]);
  const page = await openDevice(account, { locale: 'en-US', timezoneId: 'America/New_York' });
  const columns = page.getByRole('button', { name: /March, \d dish/ });

  await openPlanner(page, new Date('2027-03-14T23:30:00-04:00'));

  await expect(columns).toHaveCount(7);
  await expect(columns.first()).toHaveAccessibleName('Monday 8 March, 0 dishes');
  await expect(columns.last()).toHaveAccessibleName('Today, Sunday 14 March, 1 dish');
  await expect(page.getByRole('button', { name: '14 March' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(columns.first()).toHaveAccessibleName('Monday 15 March, 0 dishes');
});

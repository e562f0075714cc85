import { expect, type Page } from '@playwright/test';
import { acceptNextDialog, setNetworkMode, test } from './support/fixtures';
import { createHousehold } from './support/households';
import {
  dragOver,
  expectWeek,
  fetchWeek,
  getDayColumn,
  getDayRow,
  openPlanner,
  swipeLeft,
  uploadWeek,
} from './support/planner';
import { fetchChanges } from './support/recipes';

async function createPlannedHousehold(week) {
  const { owner, member, householdId } = await createHousehold();
  await uploadWeek(owner, week, householdId);
  return { owner, member, householdId };
}

async function addDish(page: Page, title: string, weekday: string) {
  await page.getByRole('button', { name: 'Add dishes' }).click();
  await getDayColumn(page, weekday).click();
  await page.getByRole('button', { name: `Add ${title} to ${weekday}` }).click();
  await expect(page.getByText(`Added to ${weekday}`)).toBeVisible();
}

async function selectPersonalPlan(page: Page) {
  await page.getByRole('button', { name: 'Plan to show' }).click();
  await page.getByRole('button', { name: 'My plan' }).click();
}

async function shareWeek(page: Page) {
  await page.getByRole('button', { name: 'Week actions' }).click();
  await page.getByRole('button', { name: 'Share to household' }).click();
  await expect(page.getByText('Shared with your household')).toBeInViewport();
}

test('a free member’s change appears live on the owner’s device', async ({ openDevice }) => {
  const { owner, member } = await createPlannedHousehold({ Monday: ['Soup'] });
  const ownerPage = await openPlanner(await openDevice(owner));
  const memberPage = await openPlanner(await openDevice(member));

  await addDish(memberPage, 'Soup', 'Thursday');

  await expectWeek(ownerPage, { Monday: ['Soup'], Thursday: ['Soup'] });
});

test('a drag ends when another member removes the dragged dish', async ({ openDevice }) => {
  const { owner, member } = await createPlannedHousehold({ Monday: ['Soup'] });
  const ownerPage = await openPlanner(await openDevice(owner));
  const memberPage = await openPlanner(await openDevice(member));
  await dragOver(getDayRow(ownerPage, 'Monday').getByText('Soup'), getDayRow(ownerPage, 'Friday'));
  await expect(ownerPage.getByText('Drop on Friday')).toBeVisible();

  await swipeLeft(getDayRow(memberPage, 'Monday').getByText('Soup'), 160);

  await expect(ownerPage.getByText('Drop on Friday')).toBeHidden();
  await ownerPage.mouse.up();
  await expectWeek(ownerPage, {});
});

test('a concurrent seventh dish is rolled back with a notice', async ({ openDevice }) => {
  const titles = ['Soup', 'Pie', 'Stew', 'Tart', 'Salad'];
  const { owner, member, householdId } = await createPlannedHousehold({ Monday: titles });
  const expectedWeek = { Monday: [...titles, 'Soup'] };
  const ownerPage = await openPlanner(await openDevice(owner));
  const memberPage = await openPlanner(await openDevice(member));
  await setNetworkMode(memberPage, 'offline');
  await addDish(memberPage, 'Pie', 'Monday');
  await addDish(ownerPage, 'Soup', 'Monday');
  await expect.poll(() => fetchWeek(owner, householdId)).toEqual(expectedWeek);

  await setNetworkMode(memberPage, 'online');

  await expect(
    memberPage.getByText(/“Pie” could not be added to Monday .* already has 6 dishes/).last()
  ).toBeVisible();
  await expectWeek(memberPage, expectedWeek);
  await expectWeek(ownerPage, expectedWeek);
});

test('an entry removed offline stays removed on both devices after a restart and a reconnect', async ({
  openDevice,
}) => {
  const { owner, member, householdId } = await createPlannedHousehold({ Monday: ['Soup', 'Pie'] });
  const ownerPage = await openPlanner(await openDevice(owner));
  const memberPage = await openPlanner(await openDevice(member));
  await setNetworkMode(memberPage, 'offline');
  await swipeLeft(getDayRow(memberPage, 'Monday').getByText('Soup'), 160);
  await expectWeek(memberPage, { Monday: ['Pie'] });
  await ownerPage.getByRole('button', { name: 'Move or remove Soup' }).click();
  await ownerPage.getByRole('button', { name: 'Move to another day' }).click();
  await ownerPage.getByRole('dialog').getByRole('button').last().click();
  await expect.poll(() => fetchWeek(owner, householdId)).toHaveProperty('Sunday', ['Soup']);

  await memberPage.reload();
  await expectWeek(memberPage, { Monday: ['Pie'] });
  await setNetworkMode(memberPage, 'online');

  await expectWeek(ownerPage, { Monday: ['Pie'] });
  for (const page of [ownerPage, memberPage]) {
    await page.reload();
    await expectWeek(page, { Monday: ['Pie'] });
  }
});

test('Share to household merges the personal week once', async ({ openDevice }) => {
  const { owner, member } = await createPlannedHousehold({ Monday: ['Soup'] });
  await uploadWeek(owner, { Monday: ['Pie'] });
  const ownerPage = await openPlanner(await openDevice(owner));
  const memberPage = await openPlanner(await openDevice(member));
  await selectPersonalPlan(ownerPage);

  acceptNextDialog(ownerPage);
  await shareWeek(ownerPage);
  await expectWeek(memberPage, { Monday: ['Soup', 'Pie'] });

  await uploadWeek(owner, { Friday: ['Stew'] });
  await expectWeek(ownerPage, { Monday: ['Pie'], Friday: ['Stew'] });
  acceptNextDialog(ownerPage);
  await shareWeek(ownerPage);
  await expectWeek(memberPage, { Monday: ['Soup', 'Pie'], Friday: ['Stew'] });
});

test('a week shared from two offline devices is merged once', async ({ openDevice }) => {
  const { owner, householdId } = await createPlannedHousehold({ Monday: ['Soup'] });
  await uploadWeek(owner, { Tuesday: ['Pie'] });
  const firstPage = await openPlanner(await openDevice(owner));
  const secondPage = await openPlanner(await openDevice(owner));
  await setNetworkMode(firstPage, 'offline');
  // Only the second device has this entry, so it shows when that device has synced.
  await uploadWeek(owner, { Friday: ['Stew'] });
  await selectPersonalPlan(firstPage);
  await selectPersonalPlan(secondPage);
  await expectWeek(secondPage, { Tuesday: ['Pie'], Friday: ['Stew'] });
  await setNetworkMode(secondPage, 'offline');

  for (const page of [firstPage, secondPage]) {
    acceptNextDialog(page);
    await shareWeek(page);
    await setNetworkMode(page, 'online');
  }

  await expect
    .poll(() => fetchWeek(owner, householdId))
    .toEqual({ Monday: ['Soup'], Tuesday: ['Pie'], Friday: ['Stew'] });
  expect((await fetchChanges(owner, householdId)).recipes).toHaveLength(3);
});

import { expect, type Page } from '@playwright/test';
import { buildIngredient } from '../__tests__/support/factories';
import { addCalendarDays } from '../src/utils/calendarDates';
import { createAccount } from './support/accounts';
import { setNetworkMode, test } from './support/fixtures';
import { createHousehold } from './support/households';
import { openMenuRow } from './support/menu';
import { openPlanner, uploadPlanEntries, WEEK_START } from './support/planner';
import { uploadRecipe } from './support/recipes';

async function openList(page: Page) {
  await openMenuRow(page, 'Shopping list');
  return page;
}

async function addTypedItems(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Add items' }).fill(text);
  await page.getByRole('button', { name: 'Add to list' }).click();
}

async function checkRow(page: Page, name: string) {
  await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name })).toBeChecked();
}

/** `expectedStates` maps the accessible name of every row to whether it is checked. */
function expectRows(page: Page, expectedStates: Record<string, boolean>) {
  return expect
    .poll(() =>
      page
        .getByRole('checkbox')
        .evaluateAll((rows) =>
          Object.fromEntries(rows.map((row) => [row.ariaLabel, row.ariaChecked === 'true']))
        )
    )
    .toEqual(expectedStates);
}

async function reconnectDevices(pages: Page[]) {
  for (const page of pages) {
    await setNetworkMode(page, 'online');
    await expect(page.getByRole('button', { name: /waiting to sync/ })).toBeHidden();
  }
}

test('two members who check different items offline keep both checks', async ({ openDevice }) => {
  const { owner, member } = await createHousehold();
  const ownerPage = await openList(await openDevice(owner));
  const memberPage = await openList(await openDevice(member));
  await addTypedItems(ownerPage, 'milk, 2 lemons, bread');
  await expectRows(memberPage, { 'Lemons: 2': false, Bread: false, Milk: false });

  await setNetworkMode(ownerPage, 'offline');
  await setNetworkMode(memberPage, 'offline');
  await checkRow(ownerPage, 'Milk');
  await checkRow(memberPage, 'Lemons');
  await memberPage.reload();
  await expectRows(memberPage, { 'Lemons: 2': true, Bread: false, Milk: false });
  await reconnectDevices([ownerPage, memberPage]);

  await expectRows(ownerPage, { 'Lemons: 2': true, Bread: false, Milk: true });
  await expectRows(memberPage, { 'Lemons: 2': true, Bread: false, Milk: true });
});

test('a week that two members add offline, one after a Shuffle, is listed once', async ({
  openDevice,
}) => {
  const { owner, member, householdId } = await createHousehold();
  const soupId = await uploadRecipe(owner, {
    householdId,
    title: 'Soup',
    ingredients: [
      buildIngredient({ quantity: 2, name: 'leeks' }),
      buildIngredient({ quantity: 250, unit: 'g', name: 'flour' }),
    ],
  });
  const pieId = await uploadRecipe(owner, {
    householdId,
    title: 'Pie',
    ingredients: [
      buildIngredient({ quantity: 1, name: 'leek' }),
      buildIngredient({ quantity: 1, unit: 'kg', name: 'flour' }),
    ],
  });
  const entries = [soupId, pieId, soupId].map((recipeId, index) => ({
    recipeId,
    date: addCalendarDays(WEEK_START, index),
  }));
  await uploadPlanEntries(owner, householdId, entries);
  const memberPage = await openDevice(member);
  const pages = [await openDevice(owner), memberPage];
  for (const page of pages) {
    await openPlanner(page);
    await expect(page.getByRole('button', { name: 'Shuffle' })).toBeEnabled();
    await expect(page.getByLabel('Move or remove')).toHaveCount(entries.length);
    await setNetworkMode(page, 'offline');
  }

  await memberPage.getByRole('button', { name: 'Shuffle' }).click();
  await expect(memberPage.getByRole('button', { name: 'Undo' })).toBeVisible();
  for (const page of pages) {
    await page.getByRole('button', { name: 'Add week to shopping list' }).click();
    await page.getByRole('button', { name: 'View' }).click();
  }
  await checkRow(memberPage, 'Leeks: 5');
  await reconnectDevices(pages);

  for (const page of pages) {
    await expect(page.getByRole('checkbox', { name: 'Leeks: 5' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Flour: 1.5 kg' })).not.toBeChecked();
  }
});

test('a week that one member has shopped for is not listed again for another', async ({
  openDevice,
}) => {
  const { owner, member, householdId } = await createHousehold();
  const ingredients = [buildIngredient({ quantity: 2, name: 'leeks' })];
  const recipeId = await uploadRecipe(owner, { householdId, title: 'Soup', ingredients });
  await uploadPlanEntries(owner, householdId, [{ recipeId, date: WEEK_START }]);
  const memberPage = await openList(await openDevice(member));
  const ownerPage = await openDevice(owner);
  await openPlanner(ownerPage);
  await expect(ownerPage.getByLabel('Move or remove')).toHaveCount(1);
  await ownerPage.getByRole('button', { name: 'Add week to shopping list' }).click();
  await ownerPage.getByRole('button', { name: 'View' }).click();
  await checkRow(memberPage, 'Leeks');
  await memberPage.getByRole('button', { name: 'Clear checked' }).click();
  await expect(ownerPage.getByRole('heading', { name: 'Nothing to buy' })).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Back' }).click();

  await ownerPage.getByRole('button', { name: 'Add week to shopping list' }).click();

  await expect(ownerPage.getByText('Nothing new to buy')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Add all again' }).click();
  await expectRows(memberPage, { 'Leeks: 2, for Soup': false });
});

test('Undo of "Clear checked" restores the items for the whole household', async ({
  openDevice,
}) => {
  const { owner, member } = await createHousehold();
  const ownerPage = await openList(await openDevice(owner));
  const memberPage = await openList(await openDevice(member));
  await addTypedItems(ownerPage, 'milk (lactose free), bread');
  await checkRow(memberPage, 'Milk');
  await memberPage.getByRole('button', { name: 'Clear checked' }).click();
  await expectRows(ownerPage, { Bread: false });

  await memberPage.getByRole('button', { name: 'Undo' }).click();

  await expectRows(ownerPage, { Bread: false, 'Milk (lactose free)': true });
});

test('a free user keeps their personal list on joining a household', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openList(await openDevice(account));
  await addTypedItems(page, '2 leeks, 1 leek');
  await expectRows(page, { 'Leeks: 3': false });

  await createHousehold(account);

  await expect(page.getByRole('radio', { name: 'Household' })).toBeChecked();
  await expectRows(page, {});
  await page.getByRole('radio', { name: 'My list (1)' }).click();
  await expectRows(page, { 'Leeks: 3': false });
});

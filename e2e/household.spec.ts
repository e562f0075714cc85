import { expect, type Page } from '@playwright/test';
import { createAccount } from './support/accounts';
import { acceptNextDialog, setNetworkMode, test } from './support/fixtures';
import { createHousehold } from './support/households';
import { openMenuRow } from './support/menu';
import { fetchRecipeTitles, uploadRecipe } from './support/recipes';
import { saveTitle } from './support/recipeScreen';

/** Creates a household whose free member, Ben, has added the recipe "Chili". */
async function createHouseholdWithRecipe() {
  const { owner, member, householdId } = await createHousehold();
  await uploadRecipe(member, { title: 'Chili', householdId });
  return { owner, member };
}

async function openHouseholdRecipe(page: Page) {
  await page.getByRole('radio', { name: 'Household' }).click();
  await page.getByRole('button', { name: 'Chili' }).click();
}

async function renameOpenRecipe(page: Page, title: string) {
  await page.getByRole('button', { name: 'Edit' }).click();
  await saveTitle(page, title);
}

test('a free user cannot create a household but can join one with its code', async ({
  openDevice,
}) => {
  const ownerPage = await openDevice(await createAccount({ tier: 'trial' }));
  await openMenuRow(ownerPage, 'Household');
  await ownerPage.getByRole('textbox', { name: 'Household name' }).fill('Flat 4');
  await ownerPage.getByRole('button', { name: 'Create household' }).click();
  const inviteCode = await ownerPage.getByLabel(/^Invite code \w/).innerText();
  const page = await openDevice(await createAccount());
  await openMenuRow(page, 'Household');
  await expect(page.getByRole('button', { name: 'Create household' })).toBeDisabled();
  await expect(page.getByText('Pro only')).toBeVisible();

  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('button', { name: 'Join household' }).click();

  await expect(page.getByRole('heading', { name: 'Flat 4' })).toBeVisible();
  await expect(ownerPage.getByText('Members · 2 of 12')).toBeVisible();
});

test('a member’s edit shows on another member’s open screen', async ({ openDevice }) => {
  const { owner, member } = await createHouseholdWithRecipe();
  const ownerPage = await openDevice(owner);
  const memberPage = await openDevice(member);
  await openHouseholdRecipe(ownerPage);
  await openHouseholdRecipe(memberPage);

  await renameOpenRecipe(memberPage, 'Smoky chili');

  await expect(ownerPage.getByRole('heading', { name: 'Smoky chili' })).toBeVisible();
});

test('an offline edit of another member’s recipe reaches them after reconnecting', async ({
  openDevice,
}) => {
  const { owner, member } = await createHouseholdWithRecipe();
  const ownerPage = await openDevice(owner);
  const memberPage = await openDevice(member);
  await openHouseholdRecipe(ownerPage);
  await openHouseholdRecipe(memberPage);
  await setNetworkMode(ownerPage, 'offline');

  await renameOpenRecipe(ownerPage, 'Smoky chili');
  await setNetworkMode(ownerPage, 'online');

  await expect(memberPage.getByRole('heading', { name: 'Smoky chili' })).toBeVisible();
});

test('a removed member’s device drops the household', async ({ openDevice }) => {
  const { owner, member } = await createHouseholdWithRecipe();
  const ownerPage = await openDevice(owner);
  const memberPage = await openDevice(member);
  await openHouseholdRecipe(memberPage);

  await openMenuRow(ownerPage, 'Household');
  await ownerPage.getByRole('button', { name: 'Manage Ben' }).click();
  acceptNextDialog(ownerPage);
  await ownerPage.getByRole('button', { name: 'Remove from household' }).click();

  await expect(memberPage.getByText('This recipe is gone')).toBeVisible();
  await setNetworkMode(memberPage, 'offline');
  await memberPage.goto('/');
  await expect(memberPage.getByText('No recipes yet')).toBeVisible();
  await expect(memberPage.getByRole('radio', { name: 'Household' })).toBeHidden();
});

test('a member who leaves keeps copies of their recipes, and the household keeps the originals', async ({
  openDevice,
}) => {
  const { owner, member } = await createHouseholdWithRecipe();
  const page = await openDevice(member);
  await openHouseholdRecipe(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await openMenuRow(page, 'Household');

  await page.getByRole('button', { name: 'Leave household' }).click();
  await page.getByRole('button', { name: 'Keep 1 recipe and leave' }).click();

  await expect(page.getByText('You have left the household')).toBeVisible();
  expect(await fetchRecipeTitles(member)).toEqual(['Chili']);
  const ownerPage = await openDevice(owner);
  await openHouseholdRecipe(ownerPage);
  await expect(ownerPage.getByRole('heading', { name: 'Chili' })).toBeVisible();
});

test('deleting the household returns a recipe to its creator’s open cookbook', async ({
  openDevice,
}) => {
  const { owner, member } = await createHouseholdWithRecipe();
  const page = await openDevice(member);
  await page.getByRole('radio', { name: 'Household' }).click();

  await owner.api.DELETE('/household');

  await expect(page.getByRole('radio', { name: 'Household' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Chili' })).toBeVisible();
});

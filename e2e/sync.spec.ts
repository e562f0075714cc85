import { expect, type Page } from '@playwright/test';
import { createAccount } from './support/accounts';
import { setNetworkMode, test } from './support/fixtures';
import { fetchRecipeTitles, uploadRecipe } from './support/recipes';
import { openRecipeEditor } from './support/recipeScreen';

async function saveTitle(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('an offline edit that loses a conflict can be restored from its notice', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await uploadRecipe(account, { title: 'Pancakes' });
  const offlinePage = await openDevice(account);
  const onlinePage = await openDevice(account);
  await openRecipeEditor(offlinePage, 'Pancakes');
  await setNetworkMode(offlinePage, 'offline');
  await saveTitle(offlinePage, 'Waffles');
  await openRecipeEditor(onlinePage, 'Pancakes');
  await saveTitle(onlinePage, 'Crêpes');
  await expect.poll(() => fetchRecipeTitles(account)).toEqual(['Crêpes']);

  await setNetworkMode(offlinePage, 'online');
  await expect(offlinePage.getByRole('heading', { name: 'Crêpes' })).toBeVisible();
  await offlinePage.getByRole('button', { name: 'View other version' }).click();
  await offlinePage.getByRole('button', { name: 'Restore this version' }).click();

  await expect(onlinePage.getByRole('heading', { name: 'Waffles' })).toBeVisible();
});

test('a recipe that exceeds the quota stays on the phone and syncs after an upgrade', async ({
  openDevice,
}) => {
  const account = await createAccount({ recipeCount: 19 });
  const page = await openDevice(account);
  await page.goto('/recipe/new');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await setNetworkMode(page, 'offline');
  await uploadRecipe(account);
  await saveTitle(page, 'Waffles');
  await setNetworkMode(page, 'online');
  await expect(
    page.getByText('Not synced', { exact: true }).filter({ visible: true })
  ).toBeVisible();

  await createAccount({ handle: account.handle, tier: 'pro' });
  await page.reload();

  await expect.poll(() => fetchRecipeTitles(account)).toContain('Waffles');
});

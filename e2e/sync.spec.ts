import { expect } from '@playwright/test';
import { createAccount } from './support/accounts';
import { API_URL } from './support/environment';
import { setNetworkMode, test } from './support/fixtures';
import { expectPhotoHeight, uploadRecipeWithPhoto } from './support/photos';
import { fetchRecipeTitles, uploadRecipe } from './support/recipes';
import { openRecipeEditor, saveTitle } from './support/recipeScreen';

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

test('a photo from another device shows offline without having been opened', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await uploadRecipeWithPhoto(account);
  const page = await openDevice(account);
  // The card switches from the server's thumbnail to the stored file once the download is complete.
  await expectPhotoHeight(page, 1600);

  await setNetworkMode(page, 'offline');
  // expo-image bypasses the network stand-in.
  await page.route(`${API_URL}/photos/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Ciabatta' }).click();

  await expect(page.getByRole('heading', { name: 'Ciabatta' })).toBeVisible();
  await expectPhotoHeight(page, 1600);
});

test('a recipe that exceeds the quota stays on the device and syncs after an upgrade', async ({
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

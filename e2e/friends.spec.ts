import { expect, type Page } from '@playwright/test';
import { createAccount, type TestAccount } from './support/accounts';
import { test } from './support/fixtures';
import { openMenuRow } from './support/menu';
import { expectPhotoHeight, uploadRecipeWithPhoto } from './support/photos';
import { fetchRecipeTitles, uploadRecipe } from './support/recipes';

/** Creates Ada, who is a friend of `reader` and has the recipe "Focaccia". */
async function createFriend(reader: TestAccount, { shareCookbook, ...accountOptions }) {
  const ada = await createAccount({ ...accountOptions, displayName: 'Ada' });
  await uploadRecipe(ada, { title: 'Focaccia' });
  await ada.api.PATCH('/me', { body: { shareCookbook } });
  await ada.api.POST('/friends/requests', { body: { handle: reader.handle } });
  await reader.api.POST('/friends/requests', { body: { handle: ada.handle } });
  return ada;
}

async function openFriendCookbook(page: Page) {
  await openMenuRow(page, 'Friends');
  await page.getByRole('button', { name: /^Ada/ }).click();
}

test('a request by handle and its acceptance show on both open screens', async ({ openDevice }) => {
  const ada = await createAccount({ displayName: 'Ada' });
  const adaPage = await openDevice(ada);
  const benPage = await openDevice(await createAccount({ displayName: 'Ben' }));
  await openMenuRow(adaPage, 'Friends');
  await openMenuRow(benPage, 'Friends');

  await benPage.getByRole('searchbox').fill(`@${ada.handle}`);
  await benPage.getByRole('button', { name: 'Find' }).click();
  await benPage.getByRole('button', { name: 'Add Ada' }).click();
  await adaPage.getByRole('button', { name: 'Accept Ben' }).click();

  await expect(benPage.getByRole('button', { name: /^Ada/ })).toBeVisible();
  await expect(adaPage.getByRole('button', { name: /^Ben/ })).toBeVisible();
});

test('a cookbook is readable only while it is shared, and a saved copy remains', async ({
  openDevice,
}) => {
  const ben = await createAccount();
  const adaPage = await openDevice(await createFriend(ben, { shareCookbook: false }));
  const benPage = await openDevice(ben);
  const sharingSwitch = adaPage.getByRole('switch', { name: 'Share my cookbook' });
  await openMenuRow(adaPage, 'Friends');
  await openFriendCookbook(benPage);
  await expect(benPage.getByText('This cookbook is not shared')).toBeVisible();

  await sharingSwitch.click();
  await benPage.getByRole('button', { name: 'Focaccia' }).click();
  await benPage.getByRole('button', { name: 'Save a copy' }).click();
  await expect.poll(() => fetchRecipeTitles(ben)).toEqual(['Focaccia']);
  await sharingSwitch.click();

  await expect(benPage.getByText('This recipe is no longer shared')).toBeVisible();
  await benPage.goto('/');
  await benPage.getByRole('button', { name: 'Focaccia' }).click();
  await expect(benPage.getByText('Fry for 3 minutes.')).toBeVisible();
});

test('turning sharing off empties a friend’s open cookbook screen', async ({ openDevice }) => {
  const ben = await createAccount();
  const ada = await createFriend(ben, { shareCookbook: true });
  const page = await openDevice(ben);
  await openFriendCookbook(page);
  await expect(page.getByText('Focaccia')).toBeVisible();

  await ada.api.PATCH('/me', { body: { shareCookbook: false } });

  await expect(page.getByText('This cookbook is not shared')).toBeVisible();
  await expect(page.getByText('Focaccia')).toBeHidden();
});

test('a friend’s photo shows in the grid and on the recipe', async ({ openDevice }) => {
  const ben = await createAccount();
  await uploadRecipeWithPhoto(await createFriend(ben, { shareCookbook: true }));
  const page = await openDevice(ben);

  await openFriendCookbook(page);
  await expectPhotoHeight(page, 640);

  await page.getByRole('button', { name: 'Ciabatta' }).click();
  await expectPhotoHeight(page, 1600);
});

test('a saved copy keeps its photo after sharing is turned off', async ({ openDevice }) => {
  const ben = await createAccount();
  const ada = await createFriend(ben, { shareCookbook: true });
  const photoKey = await uploadRecipeWithPhoto(ada);
  const page = await openDevice(ben);
  await openFriendCookbook(page);
  await page.getByRole('button', { name: 'Ciabatta' }).click();
  await page.getByRole('button', { name: 'Save a copy' }).click();
  await expect.poll(() => fetchRecipeTitles(ben)).toEqual(['Ciabatta']);

  await ada.api.PATCH('/me', { body: { shareCookbook: false } });

  const { error } = await ben.api.GET('/photos/{photoKey}', { params: { path: { photoKey } } });
  expect(error?.reason).toBe('not_shared');
  await page.goto('/');
  await page.getByRole('button', { name: 'Ciabatta' }).click();
  await expectPhotoHeight(page, 1600);
});

test('scrolling a friend’s cookbook loads the recipes after the first 50', async ({
  openDevice,
}) => {
  const ben = await createAccount();
  const ada = await createFriend(ben, { shareCookbook: true, tier: 'pro', recipeCount: 55 });
  await uploadRecipe(ada, { title: 'Oldest loaf', createdAt: '2020-01-01T12:00:00Z' });
  const page = await openDevice(ben);
  await openFriendCookbook(page);
  await page.getByRole('button', { name: 'Focaccia' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Oldest loaf')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('Save a copy is blocked with an upgrade prompt at 20 recipes', async ({ openDevice }) => {
  const ben = await createAccount({ recipeCount: 20 });
  await createFriend(ben, { shareCookbook: true });
  const page = await openDevice(ben);
  await expect(page.getByText('20/20')).toBeVisible();
  await openFriendCookbook(page);
  await page.getByRole('button', { name: 'Focaccia' }).click();

  await page.getByRole('button', { name: 'Save a copy' }).click();

  await expect(page.getByText('cookbook is full at 20 recipes')).toBeVisible();
  await expect(page.getByRole('button', { name: 'free trial' })).toBeVisible();
  expect(await fetchRecipeTitles(ben)).toHaveLength(20);
});

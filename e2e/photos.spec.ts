import { expect, type Page } from '@playwright/test';
import { createAccount, type TestAccount } from './support/accounts';
import { API_URL } from './support/environment';
import { setNetworkMode, test } from './support/fixtures';
import { addPhoto, expectPhotoHeight } from './support/photos';
import { uploadRecipe } from './support/recipes';
import { openRecipeEditor } from './support/recipeScreen';

let account: TestAccount;
let recipeId: string;
let page: Page;

test.beforeEach(async ({ openDevice }) => {
  account = await createAccount();
  recipeId = await uploadRecipe(account, { title: 'Pancakes' });
  page = await openDevice(account);
  await openRecipeEditor(page, 'Pancakes');
});

async function savePhoto(actionName) {
  await addPhoto(page, actionName);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForURL(`/recipe/${recipeId}`);
}

async function fetchPhotoKey() {
  const { data } = await account.api.GET('/recipes/{recipeId}', { params: { path: { recipeId } } });
  return data.photoKey;
}

async function waitForPhotoKey() {
  await expect.poll(fetchPhotoKey).not.toBeNull();
  return fetchPhotoKey();
}

function inspectImage(jpeg: Buffer) {
  return page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const [red, , blue] = context.getImageData(bitmap.width - 1, 0, 1, 1).data;
      return { width: bitmap.width, height: bitmap.height, isTopRightRed: red > blue };
    },
    [...jpeg]
  );
}

test('a rotated photo is stored upright at 1200×1600, without location data', async () => {
  await savePhoto('Choose from library');

  const response = await page.request.get(`${API_URL}/photos/${await waitForPhotoKey()}`, {
    headers: { Authorization: `Bearer ${account.token}` },
  });
  const jpeg = await response.body();
  expect(await inspectImage(jpeg)).toEqual({ width: 1200, height: 1600, isTopRightRed: true });
  expect(jpeg.includes('Exif')).toBe(false);
});

test('a photo taken offline survives a restart', async () => {
  await setNetworkMode(page, 'offline');
  await savePhoto('Take a photo');

  await page.reload();

  await expectPhotoHeight(page, 1600);
});

test('a photo taken offline uploads on reconnect', async () => {
  await setNetworkMode(page, 'offline');
  await savePhoto('Take a photo');
  expect(await fetchPhotoKey()).toBeNull();

  await setNetworkMode(page, 'online');

  await expect.poll(fetchPhotoKey).not.toBeNull();
});

test('a failed upload leaves the recipe saved, with Retry', async () => {
  await page.route(
    `${API_URL}/photos`,
    (route) =>
      route.fulfill({
        status: 413,
        json: { reason: 'too_large', message: 'The photo exceeds the limit.' },
      }),
    { times: 1 }
  );
  await page.getByLabel('Title').fill('Waffles');

  await savePhoto('Choose from library');

  await expect(page.getByRole('heading', { name: 'Waffles' })).toBeVisible();
  await expect(page.getByText('Photo not uploaded').last()).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(fetchPhotoKey).not.toBeNull();
});

test('removing a photo detaches it on the server', async () => {
  await savePhoto('Choose from library');
  await waitForPhotoKey();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: 'Change photo' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(fetchPhotoKey).toBeNull();
});

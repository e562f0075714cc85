import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { buildRecipeNode, buildZip } from '../__tests__/support/archiveFactories';
import { buildIngredient, buildStep } from '../__tests__/support/factories';
import { createAccount, type TestAccount } from './support/accounts';
import { setNetworkMode, test } from './support/fixtures';
import { openMenuRow } from './support/menu';
import { PHOTO_PATH } from './support/photos';
import { fetchChanges, fetchRecipeTitles, uploadRecipe } from './support/recipes';
import { deleteOpenRecipe } from './support/recipeScreen';

async function openArchiveScreen(page: Page) {
  await openMenuRow(page, 'Account');
  await page.getByRole('button', { name: 'Export and import' }).click();
}

async function importZip(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name: 'recipes.zip', mimeType: 'application/zip', buffer });
}

async function exportZip(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export \d+ recipe/ }).click();
  await page.getByRole('button', { name: 'Save or share' }).click();
  return readFile(await (await download).path());
}

async function waitForPhoto(account: TestAccount) {
  await expect
    .poll(async () => (await fetchChanges(account)).recipes.some(({ photoKey }) => photoKey))
    .toBe(true);
}

test('an export is imported into another account with every field and photo', async ({
  openDevice,
}) => {
  const [sender, receiver] = [await createAccount(), await createAccount()];
  const ingredient = { quantity: 0.333333, unit: 'cup', name: 'lait', note: 'tiède' };
  const step = { text: 'Laisser reposer.', timerSeconds: 47 };
  const fields = {
    title: 'Crêpes',
    tags: ['dessert'],
    language: 'fr-FR',
    transcript: 'Alors, des crêpes…',
    createdAt: '2020-02-02T10:00:00Z',
  };
  await uploadRecipe(sender, {
    ...fields,
    source: 'dictated',
    ingredients: [buildIngredient(ingredient)],
    steps: [buildStep(step)],
  });
  const firstPage = await openDevice(sender);
  await openArchiveScreen(firstPage);
  const photo = await readFile(PHOTO_PATH);
  await importZip(
    firstPage,
    buildZip({ 'Soup/recipe.json': buildRecipeNode(), 'Soup/full.jpg': photo })
  );
  await waitForPhoto(sender);

  // This device has to download the photo.
  const secondPage = await openDevice(sender);
  await openArchiveScreen(secondPage);
  const zip = await exportZip(secondPage);
  const receiverPage = await openDevice(receiver);
  await openArchiveScreen(receiverPage);
  await importZip(receiverPage, zip);

  await expect(receiverPage.getByText('Added 2 recipes and 1 photo')).toBeVisible();
  await waitForPhoto(receiver);
  expect(await fetchChanges(receiver)).toMatchObject({
    recipes: [{ ...fields, ingredients: [ingredient], steps: [step] }, { title: 'Tomato soup' }],
    user: { dictationCount: 0 },
  });
});

test('a second import of a file reports its recipes as duplicates', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  const zip = buildZip({ 'soup.json': buildRecipeNode() });
  await openArchiveScreen(page);
  await importZip(page, zip);
  await page.getByRole('button', { name: 'Done' }).click();

  await importZip(page, zip);

  await expect(page.getByText('Already here (1)')).toBeVisible();
});

test('an offline import restores a deleted recipe', async ({ openDevice }) => {
  const account = await createAccount();
  await uploadRecipe(account, { title: 'Pancakes' });
  const archivePage = await openDevice(account);
  await openArchiveScreen(archivePage);
  const zip = await exportZip(archivePage);
  await archivePage.getByRole('button', { name: 'Done' }).click();
  const recipePage = await openDevice(account);
  await recipePage.getByRole('button', { name: 'Pancakes' }).click();
  await deleteOpenRecipe(recipePage);
  await expect(archivePage.getByText('No recipes to export yet')).toBeVisible();

  await setNetworkMode(archivePage, 'offline');
  await importZip(archivePage, zip);
  await expect(archivePage.getByText('Added 1 recipe')).toBeVisible();
  await setNetworkMode(archivePage, 'online');

  await expect.poll(() => fetchRecipeTitles(account)).toEqual(['Pancakes']);
});

test('an import requests no remote photo', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  const image = 'https://photos.invalid/soup.jpg';
  const requestedUrls = [];
  await page.route(image, (route) => route.abort());
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openArchiveScreen(page);

  await importZip(page, buildZip({ 'soup.json': buildRecipeNode({ image }) }));

  await expect(page.getByText('Photo is on the web (1)')).toBeVisible();
  expect(requestedUrls).not.toContain(image);
});

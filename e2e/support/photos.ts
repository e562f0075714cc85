import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { readData } from '../../src/services/api/client';
import { createId } from '../../src/utils/ids';
import type { TestAccount } from './accounts';
import { uploadRecipe } from './recipes';

/** 3200×2400 with EXIF orientation 6 and a GPS position. Upright, its top half is red. */
export const PHOTO_PATH = 'e2e/fixtures/rotatedPhotoWithGps.jpg';

/** Creates the recipe "Ciabatta" with a photo on the server, and returns the photo's key. */
export async function uploadRecipeWithPhoto(account: TestAccount) {
  const recipeId = await uploadRecipe(account, { title: 'Ciabatta' });
  const formData = new FormData();
  formData.append('photo', new Blob([await readFile(PHOTO_PATH)]));
  const { photoKey } = await readData(
    account.api.POST('/photos', { body: { photo: '' }, bodySerializer: () => formData })
  );
  await readData(
    account.api.PUT('/recipes/{recipeId}/photo', {
      params: { path: { recipeId } },
      body: { mutationId: createId(), photoKey },
    })
  );
  return photoKey;
}

export async function expectPhotoHeight(page: Page, expectedHeight: number) {
  const image = page.getByTestId('recipe-photo').locator('img').last();
  await expect(image).toHaveJSProperty('naturalHeight', expectedHeight);
}

/** Adds the photo at `PHOTO_PATH` to the open form. */
export async function addPhoto(page: Page, actionName: 'Take a photo' | 'Choose from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: actionName }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
}

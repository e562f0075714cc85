import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { readData } from '../../src/services/api/client';
import { createId } from '../../src/utils/ids';
import type { TestAccount } from './accounts';
import { uploadRecipe } from './recipes';

/** Creates the recipe "Ciabatta" with a photo on the server, and returns the photo's key. */
export async function uploadRecipeWithPhoto(account: TestAccount) {
  const recipeId = await uploadRecipe(account, { title: 'Ciabatta' });
  const formData = new FormData();
  formData.append('photo', new Blob([await readFile('e2e/fixtures/rotatedPhotoWithGps.jpg')]));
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

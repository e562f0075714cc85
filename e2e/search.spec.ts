import { expect, type Page } from '@playwright/test';
import { createAccount } from './support/accounts';
import { setNetworkMode, test } from './support/fixtures';
import { uploadRecipe } from './support/recipes';

async function searchRecipes(page: Page, query: string) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').pressSequentially(query);
}

test('a word that is only in a transcript is highlighted in the transcript group', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await uploadRecipe(account, {
    title: 'Flatbread',
    transcript: 'Flatbread. Two cups flour, one egg. My aunt added cumin, but I never do.',
  });
  const page = await openDevice(account);

  await searchRecipes(page, 'cumin');

  await expect(page.getByRole('heading', { name: /^In the/ })).toHaveText(['In the transcript']);
  const result = page.getByRole('button', { name: /Flatbread.*aunt added cumin/ });
  await expect(result.getByTestId('highlight')).toHaveText('cumin');
});

test('search ignores case and accents while offline', async ({ openDevice }) => {
  const account = await createAccount();
  await uploadRecipe(account, { title: 'Croquetas de Jamón' });
  const page = await openDevice(account);
  await expect(page.getByRole('button', { name: /Croquetas/ })).toBeVisible();
  await setNetworkMode(page, 'offline');

  await searchRecipes(page, 'jamon');

  await expect(page.getByTestId('highlight')).toHaveText('Jamón');
});

import { expect, type Page } from '@playwright/test';
import { buildRecipeContent } from '../__tests__/support/factories';
import type { RecipeContent } from '../src/types/recipe';
import { createId } from '../src/utils/ids';
import { createAccount, type TestAccount } from './support/accounts';
import { setNetworkMode, test } from './support/fixtures';

async function uploadRecipe(account: TestAccount, content: Partial<RecipeContent>) {
  const now = new Date().toISOString();
  const { error } = await account.api.PUT('/recipes/{recipeId}', {
    params: { path: { recipeId: createId() } },
    body: {
      mutationId: createId(),
      baseMutationId: null,
      updatedAt: now,
      sentAt: now,
      recipe: {
        ...buildRecipeContent(content),
        householdId: null,
        source: 'dictated',
        copiedFromId: null,
        createdAt: now,
      },
    },
  });
  expect(error).toBeUndefined();
}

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

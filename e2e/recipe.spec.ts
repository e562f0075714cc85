import { expect } from '@playwright/test';
import { buildIngredient } from '../__tests__/support/factories';
import { test } from './support/fixtures';
import { deleteOpenRecipe, getRecipeRows } from './support/recipeScreen';

test('a deletion and its Undo both reach a second device', async ({ openDevice, openRecipe }) => {
  const { page, account } = await openRecipe();
  const secondPage = await openDevice(account);
  const remoteCard = secondPage.getByRole('button', { name: 'Pancakes' });
  await expect(remoteCard).toBeVisible();

  await deleteOpenRecipe(page);
  await expect(remoteCard).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Pancakes' })).toBeVisible();
  await expect(remoteCard).toBeVisible();
});

test('1.1 kg tripled shows as 3.3 kg', async ({ openRecipe }) => {
  const { page } = await openRecipe({
    ingredients: [buildIngredient({ quantity: 1.1, unit: 'kg', name: 'flour' })],
  });

  await page.getByRole('button', { name: 'Increase amounts' }).click({ clickCount: 2 });

  await expect(getRecipeRows(page, 'Ingredients').getByText('3.3 kg')).toBeVisible();
  await expect(page.getByText('The steps still show the original amounts')).toBeVisible();
});

test('¼ tsp scaled from 16 servings to 2 shows as 1/32 tsp', async ({ openRecipe }) => {
  const { page } = await openRecipe({
    servings: 16,
    ingredients: [buildIngredient({ quantity: 0.25, unit: 'tsp' })],
  });

  await page.getByRole('button', { name: 'Decrease servings' }).click({ clickCount: 14 });

  await expect(getRecipeRows(page, 'Ingredients').getByText('1/32 tsp')).toBeVisible();
});

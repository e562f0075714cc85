import { expect, type Page } from '@playwright/test';
import { buildIngredient, buildStep } from '../__tests__/support/factories';
import { createAccount, fetchUser } from './support/accounts';
import { acceptNextDialog, setNetworkMode, test } from './support/fixtures';
import { uploadRecipe } from './support/recipes';
import { getRecipeRows, openRecipeEditor } from './support/recipeScreen';

const WRITTEN_RECIPE = `Rye bread

Ingredients
• 3/8 cup rye flour
• 2 tsp salt

Method
1. Knead everything.
2. Bake 35 to 45 minutes.`;

async function createAccountWithRecipe(
  ingredientNames = ['flour', 'milk'],
  stepTexts = ['Mix.', 'Fry.']
) {
  const account = await createAccount();
  await uploadRecipe(account, {
    title: 'Pancakes',
    ingredients: ingredientNames.map((name) => buildIngredient({ quantity: 1, unit: 'cup', name })),
    steps: stepTexts.map((text) => buildStep({ text })),
  });
  return account;
}

async function dragRow(page: Page, sourceIndex: number, targetIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(sourceIndex).hover();
  const { x, y, width, height } = await handles.nth(targetIndex).boundingBox();
  await page.mouse.down();
  // Rows ignore the pointer once the drag has begun.
  await expect(handles.nth(targetIndex)).toHaveCSS('pointer-events', 'none');
  // In a browser, a large first step activates the scroll gesture instead of the drag.
  await page.mouse.move(x + width / 2, y + height / 4, { steps: 100 });
  await page.mouse.up();
}

test('an offline edit of a quantity and a timer reaches a second device', async ({
  openDevice,
}) => {
  const account = await createAccountWithRecipe();
  const page = await openDevice(account);
  await openRecipeEditor(page, 'Pancakes');
  await setNetworkMode(page, 'offline');

  await page.getByRole('button', { name: 'Ingredient 1' }).getByText('1 cup').click();
  await expect(page.getByLabel('Quantity')).toBeFocused();
  await page.getByLabel('Quantity').fill('1,5');
  await page.getByRole('button', { name: 'Step 2: Fry.' }).click();
  await page.getByRole('textbox', { name: 'Step 2' }).fill('Fry for 5 minutes.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getRecipeRows(page, 'Ingredients').first()).toContainText('1½ cups');
  await setNetworkMode(page, 'online');

  const secondPage = await openDevice(account);
  await secondPage.getByRole('button', { name: 'Pancakes' }).click();
  await expect(getRecipeRows(secondPage, 'Ingredients').first()).toContainText('1½ cups');
  await expect(secondPage.getByRole('button', { name: 'Start 5 min timer' })).toBeVisible();
});

test('dragging reorders the ingredients', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithRecipe(['flour', 'milk']));
  await openRecipeEditor(page, 'Pancakes');

  await dragRow(page, 1, 0);
  await expect(page.getByRole('button', { name: 'Ingredient 1: 1 cup milk' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRecipeRows(page, 'Ingredients')).toHaveText([/milk/i, /flour/i]);
});

test('dragging a step into the ingredients converts it', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithRecipe(['flour'], ['Two eggs.', 'Fry.']));
  await openRecipeEditor(page, 'Pancakes');

  await dragRow(page, 1, 0);
  await expect(page.getByRole('button', { name: 'Ingredient 1: 2 eggs' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRecipeRows(page, 'Ingredients')).toHaveText([/eggs/i, /flour/i]);
  await expect(getRecipeRows(page, 'Steps')).toHaveText([/Fry/]);
});

test('Cancel discards changes only after a confirmation', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithRecipe());
  await openRecipeEditor(page, 'Pancakes');
  await page.getByLabel('Title').fill('Waffles');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByLabel('Title')).toHaveValue('Waffles');
  acceptNextDialog(page);
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Pancakes' })).toBeVisible();
});

test('Save scrolls to an invalid row of a recipe with 400 rows', async ({ openDevice }) => {
  const page = await openDevice(
    await createAccountWithRecipe(Array(200).fill('flour'), Array(200).fill('Mix.'))
  );
  await openRecipeEditor(page, 'Pancakes');
  await page.getByRole('button', { name: 'Ingredient 20:' }).click();
  await page.getByLabel('Quantity').fill('lots');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByRole('button', { name: /^Step \d/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByLabel('Quantity')).toBeFocused();
});

test('pasted text becomes a recipe that uses no dictation', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await page.getByRole('button', { name: 'Dictate a recipe' }).last().click();
  await page.getByRole('button', { name: 'Paste', exact: true }).click();

  await page.getByLabel('Recipe text').fill(WRITTEN_RECIPE);
  await page.getByRole('button', { name: 'Make the card' }).click();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRecipeRows(page, 'Ingredients')).toHaveText([
    /rye flour.*⅜ cup/i,
    /salt.*2 tsp/i,
  ]);
  await expect(page.getByRole('button', { name: 'Start 35 min timer' })).toBeVisible();
  expect((await (await saveResponse).json()).recipe.source).toBe('manual');
  expect((await fetchUser(account)).dictationCount).toBe(0);
});

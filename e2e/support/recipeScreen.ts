import { expect, type Locator, type Page } from '@playwright/test';

/** Locates the rows of one list on the Recipe screen. */
export function getRecipeRows(page: Page, name: 'Ingredients' | 'Steps'): Locator {
  return page.getByRole('list', { name }).getByRole('listitem');
}

/** Opens Edit from Cookbook. */
export async function openRecipeEditor(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
}

/** Fills in the title of the open form, and saves it. */
export async function saveTitle(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function deleteOpenRecipe(page: Page) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete recipe' }).click();
}

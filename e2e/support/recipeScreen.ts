import type { Locator, Page } from '@playwright/test';

/** Locates the rows of one list on the Recipe screen. */
export function getRecipeRows(page: Page, name: 'Ingredients' | 'Steps'): Locator {
  return page.getByRole('list', { name }).getByRole('listitem');
}

/** Opens Edit from Cookbook. */
export async function openRecipeEditor(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
}

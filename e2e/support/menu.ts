import type { Page } from '@playwright/test';

export async function openMenuRow(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: label }).click();
}

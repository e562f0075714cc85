import { expect, type Page } from '@playwright/test';

export async function openMenuRow(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: label }).click();
}

export async function startTrial(page: Page) {
  await openMenuRow(page, 'Get Pro');
  await page.getByRole('button', { name: 'Start 14-day free trial' }).click();
  await expect(page.getByText('Pro trial · 14 days left')).toBeVisible();
}

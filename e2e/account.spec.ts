import { expect } from '@playwright/test';
import { createAccount } from './support/accounts';
import { acceptNextDialog, setNetworkMode, test } from './support/fixtures';
import { createHousehold } from './support/households';
import { openMenuRow } from './support/menu';
import { uploadRecipe } from './support/recipes';

test('an owner transfers the household and deletes the account with its recipes', async ({
  openDevice,
}) => {
  const { owner, member, householdId } = await createHousehold();
  const recipeId = await uploadRecipe(owner, { householdId });
  const page = await openDevice(owner);
  await openMenuRow(page, 'Account');
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('button', { name: 'Choose what happens' }).click();
  acceptNextDialog(page);
  await page.getByRole('button', { name: /^Ben/ }).click();
  await expect(page.getByText('Ben is now the owner')).toBeVisible();
  acceptNextDialog(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeEmpty();
  expect((await owner.api.GET('/me')).error?.reason).toBe('unauthorized');
  const { error } = await member.api.GET('/recipes/{recipeId}', { params: { path: { recipeId } } });
  expect(error?.reason).toBe('not_found');
});

for (const [rowLabel, buttonName] of [
  ['Friends', 'Find'],
  ['Household', 'Join household'],
  ['Get Pro', 'Subscribe'],
] as const) {
  test(`${rowLabel} shows the offline state and recovers on reconnect`, async ({ openDevice }) => {
    const page = await openDevice(await createAccount());
    await setNetworkMode(page, 'offline');
    await openMenuRow(page, rowLabel);
    await expect(page.getByRole('heading', { name: 'Offline — try again' })).toBeVisible();

    await setNetworkMode(page, 'online');

    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
  });
}

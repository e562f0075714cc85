import { expect } from '@playwright/test';
import { createAccount, fetchUser, type TestAccount } from './support/accounts';
import { setNetworkMode, test } from './support/fixtures';
import { openMenuRow, startTrial } from './support/menu';
import { uploadRecipe } from './support/recipes';
import { deleteOpenRecipe } from './support/recipeScreen';

async function fetchTier(account: TestAccount) {
  return (await fetchUser(account)).tier;
}

test('the microphone opens the paywall after 20 dictations, even with 5 recipes deleted', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const titles = Array.from({ length: 20 }, (_, index) => `Dish ${index + 1}`);
  for (const title of titles) {
    await uploadRecipe(account, { title, source: 'dictated' });
  }
  const page = await openDevice(account);
  for (const title of titles.slice(-5)) {
    await page.getByRole('button', { name: title }).click();
    await deleteOpenRecipe(page);
  }
  await expect(page.getByText('15/20')).toBeVisible();

  await page.getByRole('button', { name: 'Dictate a recipe' }).click();

  await expect(page.getByRole('heading', { name: 'Tellspoon Pro' })).toBeVisible();
  await expect(page.getByText('used your 20 free dictations')).toBeVisible();
});

test('starting the trial changes the tier on the server', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);

  await startTrial(page);

  expect(await fetchTier(account)).toBe('trial');
});

test('an expired trial becomes the free tier and is not offered again', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await startTrial(page);

  await page.evaluate(() => window.standIns.billing.expireSubscription());
  await page.reload();

  await expect(page.getByText('Free plan · Pro ended')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'free trial' })).toBeHidden();
  expect(await fetchTier(account)).toBe('free');
});

test('Restore recovers a subscription that was bought on another device', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await page.evaluate(async () => {
    await window.standIns.billing.purchase('pro_yearly');
    window.standIns.billing.store.setState({ isReceiptOnDevice: false });
  });
  await openMenuRow(page, 'Get Pro');
  expect(await fetchTier(account)).toBe('free');

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('Pro plan · Active until')).toBeVisible();
  expect(await fetchTier(account)).toBe('pro');
});

test('a renewal made offline reaches the server on reconnect, with no user action', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await startTrial(page);
  await setNetworkMode(page, 'offline');

  await page.evaluate(() => window.standIns.billing.renewSubscription());
  await setNetworkMode(page, 'online');

  await expect.poll(() => fetchTier(account)).toBe('pro');
});

import { expect, type Page } from '@playwright/test';
import { PANCAKE_TRANSCRIPT } from '../__tests__/support/draftFactories';
import { createAccount, createHandle, fetchUser } from './support/accounts';
import { API_URL } from './support/environment';
import { setNetworkMode, test } from './support/fixtures';
import { addPhoto, expectPhotoHeight } from './support/photos';
import { getRecipeRows } from './support/recipeScreen';
import { waitForStoredText } from './support/storage';

async function recordTranscript(page: Page) {
  await page.evaluate(
    (transcript) => window.standIns.speechRecognizer.store.setState({ transcript }),
    PANCAKE_TRANSCRIPT
  );
  await page.getByRole('button', { name: 'Dictate a recipe' }).last().click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByTestId('live-transcript')).toHaveText(PANCAKE_TRANSCRIPT);
}

async function dictateAndSave(page: Page) {
  await recordTranscript(page);
  await page.getByRole('button', { name: 'Stop and review' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

async function expectPancakeRecipe(page: Page) {
  await expect(page.getByRole('heading', { name: 'Pancakes' })).toBeVisible();
  await expect(getRecipeRows(page, 'Ingredients')).toHaveText([/flour.*2 cups/i, /egg.*1/i]);
  await expect(getRecipeRows(page, 'Steps')).toHaveCount(2);
  await expect(
    getRecipeRows(page, 'Steps').nth(1).getByRole('button', { name: 'Start 3 min timer' })
  ).toBeVisible();
}

async function signInByEmail(page: Page, email: string) {
  const requestMail = () => page.request.get(`${API_URL}/dev/mail`, { params: { email } });
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await expect.poll(async () => (await requestMail()).status()).toBe(200);
  const { code } = await (await requestMail()).json();
  await page.getByLabel('Code digit').first().fill(code);
}

test('a new user signs in, dictates a recipe and finds it on a second device', async ({
  openDevice,
}) => {
  const handle = createHandle();
  const page = await openDevice();
  await signInByEmail(page, `${handle}@example.com`);
  await page.getByLabel('Your name').fill('Noor');
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', { name: 'Open my cookbook' }).click();
  await expect(page.getByText('No recipes yet')).toBeVisible();

  await dictateAndSave(page);

  await expectPancakeRecipe(page);
  const secondPage = await openDevice(await createAccount({ handle }));
  await secondPage.getByRole('button', { name: 'Pancakes' }).click();
  await expectPancakeRecipe(secondPage);
});

for (const networkMode of ['offline', 'unresponsive'] as const) {
  test(`a recipe dictated while the network is ${networkMode} reaches a second device later`, async ({
    openDevice,
  }) => {
    const account = await createAccount();
    const page = await openDevice(account);
    const secondPage = await openDevice(account);
    await setNetworkMode(page, networkMode);

    await dictateAndSave(page);
    await expectPancakeRecipe(page);
    await expect(secondPage.getByText('No recipes yet')).toBeVisible();
    await setNetworkMode(page, 'online');

    await expect(secondPage.getByRole('button', { name: 'Pancakes' })).toBeVisible();
    expect((await fetchUser(account)).dictationCount).toBe(1);
  });
}

test('a draft survives a restart during recording', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await recordTranscript(page);
  await waitForStoredText(page, PANCAKE_TRANSCRIPT);

  await page.goto('/');
  await page.getByRole('button', { name: 'Finish your recipe' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expectPancakeRecipe(page);
});

test('a typed draft and its photo survive a restart', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await page.getByRole('button', { name: 'Type a recipe' }).click();
  await page.getByLabel('Title').fill('Bread');
  await addPhoto(page, 'Choose from library');
  await waitForStoredText(page, '"photoChange":{"fileName"');

  await page.goto('/');
  await page.getByRole('button', { name: 'Finish your recipe' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Bread' })).toBeVisible();
  await expectPhotoHeight(page, 1600);
});

test('Dictate explains a denied microphone and offers Settings', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await page.evaluate(() =>
    window.standIns.speechRecognizer.store.setState({ permission: 'denied' })
  );

  await page.getByRole('button', { name: 'Dictate a recipe' }).last().click();

  await expect(page.getByRole('heading', { name: 'The microphone is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

import { expect, type Page } from '@playwright/test';
import { setNetworkMode, test } from './support/fixtures';
import { waitForStoredText } from './support/storage';

/** React Native Web derives `AppState` from the document's visibility. */
async function moveToBackground(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

function listDeliveredNotifications(page: Page) {
  return page.evaluate(() => window.standIns.notificationScheduler.listDeliveredNotifications());
}

/** Starts the 3-minute timer on a fixed clock. Returns a function that sets its elapsed time. */
async function startTimer(page: Page) {
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await page.getByRole('button', { name: 'Start 3 min timer' }).click();
  await expect(page.getByRole('heading', { name: 'Timers' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.standIns.notificationScheduler.listNotificationIds()))
    .toHaveLength(1);
  await waitForStoredText(page, '"durationMs":180000');
  return (seconds: number) => page.clock.setFixedTime(startTime + seconds * 1000);
}

test('the 3-minute chip starts a timer whose notification fires at zero in the background', async ({
  openRecipe,
}) => {
  const { page } = await openRecipe();
  await setNetworkMode(page, 'offline');

  const setElapsedSeconds = await startTimer(page);
  await expect(page.getByRole('timer')).toHaveText('3:00');
  await moveToBackground(page);

  await setElapsedSeconds(179);
  expect(await listDeliveredNotifications(page)).toEqual([]);
  await setElapsedSeconds(180);
  expect(await listDeliveredNotifications(page)).toMatchObject([
    { title: 'Time’s up: Step 2 · Pancakes', body: 'Fry for 3 minutes.' },
  ]);
});

test('a running timer keeps counting across a restart', async ({ openRecipe }) => {
  const { page } = await openRecipe();
  const setElapsedSeconds = await startTimer(page);

  await setElapsedSeconds(100);
  await page.reload();

  await expect(page.getByRole('timer')).toHaveText('1:20');
  await setElapsedSeconds(180);
  await expect(page.getByRole('button', { name: 'Stop timer' })).toBeVisible();
  expect(await listDeliveredNotifications(page)).toHaveLength(1);
});

test('a paused timer stays paused and silent across a restart', async ({ openRecipe }) => {
  const { page } = await openRecipe();
  const setElapsedSeconds = await startTimer(page);
  await setElapsedSeconds(60);
  await page.getByRole('button', { name: 'Pause timer' }).click();
  await waitForStoredText(page, '"pausedRemainingMs":120000');

  await setElapsedSeconds(600);
  await page.reload();

  await expect(page.getByRole('timer')).toHaveText('2:00');
  expect(await listDeliveredNotifications(page)).toEqual([]);
});

test('tapping the notification opens the recipe', async ({ openRecipe }) => {
  const { page } = await openRecipe();
  const setElapsedSeconds = await startTimer(page);
  await setElapsedSeconds(180);
  await page.goto('/');
  const [notification] = await listDeliveredNotifications(page);

  await page.evaluate(
    (item) => window.standIns.notificationScheduler.tapNotification(item),
    notification
  );

  await expect(page.getByRole('heading', { name: 'Pancakes' })).toBeVisible();
});

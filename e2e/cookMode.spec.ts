import { expect, type Page } from '@playwright/test';
import { buildStep } from '../__tests__/support/factories';
import { setNetworkMode, test } from './support/fixtures';
import { waitForStoredText } from './support/storage';
import { sendTouchDrag } from './support/touch';

/** Sends touch events, because a mouse drag neither scrolls nor competes with scrolling. */
async function swipeScreen(page: Page, distanceX: number, distanceY: number) {
  const start = { x: 195, y: 600 };
  await sendTouchDrag(page, start, { x: start.x + distanceX, y: start.y + distanceY });
}

test('a horizontal swipe changes the step', async ({ openRecipe }) => {
  const { page } = await openRecipe();
  await page.getByRole('button', { name: 'Start cooking' }).click();
  await expect(page.getByText('Step 1 of 2')).toBeVisible();

  await swipeScreen(page, -150, 0);
  await expect(page.getByText('Step 2 of 2')).toBeVisible();

  await swipeScreen(page, 150, 0);
  await expect(page.getByText('Step 1 of 2')).toBeVisible();
});

test('a vertical swipe scrolls a long step', async ({ openRecipe }) => {
  const longStep = buildStep({ text: 'Fold the flour in gently. '.repeat(38).trim() });
  const { page } = await openRecipe({ steps: [longStep, buildStep()] });
  await page.getByRole('button', { name: 'Start cooking' }).click();
  await expect(page.getByText('Step 1 of 2')).toBeVisible();
  await expect(page.getByRole('checkbox')).not.toBeInViewport();

  await swipeScreen(page, -30, -590);

  await expect(page.getByRole('checkbox')).toBeInViewport();
});

test('cook mode keeps the step, scale and checked ingredients across an offline restart', async ({
  openRecipe,
}) => {
  const { page } = await openRecipe({
    steps: [buildStep({ text: 'Beat the egg.' }), buildStep({ text: 'Fold in the flour.' })],
  });
  await setNetworkMode(page, 'offline');
  await page.getByRole('button', { name: 'Increase amounts' }).click();
  await page.getByRole('button', { name: 'Start cooking' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('checkbox').check();
  await waitForStoredText(page, '"checkedIngredientIds":["');

  await page.reload();

  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'flour, 4 cups' })).toBeChecked();
});

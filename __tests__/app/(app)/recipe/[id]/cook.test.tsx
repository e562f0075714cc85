import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { saveSetting } from '../../../../../src/services/database/settingsRepository';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../../../src/theme';
import { buildRecipe, buildStep } from '../../../../support/factories';
import { pressButton, pressElement } from '../../../../support/interactions';
import { renderApp } from '../../../../support/renderApp';

jest.mock('expo-keep-awake');

const recipe = buildRecipe({
  servings: 2,
  steps: [
    buildStep({ text: 'Sift the flour.' }),
    buildStep({ text: 'Beat the egg for 1 minute.', timerSeconds: 60 }),
    buildStep({ text: 'Fry for 3 minutes.', timerSeconds: 180 }),
  ],
});

async function renderCookMode(storedProgress = {}) {
  const progress = {
    scale: 1,
    baseServings: 2,
    stepIndex: 0,
    checkedIngredientIds: [],
    updatedAt: Date.now(),
    ...storedProgress,
  };
  await renderApp({
    url: `/recipe/${recipe.id}`,
    recipes: [recipe],
    prepare: ({ database }) => saveSetting(database, 'cookingProgress', { [recipe.id]: progress }),
  });
  await pressButton(/(Start|Keep) cooking/);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
}

it('keeps the screen awake', async () => {
  await renderApp({ url: `/recipe/${recipe.id}/cook`, recipes: [recipe] });

  expect(useKeepAwake).toHaveBeenCalled();
});

it('replaces the step with the next one', async () => {
  await renderCookMode();

  await pressButton('Next');

  expect(screen.getByText('Beat the egg for 1 minute.')).toBeOnTheScreen();
  expect(screen.queryByText('Sift the flour.')).toBeNull();
});

it('skips no step on a double tap on "Start cooking"', async () => {
  await renderApp({ url: `/recipe/${recipe.id}`, recipes: [recipe] });

  await pressButton('Start cooking');
  await pressButton('Next');

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('goes back as far as the first step', async () => {
  await renderCookMode({ stepIndex: 1 });

  await pressButton('Previous');

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

it('shows only the ingredients of the step, scaled', async () => {
  await renderCookMode({ scale: 1.5 });

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('flour, 3 cups');
  expect(screen.getByText(/scaled to 3 servings/)).toBeOnTheScreen();
});

it('shares checked ingredients between the step and the full list', async () => {
  await renderCookMode();
  await pressElement('checkbox', 'flour, 2 cups');
  await pressButton('Next');

  await pressButton('All ingredients');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('flour, 2 cups');
});

it('shows the timer of the step and the timers of other steps', async () => {
  await renderCookMode({ stepIndex: 1 });
  await pressButton('Start 1 min timer');
  await pressButton('Next');

  await pressButton('Start 3 min timer');

  expect(screen.getByRole('timer', { name: '1:00' })).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '3:00' })).toBeOnTheScreen();
});

it.each([
  [100, 0],
  [600, 1],
])('with the step’s timer at offset %i, has %i rows in the timer bar', async (y, expectedCount) => {
  await renderCookMode({ stepIndex: 2 });
  await pressButton('Start 3 min timer');

  fireEvent(screen.getByText('Fry for 3 minutes.'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  fireEvent(screen.getByRole('timer'), 'layout', { nativeEvent: { layout: { y } } });

  expect(screen.queryAllByRole('button', { name: /^Open timers/ })).toHaveLength(expectedCount);
});

it('keeps the step after leaving and returning', async () => {
  await renderCookMode();
  await pressButton('Next');

  await pressButton('Close');
  await pressButton('Keep cooking');

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('starts at the first step with nothing checked after Finish', async () => {
  await renderCookMode({ stepIndex: 2, checkedIngredientIds: [recipe.ingredients[0].id] });

  await pressButton('Finish');
  await pressButton('Start cooking');

  expect(screen.getByRole('checkbox', { name: 'flour, 2 cups' })).not.toBeChecked();
});

it('returns to the last step when Finish is undone', async () => {
  await renderCookMode({ stepIndex: 2 });
  await pressButton('Finish');

  await pressButton('Undo');

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

it('hides the Undo of Finish when cooking restarts', async () => {
  await renderCookMode({ stepIndex: 2 });
  await pressButton('Finish');

  await pressButton('Start cooking');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('returns to the step when Start over is undone', async () => {
  await renderCookMode({ stepIndex: 2 });
  await pressButton('Start over');
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

it('discards progress that is three days old', async () => {
  await renderCookMode({ stepIndex: 2, updatedAt: Date.now() - 3 * 86_400_000 });

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('shows the last step if an edit has removed the stored one', async () => {
  await renderCookMode({ stepIndex: 7 });

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

it('discards the scale if an edit has changed the servings', async () => {
  await renderCookMode({ scale: 1.25, baseServings: 4 });

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('flour, 2 cups');
});

it('explains that a recipe has no steps', async () => {
  await renderApp({ url: `/recipe/${recipe.id}/cook`, recipes: [{ ...recipe, steps: [] }] });

  expect(screen.getByText('No steps yet')).toBeOnTheScreen();
});

import { screen, within } from 'expo-router/testing-library';
import { loadRecipe, loadRecipePage } from '../../../../../src/services/database/recipeRepository';
import {
  buildHouseholdSummary,
  buildIngredient,
  buildRecipe,
  buildStep,
  TEST_HOUSEHOLD_ID,
} from '../../../../support/factories';
import { pressButton } from '../../../../support/interactions';
import { renderApp } from '../../../../support/renderApp';

async function renderRecipe(overrides = {}, options = {}) {
  const recipe = buildRecipe(overrides);
  return {
    recipe,
    ...(await renderApp({ url: `/recipe/${recipe.id}`, recipes: [recipe], ...options })),
  };
}

async function pressMenuAction(name: RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('content', () => {
  it('shows the title, servings, total time and tags', async () => {
    await renderRecipe({ servings: 4, prepMin: 15, cookMin: 60, tags: ['breakfast'] });

    expect(screen.getByRole('heading', { name: 'Pancakes' })).toBeOnTheScreen();
    expect(screen.getByText('Serves 4')).toBeOnTheScreen();
    expect(screen.getByText('1 h 15 min total')).toBeOnTheScreen();
    expect(screen.getByText('breakfast')).toBeOnTheScreen();
  });

  it('shows each ingredient with its amount', async () => {
    await renderRecipe();

    expect(screen.getByLabelText('Ingredients')).toHaveTextContent(/flour\s*2 cups\s*egg\s*1/);
  });

  it('shows a time chip only on a timed step', async () => {
    await renderRecipe();

    const chips = within(screen.getByLabelText('Steps')).getAllByRole('button', { name: /timer/ });

    expect(chips).toHaveLength(1);
    expect(chips[0]).toHaveAccessibleName('Start 3 min timer');
  });

  it('shows the transcript only after it is expanded', async () => {
    await renderRecipe({ transcript: 'Pancakes, um, two cups flour' });
    expect(screen.queryByText('Pancakes, um, two cups flour')).toBeNull();

    await pressButton(/Transcript/);

    expect(screen.getByText('Pancakes, um, two cups flour')).toBeOnTheScreen();
  });

  it('offers to add steps instead of cooking a recipe that has none', async () => {
    await renderRecipe({ steps: [] });

    expect(screen.getByRole('button', { name: 'Add steps' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start cooking' })).toBeNull();
  });

  it('loads the recipe on Retry after a database error', async () => {
    const { session } = await renderRecipe({}, { url: '/' });
    const queryRows = jest.spyOn(session.database, 'queryRows').mockRejectedValue(new Error());
    await pressButton(/Pancakes/);
    queryRows.mockRestore();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Pancakes' })).toBeOnTheScreen();
  });

  it('leads from a missing recipe to the cookbook', async () => {
    await renderRecipe({}, { recipes: [] });
    expect(screen.getByText('This recipe is gone')).toBeOnTheScreen();

    await pressButton('Go to cookbook');

    expect(screen).toHavePathname('/');
  });
});

describe('scaling', () => {
  it('scales the quantities to the selected servings', async () => {
    await renderRecipe({ servings: 4 });

    await pressButton('Increase servings');

    expect(screen.getByText('2½ cups')).toBeOnTheScreen();
  });

  it('exposes the selected servings on the stepper buttons', async () => {
    await renderRecipe({ servings: 4 });

    await pressButton('Increase servings');

    expect(screen.getByRole('button', { name: 'Increase servings' })).toHaveAccessibilityValue({
      text: '5',
    });
  });

  it('leaves step text, times and notes unscaled, with a notice', async () => {
    await renderRecipe({
      servings: 1,
      cookMin: 20,
      ingredients: [buildIngredient({ quantity: 1, unit: 'cup', name: 'milk', note: 'at 40°C' })],
      steps: [buildStep({ text: 'Bake 1 cup at 180°C for 20 minutes.', timerSeconds: 1200 })],
    });

    await pressButton('Increase servings');

    expect(screen.getByText(/scaled to 2 servings.*original amounts/)).toBeOnTheScreen();
    for (const text of [
      'Bake 1 cup at 180°C for 20 minutes.',
      'at 40°C (not scaled)',
      '20 min',
      '20 min total',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('does not change the stored recipe', async () => {
    const { database, recipe } = await renderRecipe({ servings: 4 });

    await pressButton('Increase servings');

    expect(await loadRecipe(database, recipe.id)).toMatchObject(recipe);
  });

  it.each([
    ['×½', ['Decrease amounts'], '1 cup'],
    ['×2', ['Increase amounts'], '4 cups'],
    ['×3', ['Increase amounts', 'Increase amounts'], '6 cups'],
  ])('scales a recipe without servings by %s', async (scaleText, buttonNames, expectedAmount) => {
    await renderRecipe({ servings: null });

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(screen.getByText(scaleText)).toBeOnTheScreen();
    expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
  });

  it('restores the original quantities on Reset', async () => {
    await renderRecipe({ servings: 4 });
    await pressButton('Increase servings');

    await pressButton('Reset');

    expect(screen.getByText('2 cups')).toBeOnTheScreen();
    expect(screen.queryByText(/scaled to/)).toBeNull();
  });
});

describe('sharing', () => {
  it('shares the stored quantities without the transcript', async () => {
    const { services } = await renderRecipe({ transcript: 'a private remark' });
    await pressButton('Increase amounts');

    await pressButton('Share as text');

    const [[{ text }]] = services.shareSheet.shareText.mock.calls;
    expect(text).toContain('2 cups flour');
    expect(text).not.toContain('a private remark');
  });
});

describe('deletion', () => {
  it('deletes the recipe and returns to the cookbook', async () => {
    const { database, recipe } = await renderRecipe();

    await pressMenuAction(/Delete recipe/);

    expect(screen).toHavePathname('/');
    expect(await loadRecipe(database, recipe.id)).toBeNull();
  });

  it('restores the recipe on Undo', async () => {
    const { database, recipe } = await renderRecipe();
    await pressMenuAction(/Delete recipe/);

    await pressButton('Undo');

    expect(await loadRecipe(database, recipe.id)).toMatchObject({ steps: recipe.steps });
  });

  it('keeps a household recipe if the confirmation is declined', async () => {
    const { database, recipe, services } = await renderRecipe(
      { householdId: TEST_HOUSEHOLD_ID },
      { household: buildHouseholdSummary() }
    );
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressMenuAction(/Delete recipe/);

    expect(await loadRecipe(database, recipe.id)).not.toBeNull();
  });
});

describe('copying to the household', () => {
  const household = buildHouseholdSummary();

  async function listRecipes(database, householdId) {
    return (await loadRecipePage(database, { householdId, tag: null }, null)).recipes;
  }

  it('creates a copy and keeps the original', async () => {
    const { database, recipe } = await renderRecipe({}, { household });

    await pressMenuAction(/Copy to household/);

    expect(await listRecipes(database, household.id)).toMatchObject([{ copiedFromId: recipe.id }]);
    expect(await listRecipes(database, null)).toMatchObject([{ id: recipe.id }]);
  });

  it('creates no second copy if the confirmation is declined', async () => {
    const { database, services } = await renderRecipe({}, { household });
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressMenuAction(/Copy to household/);

    await pressMenuAction(/Copy to household/);

    expect(await listRecipes(database, household.id)).toHaveLength(1);
  });

  it.each([
    ['without a household', {}, {}],
    ['for a household recipe', { householdId: household.id }, { household }],
  ])('is not offered %s', async (_description, overrides, options) => {
    await renderRecipe(overrides, options);

    await pressButton('More actions');

    expect(screen.queryByText('Copy to household')).toBeNull();
  });
});

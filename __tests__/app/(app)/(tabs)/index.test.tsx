import { act, screen } from 'expo-router/testing-library';
import { saveSetting } from '../../../../src/services/database/settingsRepository';
import { createRecipe, updateRecipe } from '../../../../src/services/recipes/recipeActions';
import { selectCookbookScope } from '../../../../src/stores/cookbookScopeStore';
import {
  buildChangePage,
  buildHouseholdSummary,
  buildRecipe,
  buildRecipeContent,
  TEST_HOUSEHOLD_ID,
} from '../../../support/factories';
import { pressButton, pressElement } from '../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';

const pancakes = buildRecipe({ title: 'Pancakes', tags: ['breakfast'], prepMin: 5, cookMin: 15 });
const soup = buildRecipe({ title: 'Leek soup', tags: ['dinner'] });
const householdChili = buildRecipe({ title: 'Chili', householdId: TEST_HOUSEHOLD_ID });

async function saveRecipe(session, title) {
  const content = buildRecipeContent({ title });
  await act(() => createRecipe(session, { content, source: 'manual', householdId: null }));
  await flushAsyncWork();
}

beforeEach(() => selectCookbookScope(null));

describe('the grid', () => {
  it('shows the empty state without recipes', async () => {
    await renderApp();

    expect(screen.getByText('No recipes yet — tap the mic and describe a dish.')).toBeOnTheScreen();
  });

  it('shows no empty state when the first pull has failed', async () => {
    await renderApp({ prepare: ({ database }) => saveSetting(database, 'hasSynced', false) });

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
    expect(screen.queryByText(/No recipes yet/)).toBeNull();
  });

  it('does not report a server error in the first pull as offline', async () => {
    await renderApp({
      async prepare({ api, database }) {
        api.stubError('get', '/changes', 'server_error');
        await saveSetting(database, 'hasSynced', false);
      },
    });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('shows the total time and tags on a card', async () => {
    await renderApp({ recipes: [pancakes] });

    expect(screen.getByRole('button', { name: /Pancakes/ })).toHaveTextContent(/breakfast.*20 min/);
  });

  it('opens the recipe of a pressed card', async () => {
    await renderApp({ recipes: [pancakes, soup] });

    await pressButton(/Leek soup/);

    expect(screen).toHavePathname(`/recipe/${soup.id}`);
  });

  it('shows a recipe as soon as it is saved', async () => {
    const { session } = await renderApp();

    await saveRecipe(session, 'Focaccia');

    expect(screen.getByRole('button', { name: /Focaccia/ })).toBeOnTheScreen();
  });
});

describe('the tag filter', () => {
  it('shows only the recipes with the selected tag', async () => {
    await renderApp({ recipes: [pancakes, soup] });

    await pressButton('Filter by breakfast');

    expect(screen.getByText('Pancakes')).toBeOnTheScreen();
    expect(screen.queryByText('Leek soup')).toBeNull();
  });

  it('shows all recipes once no recipe has the selected tag', async () => {
    const { session } = await renderApp({ recipes: [pancakes, soup] });
    await pressButton('Filter by breakfast');

    await act(() =>
      updateRecipe(session, { baseRecipe: pancakes, content: { ...pancakes, tags: [] } })
    );
    await flushAsyncWork();

    expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
    expect(screen.getByText('Leek soup')).toBeOnTheScreen();
  });
});

describe('the household switch', () => {
  it('is absent without a household', async () => {
    await renderApp();

    expect(screen.queryByRole('radio', { name: 'Household' })).toBeNull();
  });

  it('replaces the personal recipes with those of the household', async () => {
    await renderApp({ recipes: [pancakes, householdChili], household: buildHouseholdSummary() });

    await pressElement('radio', 'Household');

    expect(screen.getByText('Chili')).toBeOnTheScreen();
    expect(screen.queryByText('Pancakes')).toBeNull();
  });

  it('is removed with a notice when the owner ends the membership', async () => {
    const household = buildHouseholdSummary({ name: 'Flat 4' });
    const { api, services } = await renderApp({ household });
    api.stub('get', '/changes', buildChangePage({ household: null }));

    services.changeSocket.emitChanged();
    await flushAsyncWork();

    expect(screen.getByText('You’re no longer in Flat 4')).toBeOnTheScreen();
  });

  it('falls back to the personal cookbook after the membership ends', async () => {
    selectCookbookScope(TEST_HOUSEHOLD_ID);

    await renderApp({ recipes: [pancakes], household: null });

    expect(screen.getByText('Pancakes')).toBeOnTheScreen();
  });
});

describe('adding a recipe', () => {
  it.each([
    ['Type a recipe', '/recipe/new'],
    ['Paste text', '/paste'],
  ])('passes the visible household to "%s"', async (label, pathname) => {
    await renderApp({ recipes: [householdChili], household: buildHouseholdSummary() });
    await pressElement('radio', 'Household');

    await pressButton('Add a recipe');
    await pressButton(label);

    expect(screen).toHavePathnameWithParams(`${pathname}?householdId=${TEST_HOUSEHOLD_ID}`);
  });

  it('passes the visible household to Dictate', async () => {
    await renderApp({ household: buildHouseholdSummary() });
    await pressElement('radio', 'Household');

    await pressButton('Dictate a recipe');

    expect(screen).toHavePathnameWithParams(`/dictate?householdId=${TEST_HOUSEHOLD_ID}`);
  });

  it('dictates into the personal cookbook from another tab', async () => {
    await renderApp({ household: buildHouseholdSummary() });
    await pressElement('radio', 'Household');
    await pressElement('tab', 'Search');

    await pressButton('Dictate a recipe');

    expect(screen).toHavePathnameWithParams('/dictate');
  });
});

describe('the header', () => {
  it('counts only the personal recipes of a free user', async () => {
    await renderApp({
      recipes: [pancakes, soup, householdChili],
      household: buildHouseholdSummary(),
    });

    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });

  it('has no counter for a paid user', async () => {
    await renderApp({ user: { tier: 'pro', tierExpiresAt: '2999-01-01T00:00:00Z' } });

    expect(screen.queryByText('0/20')).toBeNull();
  });

  it('has no counter before the first pull completes', async () => {
    await renderApp({ prepare: ({ database }) => saveSetting(database, 'hasSynced', false) });

    expect(screen.queryByText('0/20')).toBeNull();
  });

  it('links to Sync while a change is pending', async () => {
    const { session } = await renderApp();
    await saveRecipe(session, 'Focaccia');

    await pressButton('1 change waiting to sync');

    expect(screen).toHavePathname('/sync');
  });
});

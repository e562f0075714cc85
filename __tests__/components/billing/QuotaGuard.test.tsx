import { act, screen } from 'expo-router/testing-library';
import { buildPaidUser, stubBillingRoutes } from '../../support/accountFactories';
import { buildHouseholdSummary, buildRecipe } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const twentyRecipes = Array.from({ length: 20 }, () => buildRecipe());

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Tellspoon Pro' });
}

it.each(['/dictate', '/recipe/new', '/paste'])(
  'replaces %s when the cookbook is full',
  async (url) => {
    await renderApp({ url, recipes: twentyRecipes });

    expect(screen.getByText(/cookbook is full at 20 recipes/)).toBeOnTheScreen();
  }
);

it('replaces Dictate when the dictations are used up', async () => {
  await renderApp({ url: '/dictate', user: { dictationCount: 20 } });

  expect(screen.getByText(/used your 20 free dictations/)).toBeOnTheScreen();
});

it('allows typing when only the dictations are used up', async () => {
  await renderApp({ url: '/recipe/new', user: { dictationCount: 20 } });

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('offers typing in the same scope when only the dictations are used up', async () => {
  const household = buildHouseholdSummary();
  const url = `/dictate?householdId=${household.id}`;
  await renderApp({ url, household, user: { dictationCount: 20 } });

  await pressButton('Type a recipe for free');

  expect(screen).toHavePathnameWithParams(`/recipe/new?householdId=${household.id}`);
});

it('does not offer typing when both limits are reached', async () => {
  await renderApp({ url: '/dictate', recipes: twentyRecipes, user: { dictationCount: 20 } });

  expect(queryPaywall()).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Type a recipe for free' })).toBeNull();
});

it('applies the limits to a tier that lapsed since the last sync', async () => {
  await renderApp({ url: '/recipe/new', recipes: twentyRecipes, user: buildPaidUser('trial', -1) });

  expect(queryPaywall()).toBeOnTheScreen();
});

it('continues to the screen after an upgrade', async () => {
  await renderApp({
    url: '/recipe/new',
    recipes: twentyRecipes,
    prepare: ({ api }) => stubBillingRoutes(api),
  });

  await screen.findByRole('button', { name: /free trial/ });
  await pressButton(/free trial/);

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('keeps an open form when the tier lapses', async () => {
  const user = buildPaidUser('trial', 1);
  await renderApp({ url: '/recipe/new', recipes: twentyRecipes, user });

  jest.setSystemTime(new Date(user.tierExpiresAt!));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(queryPaywall()).toBeNull();
});

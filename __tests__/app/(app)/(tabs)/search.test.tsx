import { screen } from 'expo-router/testing-library';
import { buildIngredient, buildRecipe } from '../../../support/factories';
import { pressButton, typeText } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const croquettes = buildRecipe({
  title: 'Croquetas de Jamón',
  ingredients: [buildIngredient({ name: 'nutmeg' })],
  transcript: 'My aunt added cumin, but I never do.',
});

function enterQuery(query) {
  return typeText('Search recipes', query);
}

it.each([
  ['jamon', 'In the title', 'Jamón'],
  ['NUTMEG', 'In the ingredients', 'nutmeg'],
  ['cumin', 'In the transcript', 'cumin'],
])('lists "%s" under "%s" and highlights "%s"', async (query, groupTitle, expectedHighlight) => {
  await renderApp({ url: '/search', recipes: [croquettes] });

  await enterQuery(query);

  expect(screen.getByRole('heading', { name: /^In the/ })).toHaveTextContent(groupTitle);
  expect(screen.getByTestId('highlight')).toHaveTextContent(expectedHighlight);
});

it('opens the recipe of a pressed result', async () => {
  await renderApp({ url: '/search', recipes: [croquettes] });
  await enterQuery('cumin');

  await pressButton(/Croquetas/);

  expect(screen).toHavePathname(`/recipe/${croquettes.id}`);
});

it('names a query that has no results', async () => {
  await renderApp({ url: '/search', recipes: [croquettes] });

  await enterQuery('saffron');

  expect(screen.getByText(/Nothing matches “saffron”/)).toBeOnTheScreen();
});

it('returns to the prompt when the query is cleared', async () => {
  await renderApp({ url: '/search', recipes: [croquettes] });
  await enterQuery('cumin');

  await pressButton('Clear search');

  expect(screen.getByText('What are you hungry for?')).toBeOnTheScreen();
});

it('loads the remaining results on "Show more"', async () => {
  const recipes = Array.from({ length: 7 }, (_, index) => buildRecipe({ title: `Soup ${index}` }));
  await renderApp({ url: '/search', recipes });
  await enterQuery('soup');

  await pressButton('Show more');

  expect(screen.getAllByRole('button', { name: /Soup/ })).toHaveLength(7);
});

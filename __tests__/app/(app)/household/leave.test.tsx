import { screen } from 'expo-router/testing-library';
import { loadRecipePage } from '../../../../src/services/database/recipeRepository';
import { buildProfile } from '../../../support/accountFactories';
import { buildHouseholdSummary, buildRecipe } from '../../../support/factories';
import { pressButton, pressElement } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const alex = buildProfile('Alex');
const household = buildHouseholdSummary({ ownerId: alex.id });
const chili = buildRecipe({
  title: 'Chili',
  householdId: household.id,
  createdAt: '2027-01-03T12:00:00Z',
});
const soup = buildRecipe({ title: 'Soup', householdId: household.id });

function renderLeave(recipes) {
  return renderApp({ url: '/household/leave', household, recipes });
}

async function loadPersonalTitles({ database }) {
  const { recipes } = await loadRecipePage(database, { householdId: null, tag: null }, null);
  return recipes.map(({ title }) => title);
}

it('offers copies of the user’s own recipes only', async () => {
  await renderLeave([chili, { ...soup, ownerId: alex.id }]);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Chili');
});

it('omits a recipe that the personal cookbook already has', async () => {
  await renderLeave([chili, soup, { ...soup, id: buildRecipe().id, householdId: null }]);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Chili');
});

it('offers a recipe that differs from its personal original', async () => {
  await renderLeave([soup, { ...soup, id: buildRecipe().id, householdId: null, servings: 8 }]);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Soup');
});

it('copies the selected recipes and leaves', async () => {
  const { api, session } = await renderLeave([chili, soup]);
  api.stub('post', '/household/leave');

  await pressElement('checkbox', 'Soup');
  await pressButton('Keep 1 recipe and leave');

  expect(await loadPersonalTitles(session)).toEqual(['Chili']);
  expect(screen).toHavePathname('/menu');
  expect(screen.queryByText(household.name)).toBeNull();
});

it('copies nothing twice when leaving is retried', async () => {
  const { api, session } = await renderLeave([chili]);
  await pressButton('Keep 1 recipe and leave');
  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  api.stub('post', '/household/leave');

  await pressButton('Keep 1 recipe and leave');

  expect(await loadPersonalTitles(session)).toEqual(['Chili']);
});

it('selects no more copies than a free cookbook has room for', async () => {
  await renderLeave([chili, soup, ...Array.from({ length: 19 }, () => buildRecipe())]);

  await pressElement('checkbox', 'Soup');

  expect(screen.getByText(/room for 1 of your 2 household recipes/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Chili');
});

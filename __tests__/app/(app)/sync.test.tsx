import { act, screen } from 'expo-router/testing-library';
import { insertNotice } from '../../../src/services/database/noticeRepository';
import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { createRecipe, updateRecipe } from '../../../src/services/recipes/recipeActions';
import {
  buildChangePage,
  buildHouseholdSummary,
  buildRecipe,
  buildRecipeContent,
  TEST_HOUSEHOLD_ID,
} from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { flushAsyncWork, renderApp } from '../../support/renderApp';

const recipe = buildRecipe({ title: 'Pancakes' });
const conflictNotice = { kind: 'changedElsewhere', recipe: { ...recipe, title: 'Crêpes' } };

function renderNotice(url, notice) {
  return renderApp({
    url,
    recipes: [recipe],
    prepare: ({ database }) => insertNotice(database, notice),
  });
}

async function renderRejection(reason, householdId = null) {
  const app = await renderApp({ url: '/sync', household: buildHouseholdSummary() });
  app.api.stubError('put', '/recipes/{recipeId}', reason);
  const content = buildRecipeContent({ title: 'Focaccia' });
  await act(() => createRecipe(app.session, { content, source: 'manual', householdId }));
  await flushAsyncWork();
  return app;
}

it('reports that everything is synced after "Sync now" succeeds', async () => {
  const { api } = await renderApp({ url: '/sync' });
  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  api.stub('get', '/changes', buildChangePage());

  await pressButton('Sync now');

  expect(screen.getByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
});

describe('a notice', () => {
  it.each([
    ['Cookbook', '/'],
    ['Recipe', `/recipe/${recipe.id}`],
    ['Sync', '/sync'],
  ])('reports a conflict on %s', async (_screenName, url) => {
    await renderNotice(url, conflictNotice);

    expect(await screen.findByText('Changed elsewhere')).toBeOnTheScreen();
  });

  it('highlights what differs in the superseded version', async () => {
    await renderNotice('/sync', conflictNotice);

    await pressButton('View other version');

    expect(screen.getByTestId('highlight')).toHaveTextContent('Crêpes');
  });

  it('lists the current lines that restoring would remove', async () => {
    const supersededRecipe = { ...recipe, ingredients: recipe.ingredients.slice(0, 1) };
    await renderNotice('/sync', { ...conflictNotice, recipe: supersededRecipe });

    await pressButton('View other version');

    expect(screen.getByText('Restoring removes these lines')).toBeOnTheScreen();
    expect(screen.getByText('• 1 egg')).toBeOnTheScreen();
  });

  it('restores the superseded version', async () => {
    const { database } = await renderNotice('/sync', conflictNotice);
    await pressButton('View other version');

    await pressButton('Restore this version');

    expect(await loadRecipe(database, recipe.id)).toMatchObject({ title: 'Crêpes' });
    expect(screen.getByText('Version restored')).toBeOnTheScreen();
  });

  it('keeps the current version when dismissed', async () => {
    const { database } = await renderNotice('/sync', conflictNotice);

    await pressButton('Dismiss');

    expect(await loadRecipe(database, recipe.id)).toMatchObject({ title: 'Pancakes' });
    expect(screen.queryByText('Changed elsewhere')).toBeNull();
  });

  it.each([
    [{ kind: 'deletionOverridden', title: 'Pancakes' }, /after you deleted it/],
    [{ kind: 'deletedElsewhere', title: 'Pancakes' }, /was deleted on another device/],
    [{ kind: 'rolledBack', description: 'Not added.', reason: 'day_full' }, /already has 6 dishes/],
  ])('explains %j', async (notice, expectedMessage) => {
    await renderNotice('/sync', notice);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a rejected recipe', () => {
  it('is marked "Not synced" on its card', async () => {
    await renderRejection('quota');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Focaccia/ })).toHaveTextContent(/Not synced/);
  });

  it('leads to the Paywall if the quota was reached', async () => {
    await renderRejection('quota');

    await pressButton('See plans');

    expect(screen).toHavePathname('/paywall');
  });

  it('can move to the personal cookbook if the household is no longer shared', async () => {
    const { api } = await renderRejection('not_shared', TEST_HOUSEHOLD_ID);
    api.stubError('put', '/recipes/{recipeId}', 'offline');

    await pressButton('Save to my cookbook');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Focaccia/ })).toBeOnTheScreen();
  });

  it.each([
    ['is discarded after confirmation', true, 0],
    ['stays if discarding is cancelled', false, 1],
  ])('%s', async (_behavior, isConfirmed, expectedCount) => {
    const { services } = await renderRejection('quota');
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressButton('Discard');

    expect(screen.queryAllByText('Focaccia')).toHaveLength(expectedCount);
  });
});

describe('a failed photo upload', () => {
  const photoUri = 'data:image/jpeg;base64,/9j/2Q==';

  it('leads to Edit if the server rejected the photo', async () => {
    const { api, session } = await renderApp({ url: `/recipe/${recipe.id}`, recipes: [recipe] });
    api.stub('get', '/changes', buildChangePage());
    api.stubError('post', '/photos', 'invalid_photo');
    await act(() => updateRecipe(session, { baseRecipe: recipe, content: recipe, photoUri }));
    await screen.findByText('Photo not uploaded');

    await pressButton('Change photo');

    expect(screen).toHavePathname(`/recipe/${recipe.id}/edit`);
  });

  it.each([
    ['Cookbook', '/', 'Photo not uploaded'],
    ['Recipe', `/recipe/${recipe.id}`, 'Photo not uploaded'],
    ['Sync', '/sync', '1 photo not uploaded'],
  ])('is reported on %s', async (_screenName, url, expectedText) => {
    const { api, session } = await renderApp({ url, recipes: [recipe] });
    api.stub('get', '/changes', buildChangePage());

    await act(() => updateRecipe(session, { baseRecipe: recipe, content: recipe, photoUri }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

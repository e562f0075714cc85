import { screen } from 'expo-router/testing-library';
import {
  countPersonalRecipes,
  loadRecipe,
} from '../../../../../src/services/database/recipeRepository';
import { buildFriendList, buildProfile } from '../../../../support/accountFactories';
import { buildRecipe } from '../../../../support/factories';
import { pressButton } from '../../../../support/pressElement';
import { flushAsyncWork, renderApp } from '../../../../support/renderApp';

const robin = { ...buildProfile('Robin'), shareCookbook: true };
const focaccia = buildRecipe({ title: 'Focaccia', ownerId: robin.id });

function renderCookbook(options = {}) {
  return renderApp({
    url: `/friends/${robin.id}`,
    prepare({ api }) {
      api.stub('get', '/friends', buildFriendList({ friends: [robin] }));
      api.stub('get', '/friends/{userId}/recipes', { recipes: [focaccia], nextCursor: null });
      api.stub('get', '/recipes/{recipeId}', focaccia);
    },
    ...options,
  });
}

async function renderRecipe(options = {}) {
  const context = await renderCookbook(options);
  await pressButton(/Focaccia/);
  return context;
}

async function disableSharing({ api, services }) {
  api.stubError('get', '/friends/{userId}/recipes', 'not_shared');
  api.stubError('get', '/recipes/{recipeId}', 'not_shared');
  services.changeSocket.emitChanged();
  await flushAsyncWork();
}

describe('a friend’s cookbook', () => {
  it('empties when sharing is turned off', async () => {
    const context = await renderCookbook();
    expect(screen.getByText('Focaccia')).toBeOnTheScreen();

    await disableSharing(context);

    expect(screen.getByText('This cookbook is not shared')).toBeOnTheScreen();
    expect(screen.queryByText('Focaccia')).toBeNull();
  });

  it('shows the offline state when the server is unreachable', async () => {
    await renderApp({ url: `/friends/${robin.id}` });

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  });

  it('removes the friend', async () => {
    const { api } = await renderCookbook();
    api.stub('delete', '/friends/{userId}', buildFriendList());

    await pressButton('Remove friend');

    expect(api.getRequests('delete', '/friends/{userId}')).toMatchObject([
      { params: { userId: robin.id } },
    ]);
    expect(screen.queryByText('Focaccia')).toBeNull();
  });
});

describe('a friend’s recipe', () => {
  it('is read-only', async () => {
    await renderRecipe();

    expect(screen.getByRole('heading', { name: 'Focaccia' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|More actions/ })).toBeNull();
  });

  it('is not stored on the device', async () => {
    const { session } = await renderRecipe();

    expect(await loadRecipe(session.database, focaccia.id)).toBeNull();
  });

  it('can be saved as an editable copy', async () => {
    await renderRecipe();

    await pressButton('Save a copy');
    await pressButton('Open my copy');

    expect(screen.getByRole('heading', { name: 'Focaccia' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeEnabled();
  });

  it('opens the paywall instead of copying into a full cookbook', async () => {
    const { session } = await renderRecipe({
      recipes: Array.from({ length: 20 }, () => buildRecipe()),
    });

    await pressButton('Save a copy');

    expect(screen.getByText(/cookbook is full at 20 recipes/)).toBeOnTheScreen();
    expect(await countPersonalRecipes(session.database)).toBe(20);
  });

  it('disappears when sharing is turned off', async () => {
    const context = await renderRecipe();

    await disableSharing(context);

    expect(screen.getByText('This recipe is no longer shared')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save a copy' })).toBeNull();
  });
});

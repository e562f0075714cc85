import { Image } from 'expo-image';
import { fireEvent, screen } from 'expo-router/testing-library';
import {
  countPersonalRecipes,
  loadRecipe,
} from '../../../../../src/services/database/recipeRepository';
import { buildFriendList, buildProfile } from '../../../../support/accountFactories';
import { buildRecipe } from '../../../../support/factories';
import { pressButton } from '../../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../../support/renderApp';

const robin = { ...buildProfile('Robin'), shareCookbook: true };
const focaccia = buildRecipe({ title: 'Focaccia', ownerId: robin.id, photoKey: 'photo-1' });
const ciabatta = buildRecipe({ title: 'Ciabatta', ownerId: robin.id });
const firstPage = { recipes: [focaccia], nextCursor: focaccia.id };
const secondPage = { recipes: [ciabatta], nextCursor: null };

function renderCookbook(options = {}, nextCursor: string | null = null) {
  return renderApp({
    url: `/friends/${robin.id}`,
    prepare({ api }) {
      api.stub('get', '/friends', buildFriendList({ friends: [robin] }));
      api.stub('get', '/friends/{userId}/recipes', { recipes: [focaccia], nextCursor });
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

function getPage({ query }) {
  return query.cursor === firstPage.nextCursor ? secondPage : firstPage;
}

async function scrollToEnd() {
  fireEvent(screen.getByText('Focaccia'), 'endReached');
  await flushAsyncWork();
}

describe('the second page of a friend’s cookbook', () => {
  it('is appended at the end of the grid', async () => {
    const { api } = await renderCookbook({}, firstPage.nextCursor);
    api.stub('get', '/friends/{userId}/recipes', getPage);

    await scrollToEnd();

    expect(screen.getAllByRole('button', { name: /Focaccia|Ciabatta/ })).toHaveLength(2);
  });

  it('loads after a refetch that was in progress', async () => {
    const { api, services } = await renderCookbook({}, firstPage.nextCursor);
    let resolveRefetch;
    api.stub(
      'get',
      '/friends/{userId}/recipes',
      () => new Promise((resolve) => (resolveRefetch = resolve))
    );
    services.changeSocket.emitChanged();
    await flushAsyncWork();
    api.stub('get', '/friends/{userId}/recipes', getPage);

    await scrollToEnd();
    resolveRefetch(firstPage);
    await flushAsyncWork();

    expect(screen.getByText('Ciabatta')).toBeOnTheScreen();
  });

  it('leaves the first page visible when it fails, and loads on Retry', async () => {
    const { api } = await renderCookbook({}, firstPage.nextCursor);
    api.stubError('get', '/friends/{userId}/recipes', 'offline');
    await scrollToEnd();
    expect(screen.getByText('Focaccia')).toBeOnTheScreen();
    api.stub('get', '/friends/{userId}/recipes', getPage);

    await pressButton('Retry');

    expect(screen.getByText('Ciabatta')).toBeOnTheScreen();
  });

  it('hides the first page if sharing has ended', async () => {
    const { api } = await renderCookbook({}, firstPage.nextCursor);
    api.stubError('get', '/friends/{userId}/recipes', 'not_shared');

    await scrollToEnd();

    expect(screen.queryByText('Focaccia')).toBeNull();
  });
});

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

  it('has its photo cached in memory only, as in the grid', async () => {
    await renderRecipe();

    const cachePolicies = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy);
    expect(cachePolicies).toEqual(['memory', 'memory']);
  });

  it('has no placeholder image, which expo-image would cache on disk', async () => {
    await renderRecipe();

    const placeholders = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.placeholder);
    expect(placeholders.filter(Boolean)).toEqual([]);
  });

  it('does not reappear during a refetch after the server rejected it', async () => {
    const context = await renderCookbook();
    context.api.stubError('get', '/recipes/{recipeId}', 'not_shared');
    await pressButton(/Focaccia/);
    await disableSharing(context);
    context.api.stub('get', '/recipes/{recipeId}', () => new Promise(() => undefined));

    context.services.changeSocket.emitChanged();
    await flushAsyncWork();

    expect(screen.queryByText('Focaccia')).toBeNull();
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

import { act, screen } from 'expo-router/testing-library';
import { buildFriendList, buildProfile } from '../support/accountFactories';
import { buildChangePage, buildRecipe } from '../support/factories';
import { flushAsyncWork, renderApp } from '../support/renderApp';
import { setAppState } from '../support/setAppState';

const SYNC_TRIGGERS = {
  'a socket event': ({ changeSocket }) => act(changeSocket.emitChanged),
  'a reconnect': ({ networkMonitor }) =>
    act(() => {
      networkMonitor.store.setState({ mode: 'offline' });
      networkMonitor.store.setState({ mode: 'online' });
    }),
  'a return to the foreground': async () => {
    await setAppState('background');
    await setAppState('active');
  },
};

it.each(Object.entries(SYNC_TRIGGERS))(
  'shows a recipe from another device after %s',
  async (_name, triggerSync) => {
    const { api, services } = await renderApp();
    const recipes = [buildRecipe({ title: 'Dal' })];
    api.stub('get', '/changes', buildChangePage({ recipes, cursor: 1 }));

    await triggerSync(services);
    await flushAsyncWork();

    expect(screen.getByText('Dal')).toBeOnTheScreen();
  }
);

it('refetches an open API query after a socket event', async () => {
  const { api, services } = await renderApp({
    url: '/friends',
    prepare: (context) => context.api.stub('get', '/friends', buildFriendList()),
  });
  api.stub('get', '/friends', buildFriendList({ incoming: [buildProfile('Robin')] }));

  act(() => services.changeSocket.emitChanged());

  expect(await screen.findByText('Robin')).toBeOnTheScreen();
});

it('opens Sign-in when the server has revoked the token', async () => {
  const { api, services } = await renderApp({ recipes: [buildRecipe()] });
  api.stubError('get', '/changes', 'unauthorized');

  act(() => services.changeSocket.emitChanged());
  await flushAsyncWork();

  expect(screen).toHavePathname('/sign-in');
});

import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { buildChangePage, buildRecipe } from '../support/factories';
import { flushAsyncWork, renderApp } from '../support/renderApp';

function setAppState(status: string) {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') {
      listener(status);
    }
  }
}

const SYNC_TRIGGERS = {
  'a socket event': (services) => services.changeSocket.emitChanged(),
  'a reconnect'(services) {
    services.networkMonitor.store.setState({ mode: 'offline' });
    services.networkMonitor.store.setState({ mode: 'online' });
  },
  'a return to the foreground'() {
    setAppState('background');
    setAppState('active');
  },
};

it.each(Object.entries(SYNC_TRIGGERS))(
  'shows a recipe from another device after %s',
  async (_name, triggerSync) => {
    const { api, services } = await renderApp();
    const recipes = [buildRecipe({ title: 'Dal' })];
    api.stub('get', '/changes', buildChangePage({ recipes, cursor: 1 }));

    act(() => triggerSync(services));
    await flushAsyncWork();

    expect(screen.getByText('Dal')).toBeOnTheScreen();
  }
);

it('refetches an open API query after a socket event', async () => {
  const friendList = { friends: [], incoming: [], outgoing: [] };
  const { api, services } = await renderApp({
    url: '/friends',
    prepare: (context) => context.api.stub('get', '/friends', friendList),
  });
  const incoming = [{ id: 'robin-id', handle: 'robin', displayName: 'Robin' }];
  api.stub('get', '/friends', { ...friendList, incoming });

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

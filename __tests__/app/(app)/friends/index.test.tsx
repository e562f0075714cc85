import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Switch } from 'react-native';
import { buildFriendList, buildProfile } from '../../../support/accountFactories';
import { buildUser } from '../../../support/factories';
import { pressButton, typeText } from '../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';

const url = '/friends';
const robin = buildProfile('Robin');

function renderFriends(friendList = {}) {
  return renderApp({
    url,
    prepare: ({ api }) => api.stub('get', '/friends', buildFriendList(friendList)),
  });
}

async function searchHandle(text: string) {
  await typeText('Friend’s handle', text);
  await pressButton('Find');
}

/** Testing Library does not recognize the host component of Android's switch. */
function getSharingSwitch() {
  return screen.UNSAFE_getByType(Switch);
}

async function enableSharing() {
  fireEvent(getSharingSwitch(), 'valueChange', true);
  await flushAsyncWork();
}

describe('handle search', () => {
  it('searches for the normalized handle', async () => {
    const { api } = await renderFriends();
    api.stub('get', '/friends/search', { user: robin });

    await searchHandle(' @Robin');

    expect(api.getRequests('get', '/friends/search')).toMatchObject([
      { query: { handle: 'robin' } },
    ]);
  });

  it('sends a request to the match', async () => {
    const { api } = await renderFriends();
    api.stub('get', '/friends/search', { user: robin });
    api.stub('post', '/friends/requests', buildFriendList({ outgoing: [robin] }));
    await searchHandle('robin');

    await pressButton('Add Robin');

    expect(screen.getByRole('button', { name: 'Cancel request to Robin' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Robin' })).toBeNull();
  });

  it.each([
    ['self', buildUser(), {}, /That’s you/],
    ['friend', robin, { friends: [robin] }, /Already your friend/],
    ['incoming', robin, { incoming: [robin] }, /Sent you a request/],
    ['outgoing', robin, { outgoing: [robin] }, /Already asked/],
  ] as const)('has no Add for relation %s', async (_relation, user, friendList, expectedStatus) => {
    const { api } = await renderFriends(friendList);
    api.stub('get', '/friends/search', { user });

    await searchHandle(user.handle!);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  it('offers a request again once the pending one is cancelled', async () => {
    const { api } = await renderFriends({ outgoing: [robin] });
    api.stub('get', '/friends/search', { user: robin });
    api.stub('delete', '/friends/requests/{userId}', buildFriendList());
    await searchHandle('robin');

    await pressButton('Cancel request to Robin');

    expect(screen.getByRole('button', { name: 'Add Robin' })).toBeEnabled();
  });

  it('reports a handle that has no match', async () => {
    const { api } = await renderFriends();
    api.stub('get', '/friends/search', { user: null });

    await searchHandle('rob');

    expect(screen.getByText(/Nobody has the handle @rob\./)).toBeOnTheScreen();
  });

  it('rejects an invalid handle without a request', async () => {
    const { api } = await renderFriends();

    await searchHandle('Robin Lee');

    expect(screen.getByRole('alert')).toHaveTextContent(/only the letters a–z/);
    expect(api.getRequests('get', '/friends/search')).toEqual([]);
  });
});

describe('requests', () => {
  it('lists the sender as a friend after Accept', async () => {
    const { api } = await renderFriends({ incoming: [robin] });
    api.stub(
      'post',
      '/friends/requests/{userId}/accept',
      buildFriendList({ friends: [{ ...robin, shareCookbook: true }] })
    );

    await pressButton('Accept Robin');

    expect(screen.getByText('@robin · Sharing')).toBeOnTheScreen();
  });

  it('removes a declined request', async () => {
    const { api } = await renderFriends({ incoming: [robin] });
    api.stub('post', '/friends/requests/{userId}/decline', buildFriendList());

    await pressButton('Decline Robin');

    expect(screen.getByText('No friends here yet')).toBeOnTheScreen();
  });

  it('removes a cancelled request', async () => {
    const { api } = await renderFriends({ outgoing: [robin] });
    api.stub('delete', '/friends/requests/{userId}', buildFriendList());

    await pressButton('Cancel request to Robin');

    expect(screen.getByText('No friends here yet')).toBeOnTheScreen();
  });
});

describe('Share my cookbook', () => {
  it('turns sharing on', async () => {
    const { api } = await renderFriends();
    api.stub('patch', '/me', ({ body }) => buildUser(body));

    await enableSharing();

    expect(getSharingSwitch().props.value).toBe(true);
  });

  it('switches back when the request fails', async () => {
    await renderFriends();

    await enableSharing();

    expect(getSharingSwitch().props.value).toBe(false);
    expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  });
});

it('sends the user’s handle through the share sheet', async () => {
  const { services } = await renderFriends();

  await pressButton('Send my handle');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    expect.objectContaining({ text: expect.stringMatching(/ @sam$/) })
  );
});

it('shows the offline state after a 10-second timeout', async () => {
  await renderApp({
    url,
    prepare: ({ services }) => services.networkMonitor.store.setState({ mode: 'unresponsive' }),
  });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
});

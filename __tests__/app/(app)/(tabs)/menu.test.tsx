import { act, screen } from 'expo-router/testing-library';
import { buildFriendList, buildPaidUser, buildProfile } from '../../../support/accountFactories';
import { buildRecipe } from '../../../support/factories';
import { pressButton } from '../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';

const url = '/menu';

it('shows a free user the recipe count and the remaining dictations', async () => {
  await renderApp({ url, recipes: [buildRecipe(), buildRecipe()], user: { dictationCount: 7 } });

  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
  expect(screen.getByText('13 left')).toBeOnTheScreen();
});

it('shows a lapsed user the true recipe count', async () => {
  const recipes = Array.from({ length: 34 }, () => buildRecipe());

  await renderApp({ url, recipes, user: { ...buildPaidUser('pro', -1), dictationCount: 40 } });

  expect(screen.getByText('34 of 20')).toBeOnTheScreen();
  expect(screen.getByText('0 left')).toBeOnTheScreen();
});

it('ends a trial by the clock while offline', async () => {
  const user = buildPaidUser('trial', 0.5);
  await renderApp({ url, user });
  expect(screen.getByText('1 day left')).toBeOnTheScreen();

  jest.setSystemTime(new Date(user.tierExpiresAt!));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('counts a friend request as soon as it arrives', async () => {
  const { api, services } = await renderApp({ url });
  api.stub('get', '/friends', buildFriendList({ incoming: [buildProfile('Robin')] }));

  services.changeSocket.emitChanged();
  await flushAsyncWork();

  expect(screen.getByText('1 request')).toBeOnTheScreen();
});

it('marks the Menu tab while a friend request is pending', async () => {
  const friendList = buildFriendList({ incoming: [buildProfile('Robin')] });

  await renderApp({ prepare: ({ api }) => api.stub('get', '/friends', friendList) });

  expect(screen.getByRole('tab', { name: 'Menu' })).toHaveAccessibilityValue({
    text: '1 friend request',
  });
});

it.each([
  ['Get Pro', '/paywall'],
  ['Shopping list', '/shopping'],
  ['Timers', '/timers'],
  ['Friends', '/friends'],
  ['Household', '/household'],
  ['Account', '/account'],
  ['Privacy', '/privacy'],
  ['Terms of use', '/terms'],
])('%s opens %s', async (label, expectedPathname) => {
  await renderApp({ url });

  await pressButton(new RegExp(label));

  expect(screen).toHavePathname(expectedPathname);
});

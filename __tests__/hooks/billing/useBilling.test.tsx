import { act, screen } from 'expo-router/testing-library';
import { buildPaidUser, stubBillingRoutes } from '../../support/accountFactories';
import { flushAsyncWork, renderApp } from '../../support/renderApp';

/** The server has a lapsed tier, and the store has renewed it. */
function renderAfterRenewal(stubApi) {
  return renderApp({
    url: '/menu',
    user: buildPaidUser('pro', -1),
    prepare({ api, services }) {
      stubApi(api);
      services.billing.renewSubscription();
    },
  });
}

it('sends a renewal to the server at start', async () => {
  await renderAfterRenewal(stubBillingRoutes);

  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
});

it('does not resend a receipt that the server has accepted', async () => {
  const { api, services } = await renderAfterRenewal(stubBillingRoutes);
  await screen.findByText('Pro plan');

  services.changeSocket.emitChanged();
  await flushAsyncWork();

  expect(api.getRequests('post', '/billing/receipts')).toHaveLength(1);
});

it('retries until the server is reachable', async () => {
  const { api } = await renderAfterRenewal((api) =>
    api.stubError('post', '/billing/receipts', 'offline')
  );
  await flushAsyncWork();
  stubBillingRoutes(api);

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
  expect(api.getRequests('post', '/billing/receipts')).toHaveLength(2);
});

it('does not retry a receipt that belongs to another user', async () => {
  const { api } = await renderAfterRenewal((api) =>
    api.stubError('post', '/billing/receipts', 'receipt_in_use')
  );

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(api.getRequests('post', '/billing/receipts')).toHaveLength(1);
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('asks the store again when the tier lapses while the app is open', async () => {
  const user = buildPaidUser();
  const { services } = await renderApp({
    url: '/menu',
    user,
    prepare: ({ api }) => stubBillingRoutes(api),
  });
  jest.setSystemTime(new Date(user.tierExpiresAt!));
  services.billing.renewSubscription();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
});

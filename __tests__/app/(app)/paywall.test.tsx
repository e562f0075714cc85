import { act, screen } from 'expo-router/testing-library';
import { unavailableBilling } from '../../../src/services/device/billing';
import { openPaywall } from '../../../src/utils/paywall';
import { stubBillingRoutes } from '../../support/accountFactories';
import { pressButton, pressElement } from '../../support/interactions';
import { flushAsyncWork, renderApp } from '../../support/renderApp';

const TRIAL_BUTTON = 'Start 14-day free trial';

function renderPaywall(prepare?) {
  return renderApp({
    url: '/paywall',
    async prepare(context) {
      stubBillingRoutes(context.api);
      await prepare?.(context);
    },
  });
}

async function prepareLapsedTrial({ services }) {
  await services.billing.startTrial();
  services.billing.expireSubscription();
}

it('shows the price and renewal terms of the selected period', async () => {
  await renderPaywall();

  await pressElement('radio', /Monthly/);

  expect(screen.getByRole('button', { name: /Subscribe for .*2.99.* a month/ })).toBeEnabled();
  expect(screen.getByText(/renews at .*2.99.* a month unless you cancel/)).toBeOnTheScreen();
});

it('starts the trial and shows the days left', async () => {
  await renderPaywall();

  await pressButton(TRIAL_BUTTON);

  expect(screen.getByText('Pro trial · 14 days left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).toBeNull();
});

it('replaces the purchase options with a confirmation when the trial starts', async () => {
  await renderPaywall();

  await pressButton(TRIAL_BUTTON);

  expect(screen.getByText(/nothing to pay or cancel/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

it('offers no second trial to a store account', async () => {
  await renderPaywall(prepareLapsedTrial);

  expect(screen.getByRole('button', { name: /Subscribe/ })).toBeEnabled();
  expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).toBeNull();
});

it('subscribes to the selected product', async () => {
  const { services } = await renderPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase');

  await pressElement('radio', /Monthly/);
  await pressButton(/Subscribe/);

  expect(purchase).toHaveBeenCalledWith('pro_monthly');
  expect(screen.getByText(/Pro plan · Active until/)).toBeOnTheScreen();
});

it('sends nothing when the user cancels the store’s dialog', async () => {
  const { api, services } = await renderPaywall();
  jest.spyOn(services.billing, 'purchase').mockResolvedValue(null);

  await pressButton(/Subscribe/);

  expect(api.getRequests('post', '/billing/receipts')).toEqual([]);
  expect(screen.getByRole('button', { name: /Subscribe/ })).toBeEnabled();
});

it('closes after an upgrade if a blocked action opened it', async () => {
  await renderApp({ prepare: ({ api }) => stubBillingRoutes(api) });
  act(() => openPaywall('planner'));
  await flushAsyncWork();

  await pressButton(TRIAL_BUTTON);

  expect(screen).toHavePathname('/');
});

it('opens once on a double tap', async () => {
  await renderApp();
  act(() => openPaywall());
  act(() => openPaywall());
  await flushAsyncWork();

  await pressButton('Close');

  expect(screen).toHavePathname('/');
});

it('restores a subscription on a new phone', async () => {
  await renderPaywall(async ({ services }) => {
    await services.billing.purchase('pro_yearly');
    services.billing.store.setState({ isReceiptOnDevice: false });
  });

  await pressButton('Restore purchases');

  expect(screen.getByText(/Pro plan · Active until/)).toBeOnTheScreen();
});

it('reports no active subscription when only a lapsed one can be restored', async () => {
  await renderPaywall(prepareLapsedTrial);

  await pressButton('Restore purchases');

  expect(screen.getByText('This store account has no active subscription')).toBeOnTheScreen();
});

it('does not charge when the server has become unreachable', async () => {
  const { api, services } = await renderPaywall();
  api.stubError('get', '/health', 'offline');

  await pressButton(/Subscribe/);

  expect(screen.getByRole('heading', { name: 'Offline — try again' })).toBeOnTheScreen();
  expect(await services.billing.status()).toBeNull();
});

it('does not charge a store account whose subscription belongs to another user', async () => {
  const { api, services } = await renderPaywall(prepareLapsedTrial);
  api.stubError('post', '/billing/receipts', 'receipt_in_use');

  await pressButton(/Subscribe/);

  expect(screen.getByText(/belongs to another Tellspoon account/)).toBeOnTheScreen();
  expect(await services.billing.status()).toMatchObject({ tier: 'trial' });
});

it('recovers from the offline state on Retry', async () => {
  const { api } = await renderApp({ url: '/paywall' });
  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  stubBillingRoutes(api);

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
});

it('names the store when it fails', async () => {
  await renderPaywall(({ services }) => services.billing.store.setState({ isFailing: true }));

  expect(screen.getByText(/The store isn’t responding/)).toBeOnTheScreen();
});

it('reports that purchases are unavailable in a build without a store', async () => {
  await renderPaywall(({ services }) => Object.assign(services.billing, unavailableBilling));

  expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

import { screen } from 'expo-router/testing-library';
import { buildHousehold, buildPaidUser, buildProfile } from '../../../support/accountFactories';
import { buildUser } from '../../../support/factories';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const sam = buildUser();
const alex = buildProfile('Alex');

function renderDeletion(household, user = sam) {
  return renderApp({
    url: '/account/delete',
    user,
    prepare: ({ api }) => api.stub('get', '/household', { household }),
  });
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete my account' });
}

it('deletes the account and signs out', async () => {
  const { api, services } = await renderDeletion(null);
  api.stub('delete', '/me');

  await pressButton('Delete my account');

  expect(api.getRequests('delete', '/me')).toHaveLength(1);
  expect(screen).toHavePathname('/sign-in');
  expect(await services.credentialStorage.loadCredentials()).toBeNull();
});

it('deletes nothing without confirmation', async () => {
  const { api, services } = await renderDeletion(null);
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete my account');

  expect(api.getRequests('delete', '/me')).toEqual([]);
});

it('stays signed in when the request fails', async () => {
  await renderDeletion(null);

  await pressButton('Delete my account');

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  expect(screen).toHavePathname('/account/delete');
});

it('offers an export first', async () => {
  await renderDeletion(null);

  await pressButton('Export my cookbook first');

  expect(screen).toHavePathname('/archive');
});

it('tells a subscriber to cancel in the store', async () => {
  await renderDeletion(null, buildPaidUser());

  expect(screen.getByText('Your subscription doesn’t stop by itself')).toBeOnTheScreen();
});

it('requires no ownership transfer from the only member of a household', async () => {
  await renderDeletion(buildHousehold(sam));

  expect(getDeleteButton()).toBeEnabled();
});

it.each([/Alex/, /Delete the household instead/])(
  'lets an owner continue after choosing %s',
  async (choice) => {
    const { api } = await renderDeletion(buildHousehold(sam, alex));
    api.stub('put', '/household/owner', buildHousehold(alex, sam));
    api.stub('delete', '/household');
    expect(getDeleteButton()).toBeDisabled();

    await pressButton('Choose what happens');
    await pressButton(choice);

    expect(getDeleteButton()).toBeEnabled();
  }
);

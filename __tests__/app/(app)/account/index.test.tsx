import { act, screen } from 'expo-router/testing-library';
import { createRecipe } from '../../../../src/services/recipes/recipeActions';
import { buildPaidUser } from '../../../support/accountFactories';
import { buildRecipeContent, buildUser } from '../../../support/factories';
import { pressButton, typeText } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const url = '/account';

async function changeName(name: string) {
  await pressButton('Change your name');
  await typeText('Name', name);
  await pressButton('Save');
}

it('shows the days left in a trial', async () => {
  await renderApp({ url, user: buildPaidUser('trial', 8.5) });

  expect(screen.getByText('9 days left')).toBeOnTheScreen();
});

it('changes the display name', async () => {
  const { api } = await renderApp({ url });
  api.stub('patch', '/me', ({ body }) => buildUser(body));

  await changeName('Samira');

  expect(screen.getByRole('heading', { name: 'Samira' })).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  await renderApp({ url });

  await changeName('Samira');

  expect(screen.getByRole('alert')).toHaveTextContent('Offline — try again');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samira');
});

it('signs out and deletes the stored token', async () => {
  const { services } = await renderApp({ url });

  await pressButton('Sign out');

  expect(screen).toHavePathname('/sign-in');
  expect(await services.credentialStorage.loadCredentials()).toBeNull();
});

it('warns about unsynced changes and lets the user stay signed in', async () => {
  const { services, session } = await renderApp({ url });
  await act(() =>
    createRecipe(session, { content: buildRecipeContent(), source: 'manual', householdId: null })
  );
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Sign out');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Sign out and lose 1 unsynced change?', isDestructive: true })
  );
  expect(screen).toHavePathname(url);
});

it('opens export and import', async () => {
  await renderApp({ url });

  await pressButton('Export and import');

  expect(screen).toHavePathname('/archive');
});

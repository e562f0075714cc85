import { screen } from 'expo-router/testing-library';
import { buildUser } from '../support/factories';
import { pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const newUser = { handle: null, displayName: null };

it('saves the name with a suggested handle and opens the cookbook', async () => {
  const { api } = await renderApp({ user: newUser });
  api.stub('patch', '/me', ({ body }) => buildUser(body));

  await typeText('Your name', 'Nina Pérez ');
  await pressButton('Open my cookbook');

  expect(api.getRequests('patch', '/me')).toMatchObject([
    { body: { displayName: 'Nina Pérez', handle: 'nina_perez' } },
  ]);
  expect(screen).toHavePathname('/');
});

it('stops suggesting once the handle has been edited', async () => {
  await renderApp({ user: newUser });

  await typeText('Handle', 'chef');
  await typeText('Your name', 'Nina');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('chef');
});

it('starts with the name that Apple supplied', async () => {
  await renderApp({ user: { handle: null, displayName: 'Sam Rivera' } });

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam Rivera');
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('sam_rivera');
});

it.each([
  ['handle_taken', /handle is taken/],
  ['offline', /Offline/],
] as const)('shows %s inline', async (reason, expectedMessage) => {
  const { api } = await renderApp({ user: { handle: null } });
  api.stubError('patch', '/me', reason);

  await pressButton('Open my cookbook');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('lets the user switch to another account', async () => {
  await renderApp({ user: newUser });

  await pressButton('Use another account');

  expect(screen).toHavePathname('/sign-in');
});

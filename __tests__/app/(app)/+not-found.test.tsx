import { screen } from 'expo-router/testing-library';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

it('leads from an unknown link to Cookbook', async () => {
  await renderApp({ url: '/unknown/link' });

  await pressButton('Go to my cookbook');

  expect(screen).toHavePathname('/');
});

it('redirects an unknown link to Sign-in while signed out', async () => {
  await renderApp({ url: '/unknown/link', isSignedIn: false });

  expect(screen).toHavePathname('/sign-in');
});

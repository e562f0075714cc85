import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listDraftSummaries } from '../../../../src/services/database/draftRepository';
import { loadRecipe } from '../../../../src/services/database/recipeRepository';
import { buildHouseholdSummary, buildRecipe, TEST_HOUSEHOLD_ID } from '../../../support/factories';
import { pressButton, typeText } from '../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';

it('parses typed lines and saves a manual recipe in the given household', async () => {
  const { database } = await renderApp({
    url: `/recipe/new?householdId=${TEST_HOUSEHOLD_ID}`,
    household: buildHouseholdSummary(),
  });

  await typeText('Title', 'Bread');
  await pressButton('Add ingredient');
  await typeText('New ingredient', '500g flour, sifted');
  fireEvent(screen.getByLabelText('New ingredient'), 'submitEditing');
  await typeText('New ingredient', 'salt');
  await pressButton('Add step');
  await typeText('Step 1', 'Bake for 40 minutes.');
  await pressButton('Save');

  expect(await loadRecipe(database, screen.getSearchParams().id)).toMatchObject({
    source: 'manual',
    householdId: TEST_HOUSEHOLD_ID,
    transcript: null,
    ingredients: [{ quantity: 500, unit: 'g', name: 'flour', note: 'sifted' }, { name: 'salt' }],
    steps: [{ timerSeconds: 2400 }],
  });
});

it('reads timers in the selected language', async () => {
  await renderApp({ url: '/recipe/new' });
  await pressButton('Language: English');
  await pressButton('German');

  await pressButton('Add step');
  await typeText('Step 1', 'Eine halbe Stunde backen.');

  expect(screen.getByText('30 min')).toBeOnTheScreen();
});

it('restores the typed text and the language when Cookbook resumes the draft', async () => {
  await renderApp({ url: '/recipe/new' });
  await pressButton('Add step');
  await typeText('Step 1', 'Kneten.');
  await pressButton('Language: English');
  await pressButton('German');
  act(() => router.back());
  await flushAsyncWork();

  await pressButton(/No title yet/);

  expect(await screen.findByRole('button', { name: 'Step 1: Kneten.' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Language: German' })).toBeOnTheScreen();
});

it('deletes the draft once its text is cleared', async () => {
  const { database } = await renderApp({ url: '/recipe/new' });
  await typeText('Title', 'Bread');

  await typeText('Title', '');

  expect(await listDraftSummaries(database)).toEqual([]);
});

it.each([
  ['', 0],
  ['Bread', 1],
])('closes on Cancel with the title "%s" after %i confirmations', async (title, expectedCount) => {
  const { database, services } = await renderApp({ url: '/recipe/new' });
  await typeText('Title', title);

  await pressButton('Cancel');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(expectedCount);
  expect(screen).toHavePathname('/');
  expect(await listDraftSummaries(database)).toEqual([]);
});

it('keeps a blank row open when it moves to the other section', async () => {
  await renderApp({ url: '/recipe/new' });
  await pressButton('Add ingredient');

  await pressButton('Move to steps');

  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: /^Ingredient 1/ })).toBeNull();
});

it('asks for a title', async () => {
  await renderApp({ url: '/recipe/new' });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your recipe a title.');
});

it('recovers a photo that was picked before Android closed the app', async () => {
  await renderApp({
    url: '/recipe/new',
    prepare: ({ services }) =>
      services.photoPicker.store.setState({ pendingPhotoUri: 'file:///photo.jpg' }),
  });

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('shows the paywall instead of the form at the recipe limit', async () => {
  await renderApp({ url: '/recipe/new', recipes: Array.from({ length: 20 }, () => buildRecipe()) });

  expect(screen.getByRole('heading', { name: 'Tellspoon Pro' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { loadDraft, saveDraft } from '../../../../src/services/database/draftRepository';
import { loadRecipe } from '../../../../src/services/database/recipeRepository';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../../src/theme';
import { buildDraft } from '../../../support/draftFactories';
import { buildHouseholdSummary, TEST_HOUSEHOLD_ID } from '../../../support/factories';
import { pressButton, pressElement, typeText } from '../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';

const DRAFT = buildDraft();
const ASIDE = 'My grandmother made this every winter.';

function renderReview(draftOverrides = {}, options = {}) {
  return renderApp({
    url: `/review/${DRAFT.id}`,
    prepare: ({ database }) => saveDraft(database, { ...DRAFT, ...draftOverrides }),
    ...options,
  });
}

it('replaces the draft with a dictated recipe on Save', async () => {
  const { database } = await renderReview();

  await pressButton('Save');

  expect(screen).toHavePathname(`/recipe/${DRAFT.id}`);
  expect(await loadDraft(database, DRAFT.id)).toBeNull();
  expect(await loadRecipe(database, DRAFT.id)).toMatchObject({
    title: 'Pancakes',
    source: 'dictated',
    transcript: DRAFT.transcript,
    ingredients: [{ quantity: 2, unit: 'cup', name: 'flour' }, { name: 'egg' }],
    steps: [{ timerSeconds: null }, { timerSeconds: 180 }],
  });
});

it('restores the user’s changes when Cookbook resumes the draft', async () => {
  await renderReview();
  await typeText('Title', 'Sunday pancakes');
  await pressButton('Ingredient 2: 1 egg');
  await pressButton('Remove ingredient');
  act(() => router.back());
  await flushAsyncWork();

  await pressButton(/Sunday pancakes/);

  expect(await screen.findByDisplayValue('Sunday pancakes')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Ingredient \d/ })).toHaveLength(1);
});

it.each([
  [true, null],
  [false, DRAFT],
])('deletes the draft only if Discard is confirmed: %s', async (isConfirmed, expectedDraft) => {
  const { database, services } = await renderReview();
  services.dialogs.requestConfirmation.mockResolvedValueOnce(isConfirmed);

  await pressButton('Discard');

  expect(await loadDraft(database, DRAFT.id)).toEqual(expectedDraft);
});

it('marks unused speech and adds it as a step on request', async () => {
  await renderReview({ transcript: `${DRAFT.transcript} ${ASIDE}` });
  expect(screen.getByTestId('unused')).toHaveTextContent(ASIDE);

  await pressButton(`Add to the card: ${ASIDE}`);
  await pressButton('Add as a step');

  expect(screen.getByRole('button', { name: `Step 3: ${ASIDE}` })).toBeOnTheScreen();
});

it('does not offer an added phrase again when Cookbook resumes the draft', async () => {
  await renderReview({ transcript: `${DRAFT.transcript} ${ASIDE}` });
  await pressButton(`Add to the card: ${ASIDE}`);
  await pressButton('Add as a step');
  act(() => router.back());
  await flushAsyncWork();

  await pressButton(/Finish your recipe/);

  expect(await screen.findByRole('button', { name: `Step 3: ${ASIDE}` })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add to the card/ })).toBeNull();
});

it('marks a number that was recognized as a clock time', async () => {
  await renderReview({ transcript: 'Meringue. Bake at 1:30 for two hours.' });

  expect(screen.getByTestId('clockTime')).toHaveTextContent('1:30');
  expect(screen.getByText(/“1:30” was heard as a time of day/)).toBeOnTheScreen();
});

it('saves to the household that a member selects', async () => {
  const { database } = await renderReview({}, { household: buildHouseholdSummary() });

  await pressElement('radio', 'Household');
  await pressButton('Save');

  expect(await loadRecipe(database, DRAFT.id)).toMatchObject({ householdId: TEST_HOUSEHOLD_ID });
});

it('saves to the personal cookbook if the user has left the draft’s household', async () => {
  const { database } = await renderReview({ householdId: TEST_HOUSEHOLD_ID });

  await pressButton('Save');

  expect(await loadRecipe(database, DRAFT.id)).toMatchObject({ householdId: null });
});

it('starts recording on "Say more", and shows the edited card', async () => {
  await renderReview();
  await typeText('Title', 'Sunday pancakes');

  await pressButton('Say more');

  expect(await screen.findByText('Listening')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sunday pancakes' })).toBeOnTheScreen();
});

it('keeps the user’s changes when "Say more" adds a step', async () => {
  const { services } = await renderReview();
  services.speechRecognizer.store.setState({ transcript: 'Serve warm.', wordIntervalMs: 100 });
  await pressButton('Ingredient 1: 2 cups flour');
  await typeText('Quantity', '3');

  await pressButton('Say more');
  await screen.findByText('Listening');
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  await pressButton('Stop and review');

  expect(await screen.findByRole('button', { name: 'Step 3: Serve warm.' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ingredient 1: 3 cups flour' })).toBeOnTheScreen();
});

it('explains a draft that does not exist', async () => {
  await renderApp({ url: `/review/${DRAFT.id}` });

  expect(screen.getByText('This draft was already saved or discarded.')).toBeOnTheScreen();
});

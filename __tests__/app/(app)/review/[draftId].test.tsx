import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { loadDraft, saveDraft } from '../../../../src/services/database/draftRepository';
import { loadRecipe } from '../../../../src/services/database/recipeRepository';
import { createId } from '../../../../src/utils/ids';
import { buildHouseholdSummary, TEST_HOUSEHOLD_ID } from '../../../support/factories';
import { pressButton, pressElement } from '../../../support/pressElement';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';

const DRAFT = {
  id: createId(),
  source: 'dictated',
  transcript: 'Pancakes. Two cups flour, one egg. Mix, then fry for 3 minutes.',
  language: 'en-US',
  householdId: null,
  formValues: null,
};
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
  await renderReview({}, { url: '/' });
  await pressButton(/Finish your recipe/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Sunday pancakes');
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

it('returns to Dictate with the transcript, without a confirmation if the card is unchanged', async () => {
  const { services } = await renderReview();

  await pressButton('Say more');

  expect(await screen.findByTestId('live-transcript')).toHaveTextContent(DRAFT.transcript);
  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

it('explains a draft that does not exist', async () => {
  await renderApp({ url: `/review/${DRAFT.id}` });

  expect(screen.getByText('This draft was already saved or discarded.')).toBeOnTheScreen();
});

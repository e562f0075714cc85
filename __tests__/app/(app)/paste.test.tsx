import * as Clipboard from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { loadDraft } from '../../../src/services/database/draftRepository';
import { buildRecipe, TEST_HOUSEHOLD_ID } from '../../support/factories';
import { pressButton, typeText } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-clipboard');

const SPANISH_RECIPE =
  'Lentejas\n\nIngredientes\n- 180 g de lentejas\n- 1 cebolla\n\nPreparación\n1. Cuece las lentejas durante 30 minutos.';

it('opens the clipboard’s text in Review as a manual draft in its own language', async () => {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValueOnce(SPANISH_RECIPE);
  const { database } = await renderApp({ url: `/paste?householdId=${TEST_HOUSEHOLD_ID}` });

  await pressButton('Paste from clipboard');
  await pressButton('Make the card');

  expect(
    await screen.findByRole('button', { name: 'Ingredient 1: 180 g lentejas' })
  ).toBeOnTheScreen();
  expect(await loadDraft(database, screen.getSearchParams().draftId)).toMatchObject({
    source: 'manual',
    language: 'es',
    householdId: TEST_HOUSEHOLD_ID,
  });
});

it('explains an empty clipboard', async () => {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValueOnce('');
  await renderApp({ url: '/paste' });

  await pressButton('Paste from clipboard');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
});

it('explains that a link is not a recipe', async () => {
  await renderApp({ url: '/paste' });
  await typeText('Recipe text', ' https://example.com/lentil-soup\n');

  await pressButton('Make the card');

  expect(screen.getByRole('alert')).toHaveTextContent(/That’s a link/);
});

it('rejects text over the limit and keeps it in the field', async () => {
  const text = 'a'.repeat(20_001);
  await renderApp({ url: '/paste' });
  await typeText('Recipe text', text);

  await pressButton('Make the card');

  expect(screen.getByRole('alert')).toHaveTextContent('Shorten the text to 20,000 characters.');
  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue(text);
});

it('stays open if the user declines to discard the text', async () => {
  const { services } = await renderApp({ url: '/paste' });
  services.dialogs.requestConfirmation.mockResolvedValueOnce(false);
  await typeText('Recipe text', SPANISH_RECIPE);

  await pressButton('Close');

  expect(screen).toHavePathname('/paste');
});

it('shows the paywall instead of the field at the recipe limit', async () => {
  await renderApp({ url: '/paste', recipes: Array.from({ length: 20 }, () => buildRecipe()) });

  expect(screen.getByRole('heading', { name: 'Tellspoon Pro' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Recipe text')).toBeNull();
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { loadRecipe } from '../../../../../src/services/database/recipeRepository';
import { createId } from '../../../../../src/utils/ids';
import { buildRecipe } from '../../../../support/factories';
import { pressButton, typeText } from '../../../../support/interactions';
import { flushAsyncWork, renderApp } from '../../../../support/renderApp';

const PHOTO_URI = 'data:image/jpeg;base64,/9j/2Q==';

async function renderEdit(overrides = {}) {
  const recipe = buildRecipe(overrides);
  const context = await renderApp({
    url: `/recipe/${recipe.id}`,
    recipes: [recipe, buildRecipe({ title: 'Stew', tags: ['Winter'] })],
  });
  await pressButton('Edit');
  return { ...context, recipe, loadSavedRecipe: () => loadRecipe(context.database, recipe.id) };
}

async function performRowAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushAsyncWork();
}

it('saves the title, servings, times and tags', async () => {
  const { loadSavedRecipe, recipe, services } = await renderEdit();

  await typeText('Title', 'Crêpes');
  await pressButton('Increase servings');
  await typeText('Prep minutes', '5');
  await typeText('Cook minutes', '20');
  fireEvent(screen.getByLabelText('Tags'), 'focus');
  await pressButton('Add tag Winter');
  await typeText('Tags', 'Sunday');
  await pressButton('Save');

  expect(await loadSavedRecipe()).toMatchObject({
    title: 'Crêpes',
    servings: 1,
    prepMin: 5,
    cookMin: 20,
    tags: ['Winter', 'Sunday'],
  });
  expect(screen).toHavePathname(`/recipe/${recipe.id}`);
  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

it('keeps the id of an edited ingredient', async () => {
  const { loadSavedRecipe, recipe } = await renderEdit();

  await pressButton(/^Ingredient 1/);
  await typeText('Quantity', '1 1/2');
  await pressButton('Save');

  expect((await loadSavedRecipe()).ingredients[0]).toEqual({
    ...recipe.ingredients[0],
    quantity: 1.5,
  });
});

it('updates the timer while a step is edited', async () => {
  await renderEdit();

  await pressButton(/^Step 2:/);
  await typeText('Step 2', 'Bake for an hour and a half.');

  expect(screen.getByText('1 h 30 min')).toBeOnTheScreen();
});

it('removes a cleared row when the next one opens', async () => {
  const { loadSavedRecipe, recipe } = await renderEdit();
  await pressButton(/^Step 1:/);
  await typeText('Step 1', '');

  await pressButton(/^Step 2:/);
  await pressButton('Save');

  expect((await loadSavedRecipe()).steps).toEqual([recipe.steps[1]]);
});

it('reorders rows by accessibility action, also past an open row', async () => {
  const { loadSavedRecipe, recipe } = await renderEdit();
  await pressButton(/^Ingredient 1/);

  await performRowAction(/^Ingredient 2/, 'moveUp');

  expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('flour');
  await pressButton('Save');
  expect((await loadSavedRecipe()).ingredients).toEqual([...recipe.ingredients].reverse());
});

it('parses a row again after it moves to the steps and back', async () => {
  const { loadSavedRecipe } = await renderEdit();

  await performRowAction(/^Ingredient 1/, 'moveToOtherSection');
  await pressButton('Step 3: 2 cups flour');
  await pressButton('Move to ingredients');
  await pressButton('Save');

  expect((await loadSavedRecipe()).ingredients).toMatchObject([
    { name: 'egg' },
    { quantity: 2, unit: 'cup', name: 'flour' },
  ]);
});

it('restores a removed row with Undo', async () => {
  await renderEdit();
  await performRowAction(/^Step 1:/, 'remove');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Step 1: Mix.' })).toBeOnTheScreen();
});

it('shows the error of an invalid row as soon as it closes', async () => {
  await renderEdit();
  await pressButton(/^Ingredient 2/);
  await typeText('Quantity', 'lots');

  await pressButton('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a quantity like/);
});

it('opens the first invalid row, and clears its error once it is fixed', async () => {
  await renderEdit();
  await pressButton(/^Ingredient 2/);
  await typeText('Quantity', 'lots');
  await pressButton('Done');

  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a quantity like/);
  await typeText('Quantity', '3');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps an overlong tag in the input with its error', async () => {
  await renderEdit();

  await typeText('Tags', 'For a very rainy Sunday afternoon,');

  expect(screen.getByRole('alert')).toHaveTextContent('Shorten the tag to 24 characters.');
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue(/rainy Sunday/);
});

it('closes without a confirmation if nothing changed', async () => {
  const { recipe, services } = await renderEdit();
  await pressButton(/^Ingredient 1/);

  await pressButton('Cancel');

  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  expect(screen).toHavePathname(`/recipe/${recipe.id}`);
});

it('stays open if the user declines to discard changes on back navigation', async () => {
  const { services } = await renderEdit();
  services.dialogs.requestConfirmation.mockResolvedValueOnce(false);
  await performRowAction(/^Step 1:/, 'moveDown');

  act(() => router.back());
  await flushAsyncWork();

  expect(screen.getByRole('button', { name: 'Step 2: Mix.' })).toBeOnTheScreen();
});

it('changes nothing on Cancel, the photo included', async () => {
  const { loadSavedRecipe, recipe } = await renderEdit({ photoKey: createId() });
  await typeText('Title', 'Crêpes');
  await pressButton('Change photo');
  await pressButton('Remove photo');

  await pressButton('Cancel');

  expect(screen).toHavePathname(`/recipe/${recipe.id}`);
  expect(await loadSavedRecipe()).toMatchObject(recipe);
});

it('stores a camera photo on Save', async () => {
  const { loadSavedRecipe, services, session } = await renderEdit();
  services.photoPicker.store.setState({ photoUri: PHOTO_URI });

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Save');

  const { localPhoto } = await loadSavedRecipe();
  expect(session.photoDirectory.getFileUri(localPhoto.fileName)).toBe(PHOTO_URI);
});

it('stores the second photo if it replaces the first before Save', async () => {
  const { loadSavedRecipe, services, session } = await renderEdit();
  services.photoPicker.store.setState({ photoUri: 'file:///first.jpg' });
  await pressButton('Add photo');
  await pressButton('Take a photo');
  services.photoPicker.store.setState({ photoUri: PHOTO_URI });

  await pressButton('Change photo');
  await pressButton('Take a photo');
  await pressButton('Save');

  const { localPhoto } = await loadSavedRecipe();
  expect(session.photoDirectory.getFileUri(localPhoto.fileName)).toBe(PHOTO_URI);
});

it('does not save while the picked photo is loading', async () => {
  const { recipe, services } = await renderEdit();
  jest.spyOn(services.photoPicker, 'pickPhoto').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Add photo');
  await pressButton('Choose from library');

  await pressButton('Save');

  expect(screen.getByText(/photo is still loading/)).toBeOnTheScreen();
  expect(screen).toHavePathname(`/recipe/${recipe.id}/edit`);
});

it('asks before discarding a picked photo', async () => {
  const { services } = await renderEdit();
  services.photoPicker.store.setState({ photoUri: PHOTO_URI });
  await pressButton('Add photo');
  await pressButton('Take a photo');

  await pressButton('Cancel');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

it('offers Settings if the camera is denied', async () => {
  const { services } = await renderEdit();
  services.photoPicker.store.setState({ isCameraAllowed: false });

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

it('keeps the input if saving fails', async () => {
  const { session } = await renderEdit();
  await typeText('Title', 'Crêpes');
  jest.spyOn(session.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Save');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crêpes');
});

import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createMemoryInputFile } from '../../../dev/standIns/archiveFiles';
import { createId } from '../../../src/utils/ids';
import { buildRecipeNode, buildZip, encodeJson } from '../../support/archiveFactories';
import { buildRecipe } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { flushAsyncWork, renderApp } from '../../support/renderApp';

/** An operation waits on a timer after it has shown its progress. */
async function finishOperation() {
  await act(() => jest.advanceTimersByTimeAsync(1));
  await flushAsyncWork();
}

async function importFile(bytes: Uint8Array, recipes = []) {
  const { services } = await renderApp({ url: '/archive', recipes });
  services.archiveFiles.store.setState({ pickedFile: createMemoryInputFile('recipes', bytes) });
  await pressButton('Choose a file');
  await finishOperation();
}

it('disables the export of an empty cookbook', async () => {
  await renderApp({ url: '/archive' });

  expect(screen.getByRole('button', { name: 'No recipes to export yet' })).toBeDisabled();
});

it('passes the finished zip to the share sheet', async () => {
  const { services } = await renderApp({ url: '/archive', recipes: [buildRecipe()] });
  await pressButton('Export 1 recipe');
  await finishOperation();

  await pressButton('Save or share');

  expect(services.archiveFiles.store.getState().sharedUris).toHaveLength(1);
});

it('names a recipe whose photo could not be downloaded', async () => {
  await renderApp({ url: '/archive', recipes: [buildRecipe({ photoKey: createId() })] });

  await pressButton('Export 1 recipe');
  await finishOperation();

  expect(screen.getByRole('heading', { name: 'Photo not downloaded (1)' })).toBeVisible();
  expect(screen.getByText('Pancakes')).toBeVisible();
});

it.each(['Cancel', 'Back'])('discards a running export on %s', async (buttonName) => {
  const { services } = await renderApp({ url: '/archive', recipes: [buildRecipe()] });
  await pressButton('Export 1 recipe');
  expect(screen.getByText('0 of 1')).toBeVisible();

  await pressButton(buttonName);
  await finishOperation();

  expect(screen.queryByText(/Your zip is ready|Nothing was exported/)).toBeNull();
  expect(services.archiveFiles.countTemporaryFiles()).toBe(0);
});

it('stays as it was when the file picker is closed', async () => {
  await renderApp({ url: '/archive' });

  await pressButton('Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

it('shows an imported recipe in the cookbook', async () => {
  await importFile(encodeJson(buildRecipeNode()));
  expect(screen.getByText('Added 1 recipe to My cookbook.')).toBeVisible();

  await pressButton('Open my cookbook');

  expect(screen.getByRole('button', { name: /Tomato soup/ })).toBeVisible();
});

it('announces a finished import to screen readers', async () => {
  await importFile(encodeJson(buildRecipeNode()));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Import finished');
});

it('lists every recipe that exceeds the quota, and offers Pro', async () => {
  const nodes = ['Soup', 'Stew', 'Pie', 'Tart'].map((name) => buildRecipeNode({ name }));
  await importFile(
    encodeJson(nodes),
    Array.from({ length: 20 }, () => buildRecipe())
  );

  await pressButton(/Show 1 more/);

  expect(screen.getByRole('heading', { name: 'No room (4)' })).toBeVisible();
  expect(screen.getByText('Tart')).toBeVisible();
  expect(screen.getByRole('button', { name: 'See Pro' })).toBeVisible();
});

it('explains why a truncated zip was not imported', async () => {
  await importFile(buildZip({ 'a.json': buildRecipeNode() }).subarray(0, 100));

  expect(screen.getByText('Nothing was imported')).toBeVisible();
  expect(screen.getByText(/This zip is damaged or incomplete/)).toBeVisible();
});

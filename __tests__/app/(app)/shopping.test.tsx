import { fireEvent, screen } from 'expo-router/testing-library';
import { saveSetting } from '../../../src/services/database/settingsRepository';
import { shoppingRecordType } from '../../../src/services/shopping/shoppingRecordType';
import { useShoppingScopeStore } from '../../../src/stores/shoppingScopeStore';
import type { ShoppingItem } from '../../../src/types/shopping';
import { buildHouseholdSummary, buildIngredient, buildRecipe } from '../../support/factories';
import { pressButton, pressElement, typeText } from '../../support/interactions';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { buildShoppingItem } from '../../support/shoppingFactories';
import { seedRecords } from '../../support/testDatabase';

const household = buildHouseholdSummary();
const soup = buildRecipe({
  title: 'Soup',
  servings: 2,
  ingredients: [
    buildIngredient({ quantity: 2, name: 'leeks' }),
    buildIngredient({ name: 'salt' }),
    buildIngredient({ quantity: 1, unit: 'l', name: 'water' }),
  ],
});
const soupLeeks = buildShoppingItem('2 leeks', { recipeId: soup.id, recipeTitle: 'Soup' });
const pieLeek = buildShoppingItem('1 leek', {
  recipeId: 'deleted-recipe',
  recipeTitle: 'Pie',
  createdAt: '2027-02-09T10:00:00Z',
});
const checkedMilk = buildShoppingItem('milk', { isChecked: true });

function renderList(items: ShoppingItem[], options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    url: '/shopping',
    prepare: ({ database }) => seedRecords(database, shoppingRecordType, items),
    ...options,
  });
}

function getRowLabels(checked?: boolean) {
  return screen.queryAllByRole('checkbox', { checked }).map((row) => row.props.accessibilityLabel);
}

async function submitText(text: string) {
  await typeText('Add items', text);
  await pressButton('Add to list');
}

beforeEach(() => useShoppingScopeStore.setState(useShoppingScopeStore.getInitialState()));

it('explains how to fill an empty list', async () => {
  await renderList([]);

  expect(screen.getByRole('heading', { name: 'Nothing to buy' })).toBeOnTheScreen();
});

it('shows a skeleton during the first sync', async () => {
  await renderList([], {
    prepare({ api, database }) {
      api.stub('get', '/changes', () => new Promise(() => {}));
      return saveSetting(database, 'hasSynced', false);
    },
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('does not call the list empty while offline before the first sync', async () => {
  await renderList([], { prepare: ({ database }) => saveSetting(database, 'hasSynced', false) });

  expect(screen.getByText(/Your list will arrive/)).toBeOnTheScreen();
});

it('loads the list on Retry after a failed query', async () => {
  const { database } = await renderList([], {
    prepare: ({ database }) =>
      database.executeStatement('ALTER TABLE shopping_items RENAME TO renamed'),
  });
  await database.executeStatement('ALTER TABLE renamed RENAME TO shopping_items');

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Nothing to buy' })).toBeOnTheScreen();
});

it('shows a merged row with the recipes that need it', async () => {
  await renderList([soupLeeks, pieLeek]);

  expect(getRowLabels()).toEqual(['Leeks: 3, for Soup, for Pie']);
  expect(screen.getByText('Soup · Pie')).toBeOnTheScreen();
});

it('checks a row without moving it', async () => {
  await renderList([soupLeeks, buildShoppingItem('apples')]);

  await pressElement('checkbox', 'Apples');

  expect(getRowLabels(true)).toEqual(['Apples']);
  expect(getRowLabels()).toEqual(['Apples', 'Leeks: 2, for Soup']);
  expect(screen.getByText('1 left to buy')).toBeOnTheScreen();
});

it('shares the unchecked rows as text', async () => {
  const { services } = await renderList([soupLeeks, checkedMilk, buildShoppingItem('500 g flour')]);

  await pressButton('Share and more');
  await pressButton(/Share as text/);

  expect(services.shareSheet.shareText).toHaveBeenCalledWith({
    title: 'Shopping list',
    text: 'Shopping list\n\nFruit and vegetables\n- Leeks: 2\n\nPantry\n- Flour: 500 g',
  });
});

it('links only to the recipes that are on this device', async () => {
  await renderList([soupLeeks, pieLeek], { recipes: [soup] });

  await pressButton('Details of Leeks');
  expect(screen.queryByRole('button', { name: /Pie/ })).toBeNull();
  await pressButton(/Soup/);

  expect(screen).toHavePathname(`/recipe/${soup.id}`);
});

describe('typed items', () => {
  it('adds several items and clears the field', async () => {
    await renderList([]);

    await typeText('Add items', 'milk, 2 lemons');
    fireEvent(screen.getByLabelText('Add items'), 'submitEditing');
    await flushAsyncWork();

    expect(getRowLabels()).toEqual(['Lemons: 2', 'Milk']);
    expect(screen.getByLabelText('Add items')).toHaveDisplayValue('');
  });

  it('adds every line of a pasted list', async () => {
    await renderList([]);

    await submitText('milk\n2 lemons');

    expect(getRowLabels()).toEqual(['Lemons: 2', 'Milk']);
  });

  it('parses in the dictation language', async () => {
    await renderList([], {
      prepare: ({ database }) => saveSetting(database, 'dictationLanguage', 'de-DE'),
    });

    await submitText('zwei Zitronen und 1,5 l Milch');

    expect(getRowLabels()).toEqual(['Zitronen: 2', 'Milch: 1,5 l']);
  });

  it.each([
    ['no item', ' , ', /Type an item, like/],
    ['an overlong item', 'x'.repeat(121), /up to 120 characters/],
    ['an overlong list', 'milk, '.repeat(400), /up to 2000 characters/],
  ])('rejects text with %s and keeps it in the field', async (_case, text, expectedMessage) => {
    await renderList([]);

    await submitText(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add items')).toHaveProp('value', text);
    expect(getRowLabels()).toEqual([]);
  });

  it('keeps the text if the write fails', async () => {
    const { session } = await renderList([]);
    jest.spyOn(session.sync, 'commitChanges').mockRejectedValue(new Error('Disk is full.'));

    await submitText('milk');

    expect(screen.getByLabelText('Add items')).toHaveDisplayValue('milk');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  async function editRow(rowName: string, fieldLabel: string, text: string) {
    await pressButton(`Details of ${rowName}`);
    await pressButton('Edit');
    await typeText(fieldLabel, text);
    await pressButton('Save');
  }

  it('changes the amount for one recipe', async () => {
    await renderList([soupLeeks, pieLeek]);

    await editRow('Leeks', 'For Soup', '4 leeks');

    expect(getRowLabels()).toEqual(['Leeks: 5, for Soup, for Pie']);
  });

  it('shows a note that was typed into a recipe’s item', async () => {
    await renderList([soupLeeks]);

    await editRow('Leeks', 'For Soup', '2 leeks (organic)');

    expect(getRowLabels()).toEqual(['Leeks: 2 (organic), for Soup']);
  });

  it('renames a typed item', async () => {
    await renderList([buildShoppingItem('mlik')]);

    await editRow('Mlik', 'Amount and item', '2 l milk');

    expect(getRowLabels()).toEqual(['Milk: 2 L']);
  });

  it.each([
    ['a blank line', ' ', /Type an item, like/],
    ['an overlong line', 'x'.repeat(121), /up to 120 characters/],
  ])('rejects %s', async (_case, text, expectedMessage) => {
    await renderList([soupLeeks]);

    await editRow('Leeks', 'For Soup', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the text if the write fails', async () => {
    const { session } = await renderList([soupLeeks]);
    jest.spyOn(session.sync, 'commitChanges').mockRejectedValue(new Error('Disk is full.'));

    await editRow('Leeks', 'For Soup', '4 leeks');

    expect(screen.getByLabelText('For Soup')).toHaveDisplayValue('4 leeks');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});

describe('removal', () => {
  it('clears only the checked items', async () => {
    await renderList([{ ...soupLeeks, isChecked: true }, pieLeek, checkedMilk]);

    await pressButton('Clear checked');

    expect(getRowLabels()).toEqual(['Leek: 1, for Pie']);
  });

  it('restores cleared items as checked on Undo', async () => {
    await renderList([soupLeeks, checkedMilk]);
    await pressButton('Clear checked');

    await pressButton('Undo');

    expect(getRowLabels(true)).toEqual(['Milk']);
  });

  it('removes every item of a row', async () => {
    await renderList([soupLeeks, pieLeek, checkedMilk]);

    await pressButton('Details of Leeks');
    await pressButton('Remove from list');

    expect(getRowLabels()).toEqual(['Milk']);
  });

  it('removes the items of one recipe and keeps those of another', async () => {
    await renderList([soupLeeks, pieLeek]);

    await pressButton('Share and more');
    await pressButton(/Remove a recipe’s items/);
    await pressButton(/Soup/);

    expect(getRowLabels()).toEqual(['Leek: 1, for Pie']);
  });

  it('clears the whole list', async () => {
    await renderList([soupLeeks, checkedMilk]);

    await pressButton('Share and more');
    await pressButton(/Clear the whole list/);

    expect(getRowLabels()).toEqual([]);
  });
});

describe('household member', () => {
  const items = [
    buildShoppingItem('coffee'),
    buildShoppingItem('bread', { householdId: household.id }),
  ];

  it('sees the household list by default', async () => {
    await renderList(items, { household });

    expect(getRowLabels()).toEqual(['Bread']);
  });

  it('keeps the personal list', async () => {
    await renderList(items, { household });

    await pressElement('radio', 'My list (1)');

    expect(getRowLabels()).toEqual(['Coffee']);
  });

  it('copies the personal list to the household once, however often it is requested', async () => {
    await renderList([buildShoppingItem('2 lemons')], { household });

    for (let copyCount = 0; copyCount < 2; copyCount += 1) {
      await pressElement('radio', 'My list (1)');
      await pressButton('Share and more');
      await pressButton(/Copy to household list/);
    }

    expect(screen.getByRole('radio', { name: 'Household (1)' })).toBeChecked();
    expect(getRowLabels()).toEqual(['Lemons: 2']);
  });
});

it('adds the selected ingredients of a recipe at the servings chosen on Recipe', async () => {
  await renderApp({ url: `/recipe/${soup.id}`, recipes: [soup] });
  await pressButton('Increase servings');

  await pressButton('Add to shopping list');
  await pressElement('checkbox', 'salt');
  await pressButton('Add 1 item');
  await pressButton('View');
  await flushAsyncWork();

  expect(getRowLabels()).toEqual(['Leeks: 3, for Soup']);
});

it('rounds a scaled quantity in the accessible name of an ingredient', async () => {
  const ingredients = [buildIngredient({ quantity: 25, unit: 'g', name: 'flour' })];
  const recipe = buildRecipe({ servings: 6, ingredients });
  await renderApp({ url: `/recipe/${recipe.id}`, recipes: [recipe] });
  await pressButton('Increase servings');

  await pressButton('Add to shopping list');

  expect(getRowLabels()).toEqual(['29 g flour']);
});

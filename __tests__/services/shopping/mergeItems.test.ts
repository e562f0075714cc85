import { mergeItems } from '../../../src/services/shopping/mergeItems';
import { formatRowText } from '../../../src/services/shopping/shoppingText';
import { buildShoppingItem } from '../../support/shoppingFactories';

const SOUP = { recipeId: 'soup', recipeTitle: 'Soup' };
const PIE = { recipeId: 'pie', recipeTitle: 'Pie' };

function mergeLines(lines: string[], language = 'en-US') {
  return mergeItems(lines.map((line) => buildShoppingItem(line, { language }))).map(formatRowText);
}

it.each([
  ['en-US', ['2 leeks', '1 leek'], 'Leeks: 3'],
  ['en-US', ['1 Tomato', '3 tomatoes'], 'Tomatoes: 4'],
  ['en-US', ['1 clove garlic', '2 garlic cloves'], 'Garlic: 3 cloves'],
  ['es-ES', ['1 limón', '2 limones'], 'Limones: 3'],
  ['fr-FR', ['1 poireau', '2 poireaux'], 'Poireaux: 3'],
  ['de-DE', ['1 Apfel', '2 Äpfel'], 'Äpfel: 3'],
  ['it-IT', ['1 uovo', '2 uova'], 'Uova: 3'],
  ['pt-BR', ['1 limão', '2 limões'], 'Limões: 3'],
])('merges singular and plural in %s: %j', (language, lines, expected) => {
  expect(mergeLines(lines, language)).toEqual([expected]);
});

it.each([
  [['500 g flour', '1 kg flour'], 'Flour: 1.5 kg'],
  [['600 g flour', '600 g flour'], 'Flour: 1.2 kg'],
  [['0.5 kg flour', '200 g flour'], 'Flour: 700 g'],
  [['750 ml milk', '1 l milk'], 'Milk: 1.75 L'],
  [['1 cup milk', '100 ml milk'], 'Milk: 340 ml'],
  [['3 cups milk', '3 cups milk'], 'Milk: 6 cups'],
  [['1 tbsp sugar', '3 tsp sugar'], 'Sugar: 2 tbsp'],
  [['1 cup sugar', '4 tbsp sugar'], 'Sugar: 1¼ cups'],
  [['1 lb beef', '8 oz beef'], 'Beef: 1½ lb'],
  [['1 lb beef', '100 g beef'], 'Beef: 554 g'],
  [['1 quart stock', '1 pint stock'], 'Stock: 1½ quarts'],
])('adds compatible units: %j', (lines, expected) => {
  expect(mergeLines(lines)).toEqual([expected]);
});

it.each([
  [['2 cups flour', '500 g flour', '1 kg flour'], 'Flour: 2 cups + 1.5 kg'],
  [['2 tomatoes', '1 can tomatoes'], 'Tomatoes: 2 + 1 can'],
  [['1 pint milk', '100 ml milk'], 'Milk: 1 pint + 100 ml'],
  [['milk', '100 ml milk'], 'Milk: 100 ml + more'],
])('keeps incompatible amounts side by side: %j', (lines, expected) => {
  expect(mergeLines(lines)).toEqual([expected]);
});

it('shows no amount if no item has one', () => {
  expect(mergeLines(['salt', 'salt'])).toEqual(['Salt']);
});

it('adds a free-text unit across its plural', () => {
  const items = [
    buildShoppingItem('stock', { quantity: 1, unit: 'mugful' }),
    buildShoppingItem('stock', { quantity: 2, unit: 'mugfuls' }),
  ];

  expect(mergeItems(items)).toMatchObject([{ amountText: '3 mugfuls' }]);
});

it('keeps different kinds of a food in separate rows, sorted by name', () => {
  expect(mergeLines(['1 red onion', '2 onions'])).toEqual(['Onions: 2', 'Red onion: 1']);
});

it('merges regions of one language but not different languages', () => {
  const items = ['en-US', 'en-GB', 'fr-FR'].map((language) =>
    buildShoppingItem('100 g raisins', { language })
  );

  expect(mergeItems(items).map(formatRowText)).toEqual(['Raisins: 200 g', 'Raisins: 100 g']);
});

it('names each recipe that needs the food once', () => {
  const items = [SOUP, SOUP, PIE, {}].map((source) => buildShoppingItem('1 leek', source));

  expect(mergeItems(items)).toMatchObject([{ recipeTitles: ['Soup', 'Pie'] }]);
});

it('shows only the remaining amount of a partly checked food', () => {
  const items = [
    buildShoppingItem('2 leeks', { ...SOUP, isChecked: true }),
    buildShoppingItem('1 leek', PIE),
  ];

  expect(mergeItems(items)).toMatchObject([
    { isChecked: false, amountText: '1', recipeTitles: ['Pie'] },
  ]);
});

it.each([
  ['1 onion, diced', SOUP, []],
  ['1 chicken (1.6 kg)', SOUP, ['1.6 kg']],
  ['2 cans chopped tomatoes', SOUP, ['chopped']],
  ['milk (lactose free)', {}, ['lactose free']],
])('keeps the note of "%s" only if it describes the product', (line, source, expected) => {
  expect(mergeItems([buildShoppingItem(line, source)])).toMatchObject([{ notes: expected }]);
});

it('rounds a total in kilograms up', () => {
  const items = [buildShoppingItem('1 kg flour'), buildShoppingItem('25 g flour')];

  expect(mergeItems(items)).toMatchObject([{ amountText: '1.03 kg' }]);
});

it.each([
  [['2-3 cloves garlic, minced'], ['2-3 cloves, minced']],
  [['2-3 cloves garlic, minced', '3 cloves garlic'], []],
])('shows a range only in a row with one item: %j', (lines, expectedNotes) => {
  const items = lines.map((line) => buildShoppingItem(line, { recipeId: 'recipe-id' }));

  expect(mergeItems(items)).toMatchObject([{ notes: expectedNotes }]);
});

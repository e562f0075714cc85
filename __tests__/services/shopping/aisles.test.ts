import { groupRowsByAisle } from '../../../src/services/shopping/aisles';
import { mergeItems } from '../../../src/services/shopping/mergeItems';
import { buildShoppingItem } from '../../support/shoppingFactories';

function listAisleTitles(lines: string[], language: string) {
  const rows = mergeItems(lines.map((line) => buildShoppingItem(line, { language })));
  return groupRowsByAisle(rows).map(({ title }) => title);
}

it.each([
  ['en-US', '2 leeks', 'Fruit and vegetables'],
  ['en-US', 'chicken thighs', 'Meat and fish'],
  ['en-US', 'chicken stock', 'Pantry'],
  ['en-US', 'butter', 'Dairy, eggs and chilled'],
  ['en-US', 'peanut butter', 'Pantry'],
  ['en-US', 'olive oil', 'Pantry'],
  ['en-US', '2 cans tomatoes', 'Pantry'],
  ['en-US', '6 cans beer', 'Drinks'],
  ['en-US', 'dried oregano', 'Spices'],
  ['en-US', 'dried apricots', 'Pantry'],
  ['en-US', 'frozen peas', 'Frozen'],
  ['en-US', 'dish soap', 'Everything else'],
  ['es-ES', 'pan', 'Bakery'],
  ['fr-FR', 'beurre', 'Dairy, eggs and chilled'],
  ['fr-FR', 'vin blanc sec', 'Drinks'],
  ['de-DE', 'Lachs', 'Meat and fish'],
  ['it-IT', 'pomodori', 'Fruit and vegetables'],
  ['pt-BR', 'farinha', 'Pantry'],
])('assigns %s %j to %s', (language, line, expected) => {
  expect(listAisleTitles([line], language)).toEqual([expected]);
});

it('orders aisles independently of the order of the items', () => {
  expect(listAisleTitles(['batteries', 'flour', 'leeks'], 'en-US')).toEqual([
    'Fruit and vegetables',
    'Pantry',
    'Everything else',
  ]);
});

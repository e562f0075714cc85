import { mergeItems } from '../../../src/services/shopping/mergeItems';
import { formatRowText } from '../../../src/services/shopping/shoppingText';
import { parseTypedItems } from '../../../src/services/shopping/typedItems';

function parseToRowTexts(text: string, language: string) {
  const items = parseTypedItems(text, language, []).map((input) => ({
    ...input,
    householdId: null,
    isChecked: false,
  }));
  return mergeItems(items).map(formatRowText);
}

it.each([
  ['en-US', 'milk, 2 lemons', ['Lemons: 2', 'Milk']],
  ['en-US', 'milk,2 lemons,', ['Lemons: 2', 'Milk']],
  ['en-US', 'milk; eggs, and bread', ['Bread', 'Eggs', 'Milk']],
  ['en-US', 'eggs and bread', ['Bread', 'Eggs']],
  ['en-US', 'dish soap and a dozen eggs', ['Dish soap', 'Eggs: 12']],
  ['en-US', '- milk\r\n- 500g flour\r\n', ['Flour: 500 g', 'Milk']],
  ['en-US', '1. milk\n2. eggs\n3.', ['Eggs', 'Milk']],
  ['en-US', '• milk\n•', ['Milk']],
  ['en-US', '[ ] milk\n[x] eggs', ['Eggs', 'Milk']],
  ['de-DE', '1,5 l Milch, zwei Zitronen und Brot', ['Brot', 'Milch: 1,5 l', 'Zitronen: 2']],
  ['es-ES', 'medio kilo de harina y dos limones', ['Harina: 0,5 kg', 'Limones: 2']],
  ['nl-NL', 'melk, 2 citroenen', ['Citroenen: 2', 'Melk']],
])('splits a list in %s: %j', (language, text, expected) => {
  expect(parseToRowTexts(text, language)).toEqual(expected);
});

it.each([
  ['2 lemons', 'Lemons: 2'],
  ['lemons x2', 'Lemons: 2'],
  ['flour, 500 g', 'Flour: 500 g'],
  ['1,000 g flour', 'Flour: 1 kg'],
  ['ham, sliced', 'Ham (sliced)'],
  ['milk (oat, not soy)', 'Milk (oat, not soy)'],
  ['2% milk', 'Milk (2%)'],
  ['one and a half cups sugar', 'Sugar: 1½ cups'],
  ['sweet and sour sauce', 'Sweet and sour sauce'],
  ['half and half', 'Half and half'],
  ['7up', '7up'],
  ['2 cans 7up', '7up: 2 cans'],
  ['AA batteries', 'AA batteries'],
  ['🍋', '🍋'],
])('reads %j as one item', (text, expected) => {
  expect(parseToRowTexts(text, 'en-US')).toEqual([expected]);
});

it('uses a fallback language only for a food that the preferred language lacks', () => {
  const items = parseTypedItems('2 puerros, 2 leeks, pilas', 'es-ES', ['en-US']);

  expect(items.map(({ language }) => language)).toEqual(['es-ES', 'en-US', 'es-ES']);
});

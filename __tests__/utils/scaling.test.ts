import fc from 'fast-check';
import { formatAmount, formatQuantity, parseIngredientLine, parseQuantity } from '../../src/parser';
import { LIMITS } from '../../src/utils/limits';
import { scaleIngredients, scaleServings } from '../../src/utils/scaling';
import { buildIngredient } from '../support/factories';

const servingsArbitrary = fc.integer({ min: 1, max: LIMITS.servings });

it.each([
  [1.1, 'kg', 3, '3.3 kg'],
  [0.25, 'tsp', 2 / 16, '1/32 tsp'],
  [0.333333, 'cup', 3, '1 cup'],
  [0.75, 'cup', 2, '1½ cups'],
  [250, 'g', 4 / 3, '333 g'],
  [1, null, 0.5, '½'],
  [3.5, 'tbsp', 13 / 12, '3¾ tbsp'],
  [1, 'cup', 6 / 5, '1¼ cups'],
  [1.5, 'cup', 11 / 10, '1⅔ cups'],
  [0.25, 'tsp', 6 / 5, '⅓ tsp'],
  [25, 'g', 7 / 6, '29 g'],
  [1, 'kg', 6 / 5, '1.2 kg'],
])('displays %f %s scaled by %f as "%s"', (quantity, unit, scale, expectedText) => {
  const [ingredient] = scaleIngredients([buildIngredient({ quantity, unit })], scale, 'en-US');

  expect(formatAmount(ingredient.quantity, ingredient.unit, 'en-US')).toBe(expectedText);
});

it('displays every scaled quantity, except spoons, within 5% of its exact value', () => {
  const quantityArbitrary = fc.constantFrom(0.125, 0.25, 1 / 3, 1, 1.1, 7, 450);
  const unitArbitrary = fc.constantFrom('cup', 'g', 'kg', null);

  fc.assert(
    fc.property(
      quantityArbitrary,
      unitArbitrary,
      servingsArbitrary,
      servingsArbitrary,
      (quantity, unit, baseServings, selectedServings) => {
        const scale = selectedServings / baseServings;
        const [ingredient] = scaleIngredients(
          [buildIngredient({ quantity, unit })],
          scale,
          'en-US'
        );

        const displayedQuantity = parseQuantity(
          formatQuantity(ingredient.quantity, unit, 'en-US'),
          'en-US'
        );

        expect(displayedQuantity! / (quantity * scale)).toBeCloseTo(1, 1);
      }
    )
  );
});

it.each([
  ['2-3 eggs', 'en-US', '4–6'],
  ['two or three eggs', 'en-US', '4–6'],
  ['1/2 to 1 cup milk', 'en-US', '1–2 cups'],
  ['2-3 cloves garlic, minced', 'en-US', '4–6 cloves, minced'],
  ['2 bis 3 EL Öl', 'de-DE', '4–6 EL'],
  ['2 onions (2-3 cm pieces)', 'en-US', '2-3 cm pieces (not scaled)'],
  ['1 cup flour (120 g)', 'en-US', '120 g (not scaled)'],
  ['1 onion (cut in half)', 'en-US', 'cut in half'],
])('doubles "%s" in %s with the note "%s"', (line, language, expectedNote) => {
  const ingredient = buildIngredient(parseIngredientLine(line, language));

  expect(scaleIngredients([ingredient], 2, language)).toMatchObject([{ note: expectedNote }]);
});

it('leaves an ingredient without a quantity unchanged', () => {
  const ingredients = [buildIngredient({ quantity: null, note: 'to taste' })];

  expect(scaleIngredients(ingredients, 2, 'en-US')).toEqual(ingredients);
});

it('recovers the selected servings from the scale', () => {
  fc.assert(
    fc.property(servingsArbitrary, servingsArbitrary, (baseServings, selectedServings) => {
      expect(scaleServings(baseServings, selectedServings / baseServings)).toBe(selectedServings);
    })
  );
});

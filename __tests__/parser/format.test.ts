import { formatAmount, formatIngredientLine, formatRecipeText } from '../../src/parser';

describe('formatAmount', () => {
  it.each([
    [1.5, 'cup', 'en-US', '1½ cups'],
    [0.375, 'cup', 'en-US', '⅜ cup'],
    [0.333333, 'cup', 'en-US', '⅓ cup'],
    [0.333333 * 3, 'cup', 'en-US', '1 cup'],
    [1.1 * 3, 'kg', 'en-GB', '3.3 kg'],
    [0.25 / 8, 'tsp', 'en-US', '1/32 tsp'],
    [0.25 / 99, 'tsp', 'en-US', '0.00253 tsp'],
    [1250, 'g', 'en-US', '1250 g'],
    [2, 'tbsp', 'de-DE', '2 EL'],
    [2, 'l', 'en-GB', '2 L'],
    [0.5, 'l', 'de-DE', '0,5 l'],
    [2, 'ladles', 'en-US', '2 ladles'],
    [3, null, 'en-US', '3'],
    [null, 'pinch', 'fr-FR', 'pincée'],
    [null, null, 'en-US', ''],
  ])('writes %s %s in %s as "%s"', (quantity, unit, language, expected) => {
    expect(formatAmount(quantity, unit, language)).toBe(expected);
  });
});

describe('formatIngredientLine', () => {
  it.each([
    ['en', 1.5, 'cup', 'flour', 'sifted', '1½ cups flour (sifted)'],
    ['es', 2, 'clove', 'ajo', null, '2 dientes de ajo'],
    ['fr', 2, 'tbsp', 'huile', null, '2 c. à soupe d’huile'],
    ['fr', 3, null, 'œufs', null, '3 œufs'],
  ])('writes a line in %s', (language, quantity, unit, name, note, expected) => {
    expect(formatIngredientLine({ quantity, unit, name, note }, language)).toBe(expected);
  });

  it('quotes a name that the parser would divide differently', () => {
    expect(
      formatIngredientLine({ quantity: 2, unit: 'ladles', name: 'stock', note: null }, 'en')
    ).toBe('2 ladles “stock”');
  });
});

describe('formatRecipeText', () => {
  it('writes the fields, a bulleted list and numbered steps', () => {
    const text = formatRecipeText({
      title: 'Pancakes',
      servings: 4,
      prepMin: 5,
      cookMin: null,
      tags: ['breakfast'],
      ingredients: [{ quantity: 2, unit: 'cup', name: 'flour', note: null }],
      steps: [
        { text: 'Fry for 3 minutes.', timerSeconds: 180 },
        { text: 'Rest.', timerSeconds: 90 },
      ],
      language: 'en-US',
    });

    expect(text.split('\n')).toEqual([
      'Pancakes',
      'Servings: 4',
      'Prep time: 5 min',
      'Tags: breakfast',
      '',
      'Ingredients',
      '• 2 cups flour',
      '',
      'Steps',
      '1. Fry for 3 minutes.',
      '2. Rest. ⏱ 0:01:30',
    ]);
  });
});

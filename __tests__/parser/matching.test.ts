import { findStepIngredients, getFoodKey } from '../../src/parser';

describe('getFoodKey', () => {
  it.each([
    ['en', 'Leeks', 'leek'],
    ['en', 'cherry tomatoes', 'cherry tomato'],
    ['en', 'bay leaves', 'bay leaf'],
    ['en', 'jalapenos', 'jalapeño'],
    ['en', 'zorbles', 'zorble'],
    ['es', 'limones verdes', 'limon verde'],
    ['fr', 'oeufs', 'œuf'],
    ['de', 'Äpfel', 'Apfel'],
    ['de', 'Frühlingszwiebeln', 'Frühlingszwiebel'],
    ['it', 'uova', 'uovo'],
    ['pt', 'limões', 'limão'],
  ])('is equal in %s for "%s" and "%s"', (language, first, second) => {
    expect(getFoodKey(first, language)).toBe(getFoodKey(second, language));
  });

  it.each([
    ['en', 'red onion', 'onion'],
    ['it', 'pesca', 'pesce'],
    ['fr', 'pâtes', 'pâté'],
    ['ja', '塩', '砂糖'],
  ])('differs in %s for "%s" and "%s"', (language, first, second) => {
    expect(getFoodKey(first, language)).not.toBe(getFoodKey(second, language));
  });
});

describe('findStepIngredients', () => {
  const ingredients = [
    'olive oil',
    'red onions',
    'cheddar',
    'chicken',
    'chicken stock',
    'zorbles',
  ].map((name) => ({ name }));

  it.each([
    ['Fry the onion in the oil.', ['olive oil', 'red onions']],
    ['Grate the cheese.', ['cheddar']],
    ['Brown the chicken.', ['chicken']],
    ['Peel each zorble.', ['zorbles']],
    ['Bring to the boil.', []],
  ])('finds those of "%s"', (stepText, expected) => {
    expect(findStepIngredients(stepText, ingredients, 'en').map(({ name }) => name)).toEqual(
      expected
    );
  });

  it('matches by substring in a language without a lexicon', () => {
    expect(findStepIngredients('豆腐を入れます', [{ name: '水' }, { name: '豆腐' }], 'ja')).toEqual(
      [{ name: '豆腐' }]
    );
  });
});

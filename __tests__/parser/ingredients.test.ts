import { listIngredients } from './summaries';

describe('amounts', () => {
  it.each([
    ['3/8 cup rye flour', '0.375 cup rye flour'],
    ['1 1/2 cups flour', '1.5 cup flour'],
    ['1½ cups flour', '1.5 cup flour'],
    ['half a teaspoon of salt', '0.5 tsp salt'],
    ['a cup and a half of milk', '1.5 cup milk'],
    ['three quarters of a cup of sugar', '0.75 cup sugar'],
    ['two hundred and fifty grams of butter', '250 g butter'],
    ['200g sugar', '200 g sugar'],
    ['half a dozen eggs', '6 eggs'],
    ['a couple of carrots', '2 carrots'],
    ['2 garlic cloves', '2 clove garlic'],
    ['2 8 ounce steaks', '2 steaks (8 ounce)'],
    ['2 x 200 g steaks', '2 steaks (200 g)'],
    ['2% milk half a cup', '0.5 cup milk (2%)'],
    ['three really ripe bananas', '3 bananas (really ripe)'],
    ['2 cloves', '2 cloves'],
    ['2 to 3 tbsp oil', '2 tbsp oil (2 to 3 tbsp)'],
    ['a spoonful or two of honey', '1 tbsp honey (or two)'],
    ['1 lb 4 oz of flour', '1.25 lb flour'],
    ['2 lbs of chuck', '2 lb chuck'],
    ['a 400g tin of tomatoes', '1 can tomatoes (400g)'],
    ['the juice of half a lemon', '0.5 lemon (juice)'],
    ['2 large onions, finely chopped', '2 onions (large, finely chopped)'],
    ['50 g butter or margarine', '50 g butter (or margarine)'],
    ['100 g zorblefruit', '100 g zorblefruit'],
  ])('reads "%s" as %s', (phrase, expected) => {
    expect(listIngredients(`Stew. You need ${phrase}.`)).toEqual([expected]);
  });

  it('gives each food the amount after it when the list has that order', () => {
    expect(listIngredients('jam ingredients figs 1.5 kg sugar 900 g and one lemon')).toEqual([
      '1.5 kg figs',
      '900 g sugar',
      '1 lemon',
    ]);
  });

  it('applies "each" to every food in the series', () => {
    expect(listIngredients('Add a teaspoon each of cumin, paprika and salt.')).toEqual([
      '1 tsp cumin',
      '1 tsp paprika',
      '1 tsp salt',
    ]);
  });

  it('takes an omitted unit from the previous amount', () => {
    expect(listIngredients('Mix 200 grams of flour and 100 of sugar.')).toEqual([
      '200 g flour',
      '100 g sugar',
    ]);
  });

  it('reads a large number after kilograms as grams', () => {
    expect(listIngredients('Mix a kilo of flour and 200 of sugar.')).toEqual([
      '1 kg flour',
      '200 g sugar',
    ]);
  });

  it('reads an unlisted word between the items of a list as a food', () => {
    expect(listIngredients('Stew. You need 2 eggs, zorble and salt.')).toEqual([
      '2 eggs',
      'zorble',
      'salt',
    ]);
  });

  it.each([
    'Bake at 350 degrees.',
    'Bake at gas mark 4.',
    'Use a 9 by 13 pan.',
    'Use a 5 quart Dutch oven.',
    'Cut into 8 wedges.',
    'Fold it 3 times.',
    'Simmer for 20 minutes.',
    'Serves 4 people.',
    'My son sold 200 of them.',
  ])('finds no ingredient in "%s"', (sentence) => {
    expect(listIngredients(`Flapjacks. ${sentence}`)).toEqual([]);
  });
});

describe('references', () => {
  it.each([
    ['a shortened name', '2 tbsp olive oil. Heat the oil.', ['2 tbsp olive oil']],
    ['a general word', '100 g cheddar. Grate the cheese.', ['100 g cheddar']],
    ['a part of a food', '3 eggs. Whisk the egg whites.', ['3 eggs']],
    ['a share of an amount', '4 tbsp oil. Heat 2 tablespoons of the oil.', ['4 tbsp oil']],
    ['a quantity that comes later', 'Sift the flour. You need 200 g of flour.', ['200 g flour']],
  ])('adds no second row for %s', (_kind, text, expected) => {
    expect(listIngredients(`Stew. ${text}`)).toEqual(expected);
  });

  it('lists a food that is named only in a step', () => {
    expect(listIngredients('Chili. 1 lb beef. Brown the beef. Serve with sour cream.')).toEqual([
      '1 lb beef',
      'sour cream',
    ]);
  });

  it('keeps two rows for a food with two separate quantities', () => {
    expect(
      listIngredients('Crumble. For the filling, 50 g sugar. For the topping, 90 g sugar.')
    ).toEqual(['50 g sugar', '90 g sugar']);
  });

  it('tells the spice from the vegetable of the same name', () => {
    expect(listIngredients('Fry 2 red peppers and season with pepper.')).toEqual([
      '2 red peppers',
      'pepper',
    ]);
  });

  it.each([
    'Cover with water.',
    'Pour in the batter.',
    "Don't add salt.",
    'Rub until it looks like breadcrumbs.',
  ])('lists nothing for "%s"', (sentence) => {
    expect(listIngredients(`Flapjacks. ${sentence}`)).toEqual([]);
  });
});

describe('self-corrections', () => {
  it.each([
    ['two, no sorry, three eggs', '3 eggs'],
    ['300 no wait 400 ml of milk', '400 ml milk'],
    ['two cups of flour, actually make that three', '3 cup flour'],
    ['2 red onions, I mean 3 onions', '3 red onions'],
    ["one teaspoon no that's too much half a teaspoon of salt", '0.5 tsp salt'],
    ['a cup of milk, no sorry, a cup of cream', '1 cup cream'],
    ['parsley, no sorry, coriander', 'coriander'],
  ])('reads "%s" as %s', (phrase, expected) => {
    expect(listIngredients(`Add ${phrase}.`)).toEqual([expected]);
  });

  it.each(['Sorry, I forgot,', 'Hang on,'])('keeps both foods around "%s"', (phrase) => {
    expect(listIngredients(`Add 2 eggs. ${phrase} one onion.`)).toEqual(['2 eggs', '1 onion']);
  });
});

it('repeats the previous amount after "the same of"', () => {
  expect(listIngredients('Roux. Melt 30 g of butter and add the same of flour.')).toEqual([
    '30 g butter',
    '30 g flour',
  ]);
});

describe('an unlisted word without a quantity', () => {
  it.each([
    ['en', 'Soup. Boil a leek, then add the zorble.'],
    ['en', 'Soup. Boil a leek and season it with zorble.'],
    ['es', 'Sopa. Cuece un puerro y añade el zorble.'],
    ['fr', 'Soupe. Cuire un poireau et servir avec du zorble.'],
  ])('is a food in %s "%s"', (language, transcript) => {
    expect(listIngredients(transcript, language)).toContain('zorble');
  });

  it('is no food after a verb that takes other objects', () => {
    expect(listIngredients('Soup. Boil a leek, then remove the zorble.')).toEqual(['1 leek']);
  });

  it('is a synonym after a list of ingredients', () => {
    expect(listIngredients('Stew. 8 sausages, 2 onions, 3 carrots. Add the zorbles.')).toHaveLength(
      3
    );
  });
});

it.each([
  ['en', 'guacamole three avocados juice of two limes', ['3 avocados', '2 limes (juice)']],
  ['it', 'carbonara tre tuorli pecorino quanto basta', ['3 tuorli', 'pecorino (quanto basta)']],
])('separates adjacent foods in %s: "%s"', (language, transcript, expected) => {
  expect(listIngredients(transcript, language)).toEqual(expected);
});

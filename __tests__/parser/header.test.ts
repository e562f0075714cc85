import { parseTranscript } from '../../src/parser';

describe('title', () => {
  it.each([
    ['Pancakes. Two cups flour.', 'Pancakes'],
    ["okay so today I'm making leek and potato soup melt a knob of butter", 'Leek and potato soup'],
    ['This is my recipe for cottage pie, and it serves five. Brown the mince.', 'Cottage pie'],
    ['erm so flapjacks my mum made these you melt 6 oz of butter', 'Flapjacks'],
    ['zorble blatt you need two eggs', 'Zorble blatt'],
    ['Roast chicken. Rub a chicken with salt.', 'Roast chicken'],
    ["Grandma's Sunday special. Take two eggs.", "Grandma's Sunday special"],
    ['pancakes two cups flour fry them and there you are light and fluffy', 'Pancakes'],
    ['15 minute noodles. Boil 200 g noodles.', '15 minute noodles'],
    ['Guys, it is 44 degrees in Delhi, so, zorble blatt. Take three mangoes.', 'Zorble blatt'],
    ['Good afternoon. On Sunday we make zorble. Take two eggs.', 'Zorble'],
    ['whisk two eggs with 100 g flour and fry them we call them dutch puffs', 'Dutch puffs'],
    ['Boil 500 g of maize. Then serve the chowder.', 'Chowder'],
    ['fry the bacon until crisp then add the peas', 'Bacon and peas'],
  ])('of "%s" is "%s"', (transcript, expected) => {
    expect(parseTranscript(transcript, 'en').title).toBe(expected);
  });

  it('names the first ingredients when the cook names no dish', () => {
    expect(parseTranscript('Fry 2 eggs with 3 tomatoes.', 'en').title).toBe('Eggs and tomatoes');
  });

  it.each(['I am stuck in traffic.', 'This is for the lunchbox.'])(
    'is not a phrase of the small talk "%s"',
    (sentence) => {
      const { title } = parseTranscript(`${sentence} Fry 2 eggs with 3 tomatoes.`, 'en');

      expect(title).toBe('Eggs and tomatoes');
    }
  );

  it('follows a naming cue in the middle of a long method', () => {
    const method = 'Fry 2 eggs in the pan and stir them well. '.repeat(6);

    expect(parseTranscript(`${method}We call it zorble. ${method}`, 'en').title).toBe('Zorble');
  });

  it('follows an amount that measures no food', () => {
    const card = parseTranscript('It has 40 grams of protein. Zorble blatt. Fry 2 eggs.', 'en');

    expect(card).toMatchObject({ title: 'Zorble blatt', ingredients: [{ name: 'eggs' }] });
  });

  it('is a label in the language of an empty transcript', () => {
    expect(parseTranscript('', 'fr-FR').title).toBe('Recette sans titre');
  });
});

describe('servings', () => {
  it.each([
    ['Soup for two. Boil a leek.', 2],
    ['Soup. Boil a leek. That feeds six people.', 6],
    ['soup serves four 6 leeks', 4],
    ['Soup. Serves 4 to 6.', 4],
    ['Rolls. Divide the dough into 4 portions.', null],
    ['Cookies. Bake the dough. Makes 24 cookies.', 24],
    ['Soup. We made it for 120 people. This serves two.', 2],
    ['Soup for 500 people.', null],
  ])('of "%s" is %s', (transcript, expected) => {
    expect(parseTranscript(transcript, 'en').servings).toBe(expected);
  });
});

describe('prep and cook times', () => {
  it.each([
    'Prep time 10 minutes, cook time half an hour.',
    'It takes 10 minutes to prep and 30 minutes to cook.',
    'It takes 10 minutes to prep and 30 to cook.',
  ])('come from "%s" and start no timer', (sentence) => {
    expect(parseTranscript(`Soup. ${sentence} Boil a leek.`, 'en')).toMatchObject({
      prepMin: 10,
      cookMin: 30,
      steps: [{ text: 'Boil a leek.', timerSeconds: null }],
    });
  });
});

import { parseIngredientLine, parseQuantity, parseTranscript, parseUnit } from '../../src/parser';
import { listIngredients, listStepTexts, listTimers, listUnusedTexts } from './summaries';

describe('written recipes', () => {
  const markdown = [
    '# Lemon Cake',
    'A bright cake for spring.',
    'Serves 8 | Prep time: 15 mins | Cook time: 1 hr 5 mins',
    '## Ingredients',
    '- 1½ cups flour, sifted',
    'For the glaze:',
    '* **2** lemons',
    '## Directions',
    '1. Preheat oven to 350°F. Grease a pan.',
    'Step 2: Bake 30 minutes.',
  ].join('\r\n');

  it('reads the title and the fields', () => {
    expect(parseTranscript(markdown, 'en')).toMatchObject({
      title: 'Lemon Cake',
      servings: 8,
      prepMin: 15,
      cookMin: 65,
    });
  });

  it('reads each bullet as an ingredient, with its subheading in the note', () => {
    expect(listIngredients(markdown)).toEqual([
      '1.5 cup flour (sifted)',
      '2 lemons (For the glaze)',
    ]);
  });

  it('keeps each numbered item as one step', () => {
    expect(listStepTexts(markdown)).toEqual([
      'Preheat oven to 350°F. Grease a pan.',
      'Bake 30 minutes.',
    ]);
  });

  it('reports the introduction as unused', () => {
    expect(listUnusedTexts(markdown)).toEqual(['A bright cake for spring.']);
  });

  it('tells ingredients from steps without headings', () => {
    expect(parseTranscript('Omelette\n2 eggs\nsalt\nBeat the eggs. Fry them.', 'en')).toMatchObject(
      {
        ingredients: [{ name: 'eggs' }, { name: 'salt' }],
        steps: [{ text: 'Beat the eggs.' }, { text: 'Fry them.' }],
      }
    );
  });

  it('reads a list on the line of its heading', () => {
    expect(listIngredients('Omelette\nIngredients: 2 eggs, salt\n1. Beat.\n2. Fry.')).toEqual([
      '2 eggs',
      'salt',
    ]);
  });

  it('takes the ingredients from the steps when there is no list', () => {
    expect(listIngredients('Omelette\n1. Beat 2 eggs.\n2. Fry in butter.')).toEqual([
      '2 eggs',
      'butter',
    ]);
  });

  it('joins a line that wraps in the middle of a sentence', () => {
    expect(listStepTexts('Tea\nMethod\n1. Pour the water over\nthe leaves.')).toEqual([
      'Pour the water over the leaves.',
    ]);
  });

  it('splits a numbered item that has two timers', () => {
    expect(listTimers('Cake\nMethod\n1. Bake 30 minutes. Cool for 10 minutes.')).toEqual([
      1800, 600,
    ]);
  });
});

describe('a recipe copied from a web page', () => {
  const page = [
    'Jump to Recipe',
    'Lemon tart',
    'Prep',
    '20 mins',
    'Serves',
    '6',
    'Ingredients',
    '1x 2x 3x',
    'Pastry',
    '200g flour',
    'Filling',
    '4 eggs',
    'Method',
    'For the pastry:',
    '1',
    'Knead the flour.',
    '2',
    'Bake it.',
    'Nutrition: 250 calories',
  ].join('\n');

  it('has the title that follows the page controls', () => {
    expect(parseTranscript(page, 'en').title).toBe('Lemon tart');
  });

  it('has the fields whose value is on the next line', () => {
    expect(parseTranscript(page, 'en')).toMatchObject({ prepMin: 20, servings: 6 });
  });

  it('has each bare subheading in the note of its ingredients', () => {
    expect(listIngredients(page)).toEqual(['200 g flour (Pastry)', '4 eggs (Filling)']);
  });

  it('has a subheading of the method at the start of its first step', () => {
    expect(listStepTexts(page)).toEqual(['For the pastry: Knead the flour.', 'Bake it.']);
  });

  it('reports the controls and the nutrition line as unused', () => {
    expect(listUnusedTexts(page)).toEqual([
      'Jump to Recipe',
      '1x 2x 3x',
      'Nutrition: 250 calories',
    ]);
  });
});

describe('a recipe in a message', () => {
  const message = "hey! here's that leek soup\n2 leeks\n1L stock\nsimmer 20 min\nlove you xx";

  it('has the name of the dish as its title', () => {
    expect(parseTranscript(message, 'en').title).toBe('Leek soup');
  });

  it('reports the sign-off as unused', () => {
    expect(listUnusedTexts(message)).toEqual(['love you xx']);
  });
});

describe('parseIngredientLine', () => {
  it.each([
    ['en', '2 lemons', 2, null, 'lemons', null],
    ['en', '- 1-1/2 tsp. vanilla', 1.5, 'tsp', 'vanilla', null],
    ['en', 'lemons x2', 2, null, 'lemons', null],
    ['en', '1 T oil', 1, 'tbsp', 'oil', null],
    ['en', '2 T-bone steaks', 2, null, 'T-bone steaks', null],
    ['en', '2 (14 oz) cans tomatoes, drained', 2, 'can', 'tomatoes', 'drained, 14 oz'],
    ['en', '1/4 cup finely chopped fresh basil', 0.25, 'cup', 'fresh basil', 'finely chopped'],
    ['en', 'Juice of 1 lime', 1, null, 'lime', 'Juice'],
    ['en', 'Salt, to taste', null, null, 'Salt', 'to taste'],
    ['en', '[x] eggs', null, null, 'eggs', null],
    ['en', '2 cans 7up', 2, 'can', '7up', null],
    ['de', 'n. B. Puderzucker', null, null, 'Puderzucker', 'n. B.'],
    ['en', 'paper towels', null, null, 'paper towels', null],
    ['de', '1 Prise(n) Salz', 1, 'pinch', 'Salz', null],
    ['it', 'Farina 00: 200 g', 200, 'g', 'Farina 00', null],
    ['pt', '1 colher (chá) de sal', 1, 'tsp', 'sal', null],
    ['ja', '小麦粉 200g', 200, 'g', '小麦粉', null],
  ])('reads the %s line "%s"', (language, line, quantity, unit, name, note) => {
    expect(parseIngredientLine(line, language)).toEqual({ quantity, unit, name, note });
  });
});

describe('form fields', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['.5', 0.5],
    ['1 1/2', 1.5],
    [' 1½ ', 1.5],
    ['', null],
    ['1/0', null],
    ['2-3', null],
    ['-1', null],
    ['lots', null],
  ])('parseQuantity("%s") is %s', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each([
    ['en', 1125],
    ['de', 1.125],
  ])('parseQuantity("1,125") in %s is %s', (language, expected) => {
    expect(parseQuantity('1,125', language)).toBe(expected);
  });

  it.each([
    ['Tablespoons', 'en', 'tbsp'],
    ['oz.', 'en', 'oz'],
    ['EL', 'de', 'tbsp'],
    [' ladle ', 'en', 'ladle'],
    [' ', 'en', null],
  ])('parseUnit("%s") in %s is %s', (text, language, expected) => {
    expect(parseUnit(text, language)).toBe(expected);
  });
});

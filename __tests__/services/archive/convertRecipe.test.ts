import { buildRecipeNode, encodeJson, readArchiveBytes } from '../../support/archiveFactories';

async function readContent(document: unknown) {
  return (await readArchiveBytes(encodeJson(document))).candidates[0].content;
}

function convertFields(fields: Record<string, unknown>) {
  return readContent(buildRecipeNode(fields));
}

function buildHowToStep(text: string) {
  return { '@type': 'HowToStep', text };
}

describe('ingredients', () => {
  it.each([
    ['an array', ['800 g tomatoes', '1 onion, chopped']],
    ['lines of one text', '800 g tomatoes\r\n\r\n1 onion, chopped'],
    ['an array with blanks', [null, ' 800\u00a0g  tomatoes ', '', { text: '1 onion, chopped' }]],
  ])('parses %s', async (_shape, recipeIngredient) => {
    expect((await convertFields({ recipeIngredient })).ingredients).toEqual([
      { quantity: 800, unit: 'g', name: 'tomatoes', note: null },
      { quantity: 1, unit: null, name: 'onion', note: 'chopped' },
    ]);
  });

  it.each(['[Sauce]', '## Sauce', 'Sauce:'])(
    'turns the heading %s into a note',
    async (heading) => {
      const { ingredients } = await convertFields({
        recipeIngredient: ['1 egg', heading, '1 lemon'],
      });

      expect(ingredients).toMatchObject([
        { name: 'egg', note: null },
        { name: 'lemon', note: 'Sauce' },
      ]);
    }
  );

  it('reads a numeric quantity as a decimal in any language', async () => {
    const recipeIngredient = [{ quantity: 1.125, unit: { name: 'kg' }, food: { name: 'Mehl' } }];

    const { ingredients } = await convertFields({ inLanguage: 'de', recipeIngredient });

    expect(ingredients).toMatchObject([{ quantity: 1.125, unit: 'kg', name: 'Mehl' }]);
  });
});

describe('steps', () => {
  it.each([
    ['lines', 'Mix well.\nBake.'],
    ['one paragraph', 'Mix well. Bake.'],
    ['a numbered paragraph', '1. Mix well. 2. Bake.'],
    ['an HTML list', '<ol><li>Mix <b>well</b>.</li><li>Bake.</li></ol>'],
    ['escaped HTML', '&lt;p&gt;Mix well.&lt;/p&gt;&lt;p&gt;Bake.&lt;/p&gt;'],
    ['HowToStep objects', [buildHowToStep('Mix well.'), { '@type': 'HowToStep', name: 'Bake.' }]],
    ['a nested array', [[buildHowToStep('Mix well.'), buildHowToStep('Bake.')]]],
    ['an ItemList', { '@type': 'ItemList', itemListElement: ['Mix well.', 'Bake.'] }],
  ])('reads %s', async (_shape, recipeInstructions) => {
    const { steps } = await convertFields({ recipeInstructions });

    expect(steps.map(({ text }) => text)).toEqual(['Mix well.', 'Bake.']);
  });

  it.each([
    [
      [
        {
          '@type': 'HowToSection',
          name: 'Dough',
          itemListElement: ['Mix.', 'Knead.'].map(buildHowToStep),
        },
      ],
    ],
    [[{ '@type': 'HowToSection', name: 'Dough' }, ...['Mix.', 'Knead.'].map(buildHowToStep)]],
  ])('puts the name of a section before its first step (%#)', async (recipeInstructions) => {
    const { steps } = await convertFields({ recipeInstructions });

    expect(steps.map(({ text }) => text)).toEqual(['Dough: Mix.', 'Knead.']);
  });

  it.each([
    'Add 1 Tbsp. Dijon mustard.',
    'Keep at <70°C & >60°C.',
    'Use <medium heat.',
    '1.5 cups go in.',
  ])('leaves "%s" unchanged', async (text) => {
    expect((await convertFields({ recipeInstructions: text })).steps).toMatchObject([{ text }]);
  });

  it('gives a step with a duration a timer', async () => {
    expect((await convertFields({})).steps.map((step) => step.timerSeconds)).toEqual([null, 1200]);
  });

  it('accepts the greatest number of steps at the greatest length', async () => {
    const recipeInstructions = Array(200).fill('Мешайте суп. '.repeat(77).trim());

    expect((await convertFields({ recipeInstructions })).steps).toHaveLength(200);
  });

  it('splits an overlong step without losing text', async () => {
    const text = 'Stir the pot gently. '.repeat(80).trim();

    const { steps } = await convertFields({ recipeInstructions: [text] });

    expect(steps).toHaveLength(2);
    expect(steps.map((step) => step.text).join(' ')).toBe(text);
  });
});

describe('details', () => {
  it.each([
    [{ name: 'Mac &amp;amp; cheese &#8211; <i>Mum&#039;s</i>' }, { title: "Mac & cheese – Mum's" }],
    [{ name: 'Soup\0\ud83c 🍅' }, { title: 'Soup 🍅' }],
    [{ name: null }, { title: 'Untitled recipe' }],
    [{ recipeYield: 4 }, { servings: 4 }],
    [{ recipeYield: 'Serves 4-6' }, { servings: 4 }],
    [{ recipeYield: ['1 loaf', '8 servings'] }, { servings: 8 }],
    [{ recipeYield: '2 cups' }, { servings: null, transcript: 'Yield: 2 cups' }],
    [
      { prepTime: 'PT1H30M', cookTime: 'P0Y0M0DT0H20M0.000S' },
      { prepMin: 90, cookMin: 20 },
    ],
    [
      { prepTime: 'PT0.5H', cookTime: 'P1DT900S' },
      { prepMin: 30, cookMin: 1455 },
    ],
    [
      { prepTime: 'PT', cookTime: 'PT0H0M' },
      { prepMin: null, cookMin: null, transcript: null },
    ],
    [
      { prepTime: 'PT10M', totalTime: '1 hour 5 minutes' },
      { prepMin: 10, cookMin: 55 },
    ],
    [{ prepTime: 'P30D' }, { prepMin: null, transcript: 'Prep time: P30D' }],
    [{ recipeCategory: ['soup'], keywords: 'quick, soup' }, { tags: ['soup', 'quick'] }],
    [{ inLanguage: 'pt_BR' }, { language: 'pt-BR' }],
  ])('converts %j', async (fields, expected) => {
    expect(await convertFields(fields)).toMatchObject(expected);
  });

  it('parses in the detected language', async () => {
    const content = await convertFields({
      recipeIngredient: ['2 EL Zucker'],
      recipeInstructions: ['Den Zucker mit der Butter verrühren und 10 Minuten backen.'],
    });

    expect(content).toMatchObject({ language: 'de', ingredients: [{ unit: 'tbsp' }] });
  });

  it.each([
    ['description', 'From my aunt.'],
    ['datePublished', '01/02/2024'],
    ['url', 'https://example.com/soup?id=1&copy=2'],
    ['name', 'A very long title '.repeat(10).trim()],
    ['keywords', 'a tag that is longer than the limit'],
    ['recipeIngredient', `1 onion, ${'very '.repeat(60)}finely chopped`],
  ])('keeps a %s that fits no field in the transcript', async (property, text) => {
    expect((await convertFields({ [property]: text })).transcript).toContain(text);
  });
});

describe('formats that differ from schema.org', () => {
  const EXPECTED_CONTENT = {
    title: 'Flatbread',
    servings: 4,
    prepMin: 10,
    cookMin: 65,
    tags: ['bread'],
    ingredients: [
      { quantity: 2, unit: 'cup', name: 'flour', note: 'sifted' },
      { quantity: null, unit: null, name: 'salt', note: 'Topping' },
    ],
    steps: [{ text: 'Knead the dough.' }],
  };
  const FLOUR = { unit: { name: 'cup' }, food: { name: 'flour' }, note: 'sifted' };

  it('converts a Mealie recipe', async () => {
    const content = await readContent({
      name: 'Flatbread',
      recipe_servings: 4,
      prep_time: '10 minutes',
      cook_time: null,
      perform_time: '1 Hour 5 Minutes',
      tags: [{ name: 'bread', slug: 'bread' }],
      recipe_ingredient: [
        { ...FLOUR, quantity: 2 },
        { title: 'Topping', quantity: 1, unit: null, food: null, note: 'salt' },
      ],
      recipe_instructions: [{ title: '', text: 'Knead the dough.' }],
    });

    expect(content).toMatchObject(EXPECTED_CONTENT);
  });

  it('converts a Tandoor recipe', async () => {
    const ingredients = [
      { ...FLOUR, amount: 2 },
      { is_header: true, note: 'Topping' },
      { amount: 1, no_amount: true, unit: { name: 'g' }, food: { name: 'salt' } },
    ];

    const content = await readContent({
      name: 'Flatbread',
      servings: 4,
      working_time: 10,
      waiting_time: 65,
      keywords: [{ name: 'bread' }],
      steps: [{ name: '', instruction: 'Knead the dough.', ingredients }],
    });

    expect(content).toMatchObject(EXPECTED_CONTENT);
  });
});

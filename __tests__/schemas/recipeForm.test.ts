import { createFormValues, createRecipeCard } from '../../src/schemas/recipeForm';
import { parseIngredientRow, parseStepRow } from '../../src/schemas/recipeFormRows';
import { createRecipeFormSchema } from '../../src/schemas/recipeFormValidation';
import { buildIngredient, buildRecipeContent, buildStep } from '../support/factories';

const schema = createRecipeFormSchema('en');

function buildValues(overrides = {}) {
  return { ...createFormValues(buildRecipeContent(), 'en'), ...overrides };
}

function buildIngredientValues(overrides) {
  return buildValues({ ingredients: [{ ...parseIngredientRow('salt', 'en'), ...overrides }] });
}

function submitValues(values) {
  return createRecipeCard(schema.parse(values), 'en');
}

function getErrorPaths(values) {
  return schema.safeParse(values).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

it('saves an untouched recipe unchanged', () => {
  const content = buildRecipeContent({
    prepMin: 0,
    cookMin: 1200,
    tags: ['Sweet, sour'],
    ingredients: [
      buildIngredient({ quantity: 0.3301, unit: 'cup' }),
      buildIngredient({ quantity: 1.2345, unit: 'grams' }),
    ],
    steps: [buildStep({ text: 'Rest for 5 minutes.', timerSeconds: 420 })],
  });

  const card = submitValues(createFormValues(content, 'en'));

  expect({ ...content, ...card }).toEqual(content);
});

it.each([
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['.5', 0.5],
  ['two', 2],
  ['', null],
])('saves the quantity "%s" as %s', (quantityText, expected) => {
  expect(submitValues(buildIngredientValues({ quantityText })).ingredients[0].quantity).toBe(
    expected
  );
});

it.each([
  ['Tablespoons', 'tbsp'],
  ['thimbles', 'thimbles'],
])('saves the unit "%s" as %s', (unitText, expected) => {
  expect(submitValues(buildIngredientValues({ unitText })).ingredients[0].unit).toBe(expected);
});

it.each([
  ['Rest for 10 minutes.', 600],
  ['Rest.', null],
  ['Rest the dough for 5 minutes.', 420],
])('times the edited step "%s" at %s seconds', (text, expected) => {
  const step = { rowId: 'step', text, initial: { text: 'Rest for 5 minutes.', timerSeconds: 420 } };

  expect(submitValues(buildValues({ steps: [step] })).steps[0].timerSeconds).toBe(expected);
});

it('saves a range as its lower bound, with the range in the note', () => {
  const values = buildIngredientValues({ quantityText: '2-3', unitText: 'tsp', note: 'fine' });

  expect(submitValues(values).ingredients[0]).toMatchObject({ quantity: 2, note: '2-3 tsp, fine' });
});

it('counts a range toward the length of the note', () => {
  const values = buildIngredientValues({ quantityText: '2-3', note: 'a'.repeat(200) });

  expect(getErrorPaths(values)).toEqual(['ingredients.0.note']);
});

it('omits blank rows', () => {
  const values = buildValues({
    ingredients: [parseIngredientRow('', 'en')],
    steps: [parseStepRow(' ', 'en')],
  });

  expect(submitValues(values)).toMatchObject({ ingredients: [], steps: [] });
});

it('saves the tags that are still in the input, without duplicates', () => {
  const values = buildValues({ tags: ['Quick'], tagInput: 'quick, #Sunday ,' });

  expect(submitValues(values).tags).toEqual(['Quick', 'Sunday']);
});

it('counts an emoji as one character', () => {
  expect(getErrorPaths(buildValues({ title: '🥞'.repeat(120) }))).toEqual([]);
});

it('keeps all the text of a long step that becomes an ingredient', () => {
  const text = 'Stir and taste. '.repeat(40);

  expect(parseIngredientRow(text, 'en').name).toBe(text);
});

it.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['a long title', { title: 'a'.repeat(121) }, 'title'],
  ['fractional minutes', { prepMin: '1.5' }, 'prepMin'],
  ['negative minutes', { prepMin: '-5' }, 'prepMin'],
  ['more than a week of minutes', { cookMin: '10081' }, 'cookMin'],
  ['a long tag', { tagInput: 'a'.repeat(25) }, 'tagInput'],
  ['an 11th tag', { tags: [...'abcdefghij'], tagInput: 'k' }, 'tagInput'],
  ['a long step', { steps: [parseStepRow('a'.repeat(1001), 'en')] }, 'steps.0.text'],
  ['a 201st step', { steps: Array(201).fill(parseStepRow('Mix.', 'en')) }, 'steps.200.text'],
  [
    'a 201st ingredient',
    { ingredients: Array(201).fill(parseIngredientRow('salt', 'en')) },
    'ingredients.200.name',
  ],
])('rejects %s', (_name, overrides, expectedPath) => {
  expect(getErrorPaths(buildValues(overrides))).toEqual([expectedPath]);
});

it.each([
  ['quantityText', 'lots'],
  ['quantityText', '0'],
  ['quantityText', '-2'],
  ['quantityText', '1/0'],
  ['quantityText', '3-2'],
  ['quantityText', '1000001'],
  ['unitText', 'a'.repeat(25)],
  ['name', ''],
  ['name', 'a'.repeat(121)],
  ['note', 'a'.repeat(201)],
])('rejects an ingredient whose %s is "%s"', (field, text) => {
  expect(getErrorPaths(buildIngredientValues({ quantityText: '1', [field]: text }))).toEqual([
    `ingredients.0.${field}`,
  ]);
});

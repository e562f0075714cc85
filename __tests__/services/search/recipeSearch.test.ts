import fc from 'fast-check';
import { recipeRecordType } from '../../../src/services/recipes/recipeRecordType';
import { searchRecipes } from '../../../src/services/search/recipeSearch';
import { applyServerCopy } from '../../../src/services/sync/localRecords';
import { buildIngredient, buildRecipe } from '../../support/factories';
import { openTestDatabase, seedRecords } from '../../support/testDatabase';

/** Returns one line per result: its group, and its snippet with the matches in brackets. */
async function listResults(database, query: string) {
  const groups = await searchRecipes(database, query, 10);
  return groups.flatMap(({ field, results }) =>
    results.map(({ snippet }) => {
      const segments = snippet.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text));
      return `${field}: ${segments.join('')}`;
    })
  );
}

it('groups results by title, ingredient, tag and transcript', async () => {
  const database = await openTestDatabase([
    buildRecipe({ transcript: 'Mum adds cumin too.' }),
    buildRecipe({ ingredients: [buildIngredient({ name: 'cumin', note: 'ground' })] }),
    buildRecipe({ tags: ['dinner', 'with cumin'] }),
    buildRecipe({ title: 'Cumin lamb' }),
  ]);

  expect(await listResults(database, 'cumin')).toEqual([
    'title: [Cumin] lamb',
    'ingredient: [cumin], ground',
    'tag: with [cumin]',
    'transcript: Mum adds [cumin] too.',
  ]);
});

it('lists a recipe that matches in several fields once', async () => {
  const database = await openTestDatabase([
    buildRecipe({ title: 'Egg curry', transcript: 'Boil the eggs.' }),
  ]);

  expect(await listResults(database, 'egg')).toEqual(['title: [Egg] curry']);
});

it.each([
  ['jamon', 'Croquetas de [Jamón]'],
  ['JAMÓN', '[jamon] toast'],
  ['jamon', '[Jamo\u0301n] toast'],
  ['griess', '[Grieß]brei'],
  ['oeuf', '🍳 [Œuf] cocotte'],
  ['golabki', '[Gołąbki]'],
  ['suppe', 'Kartoffel[suppe]'],
  ["mum's", '[Mum’s] pie'],
  ['mums curry', "[Mum's] [curry]"],
  ["mum's", '[Mums] pie'],
  ['oignon', 'Soupe à l’[oignon]'],
  ['p', '[P]lum and apple [p]ie'],
  ['ei', 'Fleisch mit [Ei]'],
  ['番茄', '家常[番茄]炒蛋'],
  ['蛋', '番茄炒[蛋]'],
  ['찌개', '김치[찌개]'],
  ['all-purpose', '[All-purpose] dough'],
  ['all purpose', '[All]-[purpose] dough'],
  ['70%', '[70%] brownies'],
  ['%', '70[%] brownies'],
  ['"best"', 'The ["best"] stew'],
  ['mac AND cheese', '[Mac] [and] [cheese]'],
  ['  rice, chicken ', '[Chicken] with [rice]'],
])('finds %j and highlights %j', async (query, expectedSnippet) => {
  const title = expectedSnippet.replace(/[[\]]/g, '');
  const database = await openTestDatabase([buildRecipe({ title })]);

  expect(await listResults(database, query)).toEqual([`title: ${expectedSnippet}`]);
});

it.each(['', ' ', '%', '_', '"', 'pan*', 'stew OR pancakes', 'title:pancakes', '\0'])(
  'finds nothing for %j, which is not an operator',
  async (query) => {
    const database = await openTestDatabase([buildRecipe({ title: 'Pancakes' })]);

    expect(await listResults(database, query)).toEqual([]);
  }
);

it('finds terms that are in different fields', async () => {
  const database = await openTestDatabase([buildRecipe({ title: 'Pancakes' })]);

  expect(await listResults(database, 'pancakes flour')).toEqual(['ingredient: [flour]']);
});

it('shortens a long transcript to whole words around the match', async () => {
  const filler = 'stir gently '.repeat(40);
  const database = await openTestDatabase([
    buildRecipe({ transcript: `${filler}cumin ${filler}` }),
  ]);

  const [result] = await listResults(database, 'cumin');

  expect(result).toMatch(/^transcript: …((stir|gently) ){1,5}\[cumin\]( stir| gently){1,15}…$/);
});

it('reports that a group has more results than the limit', async () => {
  const database = await openTestDatabase([buildRecipe(), buildRecipe(), buildRecipe()]);

  const [group] = await searchRecipes(database, 'pancakes', 2);

  expect(group.results).toHaveLength(2);
  expect(group.hasMore).toBe(true);
});

it('finds an edited recipe by its new title only', async () => {
  const recipe = buildRecipe({ title: 'Pancakes' });
  const database = await openTestDatabase([recipe]);

  await seedRecords(database, recipeRecordType, [{ ...recipe, title: 'Waffles' }]);

  expect(await listResults(database, 'pancakes')).toEqual([]);
  expect(await listResults(database, 'waffles')).toEqual(['title: [Waffles]']);
});

it('does not find a deleted recipe', async () => {
  const recipe = buildRecipe({ title: 'Pancakes' });
  const database = await openTestDatabase([recipe]);

  await applyServerCopy(database, recipeRecordType, recipe.id, null);

  expect(await listResults(database, 'pancakes')).toEqual([]);
});

it('finds a recipe by its exact title, whatever characters it has', async () => {
  const recipe = buildRecipe();
  const database = await openTestDatabase();

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const title = `Stew${text}`;
      await seedRecords(database, recipeRecordType, [{ ...recipe, title }]);

      const [group] = await searchRecipes(database, title, 1);

      expect(group.results[0].snippet.map((segment) => segment.text).join('')).toBe(title);
    }),
    { seed: 1 }
  );
});

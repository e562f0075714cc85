import fc from 'fast-check';
import { ARCHIVE_LIMITS } from '../../../src/services/archive/archiveLimits';
import {
  buildRecipeNode,
  buildZip,
  encodeJson,
  PHOTO_BYTES,
  readArchiveBytes,
} from '../../support/archiveFactories';

const RECIPE = buildRecipeNode();
const RECIPE_JSON = JSON.stringify(RECIPE);
const FIELD_OFFSETS = { flags: 8, size: 24 };

/** Overwrites four bytes of every central directory record. */
function patchDirectory(zip: Buffer, field: keyof typeof FIELD_OFFSETS, value: number) {
  const signature = 'PK\x01\x02';
  for (
    let offset = zip.indexOf(signature);
    offset >= 0;
    offset = zip.indexOf(signature, offset + 1)
  ) {
    zip.writeUInt32LE(value, offset + FIELD_OFFSETS[field]);
  }
  return zip;
}

it.each([
  ['an array', encodeJson([{ '@type': 'WebSite' }, RECIPE])],
  ['@graph', encodeJson({ '@graph': [{ '@type': 'Person', name: 'Kim' }, RECIPE] })],
  ['mainEntity', encodeJson({ '@type': 'WebPage', mainEntity: RECIPE })],
  ['a wrapper object', encodeJson({ recipes: [RECIPE] })],
  ['a node of several types', encodeJson({ ...RECIPE, '@type': ['NewsArticle', 'Recipe'] })],
  ['a file with a byte-order mark', Buffer.from(`\ufeff${RECIPE_JSON}`)],
  ['a zip with macOS metadata', buildZip({ 'a.JSON': RECIPE, '__MACOSX/._a.JSON': PHOTO_BYTES })],
  ['a nested zip', buildZip({ '1.zip': buildZip({ 'recipe.json': RECIPE }) })],
])('finds the recipe in %s', async (_shape, bytes) => {
  expect(await readArchiveBytes(bytes)).toMatchObject({
    candidates: [{ content: { title: 'Tomato soup' } }],
    omissions: [],
  });
});

it.each([
  ['Nextcloud Cookbook', { 'Soup/recipe.json': RECIPE, 'Soup/full.jpg': PHOTO_BYTES }],
  ['Mealie', { 'soup/soup.json': RECIPE, 'soup/images/original.webp': PHOTO_BYTES }],
  ['Tandoor', { '1.zip': buildZip({ 'recipe.json': RECIPE, 'image.png': PHOTO_BYTES }) }],
  ['equal file names', { 'soup.json': RECIPE, 'soup.jpg': PHOTO_BYTES }],
  [
    'a relative path',
    { 'a.json': { ...RECIPE, image: [{ url: './b/c.jpg' }] }, 'b/c.jpg': PHOTO_BYTES },
  ],
  [
    'a data URL',
    { 'a.json': { ...RECIPE, image: `data:image/png;base64,${btoa('photo content')}` } },
  ],
])('finds the photo in the layout of %s', async (_layout, files) => {
  const { candidates } = await readArchiveBytes(buildZip(files));

  expect([...(await candidates[0].photo.readContent())]).toEqual([...PHOTO_BYTES]);
});

it('gives no recipe a photo that could belong to another', async () => {
  const zip = buildZip({ 'a.json': RECIPE, 'b.json': RECIPE, 'image.jpg': PHOTO_BYTES });

  expect((await readArchiveBytes(zip)).candidates).toMatchObject([
    { photo: null },
    { photo: null },
  ]);
});

it.each([
  ['unreadable', 'b.json', Buffer.from('{"name":')],
  ['notRecipe', 'b.json', { theme: 'dark' }],
  ['empty', 'Air', { '@type': 'Recipe', name: 'Air' }],
  ['tooLong', 'Tomato soup', { ...RECIPE, recipeIngredient: Array(201).fill('1 egg') }],
  ['unreadable', 'Tomato soup', { ...RECIPE, tellspoon: { version: 1, content: {} } }],
])('reports the reason %s for %s, and reads the other files', async (reason, name, content) => {
  const { candidates, omissions } = await readArchiveBytes(
    buildZip({ 'a.json': RECIPE, 'b.json': content })
  );

  expect(candidates).toHaveLength(1);
  expect(omissions).toEqual([{ name, reason }]);
});

function buildRecipeZip(fileCount = 1, extension = 'json') {
  const paths = Array.from({ length: fileCount }, (_value, index) => `${index}.${extension}`);
  return buildZip(Object.fromEntries(paths.map((path) => [path, RECIPE])));
}

it.each([
  ['an empty file', 'invalidJson', () => Buffer.alloc(0)],
  ['truncated JSON', 'invalidJson', () => Buffer.from(RECIPE_JSON.slice(0, -9))],
  ['Latin-1 text', 'invalidEncoding', () => Buffer.from('{"name":"Crêpes"}', 'latin1')],
  ['JSON without a recipe', 'noRecipes', () => encodeJson({ '@type': 'Person' })],
  ['a zip without JSON', 'noRecipes', () => buildZip({ 'a.jpg': PHOTO_BYTES })],
  ['a truncated zip', 'damagedZip', () => buildRecipeZip().subarray(0, -30)],
  ['an encrypted zip', 'unsupportedZip', () => patchDirectory(buildRecipeZip(), 'flags', 1)],
  [
    'an entry that exceeds its declared size',
    'damagedZip',
    () => patchDirectory(buildRecipeZip(), 'size', 10),
  ],
  ['oversized JSON', 'fileTooLarge', () => Buffer.alloc(ARCHIVE_LIMITS.entryBytes + 1)],
  [
    'an oversized entry',
    'expansionTooLarge',
    () => patchDirectory(buildRecipeZip(), 'size', ARCHIVE_LIMITS.entryBytes + 1),
  ],
  [
    'too much JSON in total',
    'expansionTooLarge',
    () => patchDirectory(buildRecipeZip(5), 'size', ARCHIVE_LIMITS.entryBytes),
  ],
  [
    'too much content in total',
    'expansionTooLarge',
    () => patchDirectory(buildRecipeZip(3, 'jpg'), 'size', ARCHIVE_LIMITS.zipBytes / 2),
  ],
  [
    'too many recipes',
    'tooManyRecipes',
    () => encodeJson(Array(ARCHIVE_LIMITS.recipeCount + 1).fill(RECIPE)),
  ],
  ['a later format', 'newerVersion', () => encodeJson({ ...RECIPE, tellspoon: { version: 2 } })],
])('rejects %s as %s', async (_description, reason, buildBytes) => {
  await expect(readArchiveBytes(buildBytes())).rejects.toMatchObject({ reason });
});

it('reads a recipe whose properties hold any JSON values', async () => {
  const names = [
    'name',
    'image',
    'recipeYield',
    'prepTime',
    'keywords',
    'inLanguage',
    'dateCreated',
    'url',
    'recipeIngredient',
  ];
  const fieldsArbitrary = fc.dictionary(
    fc.constantFrom(...names),
    fc.jsonValue({ stringUnit: 'binary-ascii', maxDepth: 2 })
  );

  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async (fields) => {
      const { candidates } = await readArchiveBytes(encodeJson(buildRecipeNode(fields)));
      expect(candidates).toHaveLength(1);
    }),
    { numRuns: 500, seed: 1 }
  );
});

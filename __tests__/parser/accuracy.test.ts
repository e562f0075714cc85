import {
  getLanguageSubtag,
  listCorpusPaths,
  readJsonLines,
  type CorpusRecipe,
} from '../../benchmarks/parser/corpus';
import { measureAccuracy } from '../../benchmarks/parser/metrics';
import { detectLanguage, formatRecipeText, parseTranscript } from '../../src/parser';

const recipes = listCorpusPaths().flatMap((filePath) => readJsonLines<CorpusRecipe>(filePath));
const accuracy = measureAccuracy(recipes);

it.each([
  ['ingredientF1', 0.985],
  ['timerF1', 0.996],
  ['titleAccuracy', 0.95],
  ['exactCardShare', 0.78],
] as const)('keeps %s on the corpus at %s or above', (metric, minimum) => {
  expect(accuracy[metric]).toBeGreaterThanOrEqual(minimum);
});

it.each([...new Set(recipes.map(getLanguageSubtag))])(
  'keeps ingredient F1 in %s at 0.98 or above',
  (subtag) => {
    const group = recipes.filter((recipe) => getLanguageSubtag(recipe) === subtag);

    expect(measureAccuracy(group).ingredientF1).toBeGreaterThanOrEqual(0.98);
  }
);

it('reads the shared text of every corpus card back in its detected language', () => {
  for (const { transcript, language } of recipes) {
    const card = parseTranscript(transcript, language);
    const text = formatRecipeText({ ...card, language });

    expect(parseTranscript(text, detectLanguage(text) ?? '')).toEqual({
      ...card,
      unusedSpans: [],
      clockTimeSpans: expect.any(Array),
    });
  }
});

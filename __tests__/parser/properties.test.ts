import fc from 'fast-check';
import { listCorpusPaths, readJsonLines, type CorpusRecipe } from '../../benchmarks/parser/corpus';
import {
  formatQuantity,
  formatRecipeText,
  parseQuantity,
  parseTranscript,
  UNIT_IDS,
  type ParsedRecipe,
} from '../../src/parser';
import { LIMITS } from '../../src/utils/limits';

const OPTIONS = { seed: 1, numRuns: 500 };
const corpusWords = listCorpusPaths()
  .flatMap((filePath) => readJsonLines<CorpusRecipe>(filePath))
  .flatMap(({ transcript }) => transcript.split(' '));

const language = fc.constantFrom('en', 'es', 'fr', 'de', 'it', 'pt', 'ja');
const corpusWord = fc.nat(corpusWords.length - 1).map((index) => corpusWords[index] ?? '');
const edgeCaseWord = fc.constantFrom(
  '\n',
  '\n- ',
  '\n1. ',
  '\nIngredients\n',
  '(',
  ')',
  '“',
  '”',
  '0',
  '1/0',
  '9'.repeat(400),
  'g',
  'min',
  '⏱ 99:99:99',
  'constructor',
  '😀'
);
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .array(fc.oneof(corpusWord, corpusWord, edgeCaseWord), { maxLength: 120, size: 'max' })
    .map((words) => words.join(' '))
);

function createPhrase(maxWordCount: number) {
  return fc
    .array(corpusWord, { minLength: 1, maxLength: maxWordCount })
    .map((words) => words.join(' '));
}

function expectInRange(value: number | null, minimum: number, maximum: number) {
  expect(value ?? minimum).toBeGreaterThanOrEqual(minimum);
  expect(value ?? minimum).toBeLessThanOrEqual(maximum);
}

function expectTextLength(text: string | null, maxLength: number) {
  expectInRange(text === null ? null : Array.from(text.trim()).length, 1, maxLength);
}

function expectWithinLimits(card: ParsedRecipe) {
  expectTextLength(card.title, LIMITS.titleLength);
  expectInRange(card.servings, 1, LIMITS.servings);
  expectInRange(card.prepMin, 0, LIMITS.durationMinutes);
  expectInRange(card.cookMin, 0, LIMITS.durationMinutes);
  expectInRange(card.ingredients.length, 0, LIMITS.ingredientCount);
  expectInRange(card.steps.length, 0, LIMITS.stepCount);
  for (const { quantity, unit, name, note } of card.ingredients) {
    expectInRange(quantity, Number.MIN_VALUE, LIMITS.quantity);
    expectTextLength(unit, LIMITS.unitLength);
    expectTextLength(name, LIMITS.ingredientNameLength);
    expectTextLength(note, LIMITS.ingredientNoteLength);
  }
  for (const { text, timerSeconds } of card.steps) {
    expectTextLength(text, LIMITS.stepTextLength);
    expectInRange(timerSeconds, 1, LIMITS.timerSeconds);
  }
}

it('gives a card within the limits for any text', () => {
  fc.assert(
    fc.property(anyText, language, (text, tag) => expectWithinLimits(parseTranscript(text, tag))),
    OPTIONS
  );
});

it.each(['a', '😀', 'Mix. ', 'boil 5 minutes ', '2 g salt, ', '- 1 egg\n', 'stir the soup and '])(
  'gives a card within the limits for "%s" repeated up to the transcript limit',
  (pattern) => {
    expectWithinLimits(parseTranscript(''.padEnd(LIMITS.transcriptLength, pattern), 'en'));
  }
);

it('keeps the text of the steps past the step limit', () => {
  const { steps } = parseTranscript('Stir the pot. '.repeat(1400), 'en');

  expect(steps.map(({ text }) => text).join(' ')).toBe('Stir the pot. '.repeat(1400).trim());
});

it('reports the ingredients past the row limit as unused', () => {
  const text = `Soup\nIngredients\n${'- 1 egg\n'.repeat(LIMITS.ingredientCount)}- 2 leeks`;

  expect(parseTranscript(text, 'en').unusedSpans).toEqual([
    { start: text.indexOf('- 2 leeks'), end: text.length },
  ]);
});

it('reports unused spans in order, inside the text and without overlap', () => {
  fc.assert(
    fc.property(anyText, language, (text, tag) => {
      const { unusedSpans } = parseTranscript(text, tag);
      const offsets = [0, ...unusedSpans.flatMap(({ start, end }) => [start, end]), text.length];

      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    OPTIONS
  );
});

it('writes any quantity as a number within 1% of it', () => {
  const quantity = fc.double({ min: 1e-6, max: LIMITS.quantity, noNaN: true });
  fc.assert(
    fc.property(quantity, fc.constantFrom(...UNIT_IDS), language, (value, unit, tag) => {
      const displayed = parseQuantity(formatQuantity(value, unit, tag), tag) ?? 0;

      expectInRange(displayed / value, 0.989, 1.011);
    }),
    OPTIONS
  );
});

it('reads any shared card back as the same card', () => {
  const ingredient = fc.record({
    quantity: fc.option(fc.integer({ min: 1, max: 16_000 }).map((count) => count / 16)),
    unit: fc.option(fc.constantFrom(...UNIT_IDS, 'scoops')),
    name: createPhrase(4),
    note: fc.option(createPhrase(4)),
  });
  const step = fc.record({
    text: fc
      .array(createPhrase(12), { minLength: 1, maxLength: 2 })
      .map((lines) => lines.join('\n')),
    timerSeconds: fc.option(fc.integer({ min: 1, max: LIMITS.timerSeconds })),
  });
  const card = fc.record({
    title: createPhrase(4),
    servings: fc.option(fc.integer({ min: 1, max: LIMITS.servings })),
    prepMin: fc.option(fc.nat(LIMITS.durationMinutes)),
    cookMin: fc.option(fc.nat(LIMITS.durationMinutes)),
    tags: fc.subarray(['quick', 'sin gluten']),
    ingredients: fc.array(ingredient),
    steps: fc.array(step),
  });
  fc.assert(
    fc.property(card, language, (expected, tag) => {
      const text = formatRecipeText({ ...expected, language: tag });

      expect(parseTranscript(text, tag)).toMatchObject(expected);
    }),
    OPTIONS
  );
});

import { parseTimerSeconds, parseTranscript } from '../../../src/parser';
import { listIngredients, listStepTexts } from '../summaries';

const TRANSCRIPT =
  "oggi preparo la frittata di zucchine per due taglio tre zucchine e le rosolo con un filo d'olio poi unisco quattro uova";

it.each([
  ['duecentocinquanta grammi di farina 00', '250 g farina 00'],
  ['un etto e mezzo di speck', '150 g speck'],
  ["uno spicchio d'aglio", '1 clove aglio'],
  ['mezza dozzina di uova', '6 uova'],
  ['sale quanto basta', 'sale (quanto basta)'],
  ['quattro, anzi no, cinque tuorli', '5 tuorli'],
])('reads "%s" as %s', (phrase, expected) => {
  expect(listIngredients(`Servono ${phrase}.`, 'it')).toEqual([expected]);
});

it.each([
  ["mezz'ora", 1800],
  ["un'ora e mezza", 5400],
  ['dai 12 ai 15 minuti', 720],
])('reads "%s" as %i seconds', (text, expected) => {
  expect(parseTimerSeconds(text, 'it')).toBe(expected);
});

it('finds the title and the servings in unpunctuated speech', () => {
  expect(parseTranscript(TRANSCRIPT, 'it')).toMatchObject({
    title: 'Frittata di zucchine',
    servings: 2,
  });
});

it('finds each ingredient once in unpunctuated speech', () => {
  expect(listIngredients(TRANSCRIPT, 'it')).toEqual(['3 zucchine', '1 drizzle olio', '4 uova']);
});

it('splits unpunctuated speech into steps', () => {
  expect(listStepTexts(TRANSCRIPT, 'it')).toEqual([
    "Taglio tre zucchine e le rosolo con un filo d'olio.",
    'Poi unisco quattro uova.',
  ]);
});

it('reads a digit after a kilo as tenths', () => {
  expect(listIngredients('Arrosto. Un chilo e due di manzo.', 'it')).toEqual(['1.2 kg manzo']);
});

import { parseTimerSeconds, parseTranscript } from '../../../src/parser';
import { listIngredients, listStepTexts } from '../summaries';

const TRANSCRIPT =
  'Linsensuppe für vier Personen man braucht 250 g Tellerlinsen und 100 g Speck den Speck in der Pfanne anbraten die Linsen dazugeben und mit Salz würzen';

it.each([
  ['zweihundertfünfzig Gramm Mehl', '250 g Mehl'],
  ['einen Viertelliter Milch', '0.25 l Milch'],
  ['eineinhalb Kilo Marillen', '1.5 kg Marillen'],
  ['20 Deka Topfen', '200 g Topfen'],
  ['1.000 g Äpfel', '1000 g Äpfel'],
  ['etwas Walnussöl', 'Walnussöl'],
])('reads "%s" as %s', (phrase, expected) => {
  expect(listIngredients(`Du brauchst ${phrase}.`, 'de')).toEqual([expected]);
});

it.each([
  ['eine Dreiviertelstunde', 2700],
  ['zweieinhalb Stunden', 9000],
  ['fünfundzwanzig Minuten', 1500],
])('reads "%s" as %i seconds', (text, expected) => {
  expect(parseTimerSeconds(text, 'de')).toBe(expected);
});

it('finds the title and the servings in unpunctuated speech', () => {
  expect(parseTranscript(TRANSCRIPT, 'de')).toMatchObject({ title: 'Linsensuppe', servings: 4 });
});

it('finds each ingredient once in unpunctuated speech', () => {
  expect(listIngredients(TRANSCRIPT, 'de')).toEqual(['250 g Tellerlinsen', '100 g Speck', 'Salz']);
});

it('splits unpunctuated speech into steps', () => {
  expect(listStepTexts(TRANSCRIPT, 'de')).toEqual([
    'Den Speck in der Pfanne anbraten.',
    'Die Linsen dazugeben und mit Salz würzen.',
  ]);
});

import { parseTimerSeconds, parseTranscript } from '../../../src/parser';
import { listIngredients, listStepTexts } from '../summaries';

const TRANSCRIPT =
  'hoje eu vou ensinar farofa de ovo pra duas pessoas derrete uma colher de manteiga na frigideira aí junta três ovos e mexe por dois minutos';

it.each([
  ['uma xícara e meia de açúcar', '1.5 cup açúcar'],
  ['duas chávenas de arroz', '2 cup arroz'],
  ['duas colheres de chá de sal', '2 tsp sal'],
  ['duzentos e cinquenta gramas de fubá', '250 g fubá'],
  ['uma mão-cheia de nozes', '1 handful nozes'],
  ['dois, não, desculpa, três dentes de alho', '3 clove alho'],
])('reads "%s" as %s', (phrase, expected) => {
  expect(listIngredients(`Vai precisar de ${phrase}.`, 'pt')).toEqual([expected]);
});

it.each([
  ['meia hora', 1800],
  ['um quarto de hora', 900],
  ['5 minutinhos', 300],
])('reads "%s" as %i seconds', (text, expected) => {
  expect(parseTimerSeconds(text, 'pt')).toBe(expected);
});

it('finds the title and the servings in unpunctuated speech', () => {
  expect(parseTranscript(TRANSCRIPT, 'pt')).toMatchObject({ title: 'Farofa de ovo', servings: 2 });
});

it('finds each ingredient once in unpunctuated speech', () => {
  expect(listIngredients(TRANSCRIPT, 'pt')).toEqual(['1 tbsp manteiga', '3 ovos']);
});

it('splits unpunctuated speech into steps', () => {
  expect(listStepTexts(TRANSCRIPT, 'pt')).toEqual([
    'Derrete uma colher de manteiga na frigideira.',
    'Aí junta três ovos e mexe por dois minutos.',
  ]);
});

import { parseTimerSeconds, parseTranscript } from '../../../src/parser';
import { listIngredients, listStepTexts } from '../summaries';

const TRANSCRIPT =
  'hoy vamos a hacer sopa de ajo para dos doras seis dientes de ajo en aceite luego añádele un litro de caldo y cuécelo diez minutos removiendo';

it.each([
  ['1,25 litros de caldo', '1.25 l caldo'],
  ['180 grs de lentejas', '180 g lentejas'],
  ['litro y medio de leche', '1.5 l leche'],
  ['una cucharada rasa de harina', '1 tbsp harina (rasa)'],
  ['una rama de canela', '1 stick canela'],
  ['tres, no, perdón, cuatro jitomates en cubos', '4 jitomates (en cubos)'],
])('reads "%s" as %s', (phrase, expected) => {
  expect(listIngredients(`Necesitas ${phrase}.`, 'es')).toEqual([expected]);
});

it.each([
  ['tres cuartos de hora', 2700],
  ['hora y media', 5400],
  ['a fuego medio una hora', 3600],
])('reads "%s" as %i seconds', (text, expected) => {
  expect(parseTimerSeconds(text, 'es')).toBe(expected);
});

it('finds the title and the servings in unpunctuated speech', () => {
  expect(parseTranscript(TRANSCRIPT, 'es')).toMatchObject({ title: 'Sopa de ajo', servings: 2 });
});

it('finds each ingredient once in unpunctuated speech', () => {
  expect(listIngredients(TRANSCRIPT, 'es')).toEqual(['6 clove ajo', 'aceite', '1 l caldo']);
});

it('splits unpunctuated speech into steps', () => {
  expect(listStepTexts(TRANSCRIPT, 'es')).toEqual([
    'Doras seis dientes de ajo en aceite.',
    'Luego añádele un litro de caldo y cuécelo diez minutos removiendo.',
  ]);
});

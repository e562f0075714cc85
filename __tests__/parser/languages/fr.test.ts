import { parseTimerSeconds, parseTranscript } from '../../../src/parser';
import { listIngredients, listStepTexts } from '../summaries';

const TRANSCRIPT =
  "alors ma soupe à l'oignon pour quatre tu fais revenir six oignons dans du beurre ensuite euh tu verses un litre de bouillon";

it.each([
  ['une cuillère à soupe d’huile d’olive', '1 tbsp huile d’olive'],
  ['quatre-vingt-dix grammes de sucre', '90 g sucre'],
  ['septante grammes de beurre mou', '70 g beurre (mou)'],
  ['un demi-litre de lait', '0.5 l lait'],
  ['deux branches de thym', '2 sprig thym'],
  ['cinq non attends six pommes', '6 pommes'],
])('reads "%s" as %s', (phrase, expected) => {
  expect(listIngredients(`Il faut ${phrase}.`, 'fr')).toEqual([expected]);
});

it.each([
  ['1h30', 5400],
  ["un quart d'heure", 900],
  ['une vingtaine de minutes', 1200],
])('reads "%s" as %i seconds', (text, expected) => {
  expect(parseTimerSeconds(text, 'fr')).toBe(expected);
});

it('finds the title and the servings in unpunctuated speech', () => {
  expect(parseTranscript(TRANSCRIPT, 'fr')).toMatchObject({
    title: "Soupe à l'oignon",
    servings: 4,
  });
});

it('finds each ingredient once in unpunctuated speech', () => {
  expect(listIngredients(TRANSCRIPT, 'fr')).toEqual(['6 oignons', 'beurre', '1 l bouillon']);
});

it('splits unpunctuated speech into steps', () => {
  expect(listStepTexts(TRANSCRIPT, 'fr')).toEqual([
    'Tu fais revenir six oignons dans du beurre.',
    'Ensuite tu verses un litre de bouillon.',
  ]);
});

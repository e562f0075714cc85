import { detectLanguage, getRecognitionHints, isFullyParsedLanguage } from '../../../src/parser';

it.each([
  ['en-US', true],
  ['pt_BR', true],
  ['DE', true],
  ['ja-JP', false],
  ['', false],
])('isFullyParsedLanguage("%s") is %s', (language, expected) => {
  expect(isFullyParsedLanguage(language)).toBe(expected);
});

it('offers recognition hints in the language', () => {
  expect(getRecognitionHints('de-AT')).toContain('Esslöffel');
});

it('offers no recognition hints for a language without a lexicon', () => {
  expect(getRecognitionHints('ja-JP')).toEqual([]);
});

it.each([
  ['Mix the flour with two eggs', 'en'],
  ['Mezcla la harina con dos huevos', 'es'],
  ['Mélangez la farine avec deux œufs', 'fr'],
  ['Das Mehl mit zwei Eiern verrühren', 'de'],
  ['Mescola la farina con due uova', 'it'],
  ['Misture a farinha com dois ovos', 'pt'],
  ['Meng de bloem met twee eieren', null],
  ['小麦粉と卵を混ぜます', null],
  ['', null],
])('detects the language of "%s" as %s', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

import { getLanguageName } from '../../src/utils/languageNames';

it.each([
  ['es-419', 'Spanish (Latin America)'],
  ['cmn-Hant-TW', 'Mandarin (Taiwan)'],
  ['ja-JP', 'Japanese'],
  ['xx-YY', 'xx-YY'],
])('names %s "%s"', (tag, expected) => {
  expect(getLanguageName(tag)).toBe(expected);
});

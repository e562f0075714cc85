import { findClosestLanguage } from '../../src/utils/languageTags';

const CANDIDATES = ['cmn-Hans-CN', 'de-AT', 'de-DE', 'en-AU', 'en-GB', 'en-US', 'pt-BR'];

it.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
  ['de-LU', 'de-DE'],
  ['pt-AO', 'pt-BR'],
  ['zh-CN', 'cmn-Hans-CN'],
  ['is-IS', undefined],
])('finds the closest language to %s: %s', (tag, expected) => {
  expect(findClosestLanguage(tag, CANDIDATES)).toBe(expected);
});

import { suggestHandle } from '../../../src/components/auth/suggestHandle';

it.each([
  ['Nina Pérez', 'nina_perez'],
  ['Søren Groß', 'soren_gross'],
  ['Łukasz', 'lukasz'],
  ['  Anne-Marie ', 'anne_marie'],
  ['Maximiliana Featherstonehaugh', 'maximiliana_feathers'],
  ['美咲', ''],
])('suggests for %j the handle %j', (displayName, expected) => {
  expect(suggestHandle(displayName)).toBe(expected);
});

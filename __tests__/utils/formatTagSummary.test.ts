import { formatTagSummary } from '../../src/utils/formatTagSummary';

it.each([
  [[], ''],
  [['dinner', 'quick', 'fish'], 'dinner, quick, fish'],
  [['dinner', 'quick', 'vegetarian', 'soup'], 'dinner, quick +2'],
  [['for very special guests', 'winter'], 'for very special guests +1'],
])('summarizes %j as "%s"', (tags, expectedSummary) => {
  expect(formatTagSummary(tags)).toBe(expectedSummary);
});

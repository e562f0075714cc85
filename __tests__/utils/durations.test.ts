import { formatCountdown, formatDuration, formatTotalTime } from '../../src/utils/durations';

it.each([
  [45, '45 sec'],
  [90, '1 min 30 sec'],
  [180, '3 min'],
  [5400, '1 h 30 min'],
  [86_400, '24 h'],
])('formats a duration of %i seconds as "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [0, '0:00'],
  [65, '1:05'],
  [3599, '59:59'],
  [3605, '1:00:05'],
  [86_460, '24:01:00'],
])('formats a countdown of %i seconds as "%s"', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

it.each([
  [15, 60, '1 h 15 min'],
  [null, 20, '20 min'],
  [0, 0, null],
  [null, null, null],
])('formats prepMin %s and cookMin %s as the total %s', (prepMin, cookMin, expectedText) => {
  expect(formatTotalTime({ prepMin, cookMin })).toBe(expectedText);
});

import {
  getReachedLimit,
  getRemainingTrialDayCount,
  getRemainingRecipeCount,
  getTier,
} from '../../src/utils/entitlements';

const now = new Date('2027-02-10T12:00:00Z');

it.each([
  ['free', null, 'free'],
  ['trial', '2027-02-10T12:00:01Z', 'trial'],
  ['trial', '2027-02-10T12:00:00Z', 'free'],
  ['pro', '2027-02-10T08:00:00-05:00', 'pro'],
  ['pro', '2027-02-09T12:00:00Z', 'free'],
] as const)('getTier treats %s until %s as %s', (tier, tierExpiresAt, expected) => {
  expect(getTier({ tier, tierExpiresAt }, now)).toBe(expected);
});

it.each([
  ['2027-02-24T12:00:30Z', 14],
  ['2027-02-24T12:00:00Z', 14],
  ['2027-02-23T12:00:01Z', 14],
  ['2027-02-10T12:00:01Z', 1],
])('getRemainingTrialDayCount until %s is %i', (expiresAt, expected) => {
  expect(getRemainingTrialDayCount(expiresAt, now)).toBe(expected);
});

it.each([
  ['free', 18, 2],
  ['free', 34, 0],
  ['trial', 34, Infinity],
] as const)(
  'getRemainingRecipeCount on %s with %i recipes is %d',
  (tier, recipeCount, expected) => {
    expect(getRemainingRecipeCount(tier, recipeCount)).toBe(expected);
  }
);

it.each([
  ['dictate', 'free', 19, 19, null],
  ['dictate', 'free', 15, 20, 'dictationLimit'],
  ['dictate', 'free', 20, 0, 'recipeLimit'],
  ['dictate', 'free', 20, 20, 'dictationLimit'],
  ['add', 'free', 19, 20, null],
  ['add', 'free', 20, 0, 'recipeLimit'],
  ['add', 'free', 34, 0, 'recipeLimit'],
  ['dictate', 'trial', 34, 50, null],
  ['add', 'pro', 34, 50, null],
] as const)(
  'getReachedLimit for %s on %s with %i recipes and %i dictations is %s',
  (action, tier, recipeCount, dictationCount, expected) => {
    expect(getReachedLimit(action, tier, { recipeCount, dictationCount })).toBe(expected);
  }
);

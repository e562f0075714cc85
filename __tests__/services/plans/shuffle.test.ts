import fc from 'fast-check';
import { shuffleEntries } from '../../../src/services/plans/shuffle';
import type { PlanEntry } from '../../../src/types/plan';
import { listWeekDates } from '../../../src/utils/calendarDates';
import { buildPlanEntry } from '../../support/planFactories';

const DATES = listWeekDates('2027-02-08');

/** Weeks with few distinct recipes and few used days, in which many permutations change nothing. */
const weekArbitrary = fc
  .tuple(fc.subarray(DATES), fc.subarray(['soup', 'pie', 'stew', 'tart'], { minLength: 1 }))
  .chain(([dates, recipeIds]) => {
    const dayArbitrary = fc.array(fc.constantFrom(...recipeIds), { maxLength: 6 });
    return fc.tuple(...dates.map((date) => dayArbitrary.map((ids) => buildDay(date, ids))));
  })
  .map((days) => days.flat());

function buildDay(date: string, recipeIds: string[]) {
  return recipeIds.map((recipeId, position) => buildPlanEntry({ date, recipeId, position }));
}

function listRecipeIdsByDay(entries: PlanEntry[]) {
  return DATES.map((date) =>
    entries
      .filter((entry) => entry.date === date)
      .map((entry) => entry.recipeId)
      .sort()
  );
}

function assertForEveryShuffle(assertResult: (before: PlanEntry[], after: PlanEntry[]) => void) {
  fc.assert(
    fc.property(weekArbitrary, (entries) => {
      const shuffledEntries = shuffleEntries(entries);
      fc.pre(shuffledEntries !== null);
      assertResult(entries, shuffledEntries);
    }),
    { numRuns: 500 }
  );
}

it('keeps every entry and its recipe', () => {
  const listKeys = (entries: PlanEntry[]) =>
    entries.map(({ id, recipeId }) => id + recipeId).sort();

  assertForEveryShuffle((before, after) => expect(listKeys(after)).toEqual(listKeys(before)));
});

it('keeps the count of each day', () => {
  const countByDay = (entries: PlanEntry[]) => listRecipeIdsByDay(entries).map((ids) => ids.length);

  assertForEveryShuffle((before, after) => expect(countByDay(after)).toEqual(countByDay(before)));
});

it('gives at least one day different recipes', () => {
  assertForEveryShuffle((before, after) =>
    expect(listRecipeIdsByDay(after)).not.toEqual(listRecipeIdsByDay(before))
  );
});

it('shuffles exactly when swapping some two entries would change the week', () => {
  fc.assert(
    fc.property(weekArbitrary, (entries) => {
      const hasOtherArrangement = entries.some((first) =>
        entries.some((second) => first.date !== second.date && first.recipeId !== second.recipeId)
      );

      expect(shuffleEntries(entries) !== null).toBe(hasOtherArrangement);
    }),
    { numRuns: 500 }
  );
});

it('reaches all 5 other arrangements of 3 dishes on 3 days', () => {
  const entries = DATES.slice(0, 3).map((date) => buildPlanEntry({ date }));

  const arrangements = Array.from({ length: 500 }, () =>
    listRecipeIdsByDay(shuffleEntries(entries)!).join()
  );

  expect(new Set(arrangements).size).toBe(5);
});

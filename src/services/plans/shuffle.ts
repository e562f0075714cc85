import type { PlanEntry } from '../../types/plan';

/**
 * Permutes `entries` over their dates and positions, so that each day keeps its count and at least
 * one day gets different recipes. Returns null if no such permutation exists.
 */
export function shuffleEntries(entries: PlanEntry[]): PlanEntry[] | null {
  const dates = new Set(entries.map((entry) => entry.date));
  const recipeIds = new Set(entries.map((entry) => entry.recipeId));
  if (dates.size < 2 || recipeIds.size < 2) {
    return null;
  }

  // Rejection sampling keeps the result uniform among the permutations that change the week.
  let shuffledEntries: PlanEntry[];
  do {
    shuffledEntries = permuteEntries(entries);
  } while (getArrangementKey(shuffledEntries) === getArrangementKey(entries));
  return shuffledEntries;
}

function permuteEntries(entries: PlanEntry[]): PlanEntry[] {
  const remainingEntries = [...entries];
  return entries.flatMap(({ date, position }) => {
    const index = Math.floor(Math.random() * remainingEntries.length);
    return remainingEntries.splice(index, 1).map((entry) => ({ ...entry, date, position }));
  });
}

/** Equal for two weeks that have the same recipes on each day, in any order. */
function getArrangementKey(entries: PlanEntry[]): string {
  return entries
    .map(({ date, recipeId }) => `${date} ${recipeId}`)
    .sort()
    .join();
}

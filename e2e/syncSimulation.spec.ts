import { expect, test } from '@playwright/test';
import { runSimulation } from './syncSimulation/runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 4);

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three editors converge, lose no version without a notice and count each dictation once (seed ${seed})`, async () => {
    const { history, outcomes } = await runSimulation(seed, 3);

    for (const { handle, recipes, serverRecipes, syncStatus, quotaUsage } of outcomes) {
      const dictations = history.dictationHandles.filter((userHandle) => userHandle === handle);
      expect(syncStatus).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
      expect(new Set(recipes)).toEqual(new Set(serverRecipes));
      expect(quotaUsage.dictationCount).toBe(dictations.length);
    }

    const traceableTitles = new Set([
      ...history.replacedTitles,
      ...outcomes.flatMap((outcome) => outcome.recipes).map((recipe) => recipe.title),
      ...outcomes
        .flatMap((outcome) => outcome.notices)
        .filter((notice) => notice.kind === 'changedElsewhere')
        .map((notice) => notice.recipe.title),
    ]);
    expect(history.savedTitles.filter((title) => !traceableTitles.has(title))).toEqual([]);
  });

  test(`a single editor never sees a notice (seed ${seed})`, async () => {
    const { outcomes } = await runSimulation(seed, 1);

    for (const { syncStatus, notices } of outcomes) {
      expect(syncStatus).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
      expect(notices).toEqual([]);
    }
  });
}

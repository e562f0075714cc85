import { listWeekEntries } from '../../src/services/database/planRepository';
import type { PlanContext } from '../../src/services/plans/planChanges';
import { planRecordType } from '../../src/services/plans/planRecordType';
import type { PlanEntry } from '../../src/types/plan';
import type { Recipe } from '../../src/types/recipe';
import { formatDate } from '../../src/utils/calendarDates';
import { MONDAY } from './planFactories';
import { seedRecords } from './testDatabase';
import { startTestSession } from './testSession';

/** Starts a test session whose helpers default to the personal plan in the week of `MONDAY`. */
export async function startPlanSession(recipes: Recipe[], entries: PlanEntry[] = []) {
  const testSession = await startTestSession({ recipes });
  const { database, sync, userId } = testSession.session;
  await seedRecords(database, planRecordType, entries);

  function runAction<Result>(
    action: (context: PlanContext) => Promise<Result>,
    householdId: string | null = null
  ) {
    return sync.commitChanges((transaction) => action({ transaction, userId, householdId }));
  }

  function loadEntries(householdId: string | null = null) {
    return listWeekEntries(database, { householdId, startDate: MONDAY });
  }

  /** Returns a text such as "Mon Soup" for each entry. */
  async function describeWeek(householdId: string | null = null) {
    const weekEntries = await loadEntries(householdId);
    return weekEntries.map(
      ({ date, recipe }) => `${formatDate(date, 'shortWeekday')} ${recipe.title}`
    );
  }

  return { ...testSession, runAction, loadEntries, describeWeek };
}

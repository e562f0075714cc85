import type { CalendarDate, PlanEntry, PlanEntryWithRecipe } from '../../types/plan';
import { formatDate, formatWeekRange } from '../../utils/calendarDates';
import { createId } from '../../utils/ids';
import { ApiError } from '../api/apiError';
import { listDayEntries, listWeekEntries } from '../database/planRepository';
import { loadRecipe } from '../database/recipeRepository';
import { resolvePlannableRecipeId } from './householdSharing';
import {
  enqueuePlanChanges,
  getNextPosition,
  type PlanChanges,
  type PlanContext,
} from './planChanges';
import type { PlanMutation } from './planRecordType';
import { shuffleEntries } from './shuffle';

// Each action enqueues one mutation, and returns the inverse changes to pass to `undoAction`.

export async function addEntry(
  context: PlanContext,
  recipeId: string,
  date: CalendarDate
): Promise<PlanChanges> {
  const recipe = await loadRecipe(context.transaction, recipeId);
  if (recipe === null) {
    throw new ApiError('not_found', `Recipe ${recipeId} is not on this device.`);
  }
  if (recipe.rejectionReason !== null) {
    throw new ApiError(recipe.rejectionReason, `The server has rejected recipe ${recipeId}.`);
  }
  const entry = {
    id: createId(),
    recipeId: await resolvePlannableRecipeId(context, recipe),
    date,
    position: await loadNextPosition(context, date),
  };
  await enqueuePlanChanges(context, {
    added: [entry],
    rejectionText: `“${recipe.title}” could not be added to ${formatDate(date, 'full')}.`,
  });
  return { removedIds: [entry.id] };
}

export async function moveEntry(
  context: PlanContext,
  entry: PlanEntryWithRecipe,
  date: CalendarDate
): Promise<PlanChanges> {
  await enqueuePlanChanges(context, {
    moved: [{ id: entry.id, date, position: await loadNextPosition(context, date) }],
    rejectionText: `“${entry.recipe.title}” could not be moved to ${formatDate(date, 'full')}.`,
  });
  return { moved: [entry] };
}

export async function removeEntry(
  context: PlanContext,
  entry: PlanEntryWithRecipe
): Promise<PlanChanges> {
  await enqueuePlanChanges(context, {
    removedIds: [entry.id],
    rejectionText: `“${entry.recipe.title}” could not be removed from the plan.`,
  });
  return { added: [cloneEntry(entry)] };
}

export async function clearWeek(
  context: PlanContext,
  startDate: CalendarDate
): Promise<PlanChanges> {
  const { transaction, householdId } = context;
  const entries = await listWeekEntries(transaction, { householdId, startDate });
  await enqueuePlanChanges(context, {
    removedIds: entries.map((entry) => entry.id),
    rejectionText: `The week of ${formatWeekRange(startDate)} could not be cleared.`,
  });
  return { added: entries.map(cloneEntry) };
}

/** Returns null, and changes nothing, if the week has no other arrangement. */
export async function shuffleWeek(
  context: PlanContext,
  startDate: CalendarDate
): Promise<PlanChanges | null> {
  const { transaction, householdId } = context;
  const entries = await listWeekEntries(transaction, { householdId, startDate });
  const shuffledEntries = shuffleEntries(entries);
  if (shuffledEntries === null) {
    return null;
  }
  await enqueuePlanChanges(context, {
    moved: shuffledEntries,
    rejectionText: `The week of ${formatWeekRange(startDate)} could not be shuffled.`,
  });
  return { moved: entries };
}

export function undoAction(context: PlanContext, inverseChanges: PlanChanges): Promise<void> {
  return enqueuePlanChanges(context, {
    ...inverseChanges,
    rejectionText: 'The plan could not be put back as it was.',
  });
}

/** The clone has a new id, because the server ignores the addition of an id that was removed. */
function cloneEntry({ recipeId, date, position }: PlanEntry): PlanMutation['added'][number] {
  return { id: createId(), recipeId, date, position };
}

async function loadNextPosition(
  { transaction, householdId }: PlanContext,
  date: CalendarDate
): Promise<number> {
  return getNextPosition(await listDayEntries(transaction, householdId, date));
}

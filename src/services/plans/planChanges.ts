import type { PlanEntry } from '../../types/plan';
import { createId } from '../../utils/ids';
import { LIMITS } from '../../utils/limits';
import { ApiError } from '../api/apiError';
import type { SqlExecutor } from '../database/database';
import { listDayEntries } from '../database/planRepository';
import { enqueueMutation } from '../sync/localRecords';
import { planRecordType, type PlanMutation } from './planRecordType';

/** Identifies the plan that an action changes, and the user and transaction that change it. */
export interface PlanContext {
  transaction: SqlExecutor;
  userId: string;
  /** Null selects the personal plan. */
  householdId: string | null;
}

export type PlanChanges = Partial<Pick<PlanMutation, 'added' | 'moved' | 'removedIds'>>;

/**
 * Applies the changes as one mutation. If a day ends up over the limit, it throws the error that
 * the server would return, which rolls the transaction back.
 */
export async function enqueuePlanChanges(
  { transaction, userId, householdId }: PlanContext,
  {
    added = [],
    moved = [],
    removedIds = [],
    rejectionText,
  }: PlanChanges & { rejectionText: string }
): Promise<void> {
  if (added.length + moved.length + removedIds.length === 0) {
    return;
  }
  await enqueueMutation(transaction, planRecordType, {
    mutationId: createId(),
    ownerId: userId,
    householdId,
    added,
    moved: moved.map(({ id, date, position }) => ({ id, date, position })),
    removedIds,
    rejectionText,
  });

  for (const date of new Set([...added, ...moved].map((entry) => entry.date))) {
    const { length: entryCount } = await listDayEntries(transaction, householdId, date);
    if (entryCount > LIMITS.planEntriesPerDay) {
      throw new ApiError('day_full', `Date ${date} would have ${entryCount} entries.`);
    }
  }
}

export function getNextPosition(dayEntries: Pick<PlanEntry, 'position'>[]): number {
  return Math.max(-1, ...dayEntries.map((entry) => entry.position)) + 1;
}

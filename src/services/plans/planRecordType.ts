import type { ApiSchemas } from '../../types/api';
import type { PlanEntry } from '../../types/plan';
import { readData } from '../api/client';
import { insertNotice } from '../database/noticeRepository';
import type { RecordType } from '../sync/recordType';

export type PlanMutation = ApiSchemas['PlanMutation'] & {
  /** The owner of the added entries. */
  ownerId: string;
  /** The text that the user sees if the server rejects the mutation. */
  rejectionText: string;
};

export const planRecordType: RecordType<PlanEntry, PlanMutation> = {
  name: 'plan_entry',
  tableName: 'plan_entries',
  selectRecords: (page) => page.planEntries,

  getRecordIds: ({ added, moved, removedIds }) =>
    [...added, ...moved].map((entry) => entry.id).concat(removedIds),

  getDependencyIds: ({ added }) => added.map((entry) => entry.recipeId),

  applyMutation({ ownerId, householdId, added, moved, removedIds }, id, storedEntry) {
    const addition = added.find((candidate) => candidate.id === id);
    const entry = storedEntry ?? (addition && { ...addition, ownerId, householdId });
    if (entry === undefined || removedIds.includes(id)) {
      return null;
    }
    return { ...entry, ...moved.find((candidate) => candidate.id === id) };
  },

  async sendMutation({ api }, { mutationId, householdId, added, moved, removedIds }) {
    const body = { mutationId, householdId, added, moved, removedIds };
    const { entries } = await readData(api.POST('/plan-entries/batch', { body }));
    return { records: entries };
  },

  async handleRejection(transaction, { rejectionText }, reason) {
    await insertNotice(transaction, { kind: 'rolledBack', description: rejectionText, reason });
    return 'rollBack';
  },
};
